import type { Card, CardsQuery } from "@bcs/shared/api/cards"
import { id, instant, type Page } from "@bcs/shared/api/common"
import { ApiError } from "@bcs/shared/errors"
import { foldForSearch } from "@bcs/shared/rules/text"
import { sql, type SelectQueryBuilder } from "kysely"
import { z } from "zod"
import { personWithId } from "@/core/person"
import type { Context } from "@/platform/context"
import type { Tables } from "@/platform/database/db"
import { beyond, readCursor, toPage } from "@/platform/database/paging"
import { containsText } from "@/platform/database/textSearch"

/** Search text has its spaces removed, so no match can span the space between these two fields. */
export function searchTextOf({ personName, company }: Pick<Card, "personName" | "company">): string {
	return `${foldForSearch(personName)} ${foldForSearch(company)}`
}

/** Cards are the whole company's to read. */
function selectCards({ db, caller }: Context): SelectQueryBuilder<Tables, "cards", Card> {
	return db
		.selectFrom("cards")
		.select(["id", "personName", "company", "department", "title", "email", "phone", "imageFileId", "ocrStatus", "createdAt"])
		.select(sql<string | null>`(select current_version_id from items where id = cards.image_file_id)`.as("imageVersionId"))
		.select(personWithId("cards.createdBy").as("createdBy"))
		.where("orgId", "=", caller.orgId)
		.where("deletedAt", "is", null)
}

export function requireCard(context: Context, cardId: string, { lock = false } = {}): Promise<Card> {
	const query = selectCards(context).where("id", "=", cardId)

	return (lock ? query.forNoKeyUpdate() : query).executeTakeFirstOrThrow(() => new ApiError("not_found"))
}

/** Newest first. Each word typed must be in the name or the company. */
export async function listCards(context: Context, { q = "", cursor, limit }: CardsQuery): Promise<Page<Card>> {
	const rows = await selectCards(context)
		.where(containsText("searchText", q))
		.where(beyond(["createdAt", "id"], readCursor(cursor, z.tuple([instant, id])), "desc"))
		.orderBy("createdAt", "desc")
		.orderBy("id", "desc")
		.limit(limit + 1)
		.execute()

	return toPage(rows, limit, row => [row.createdAt, row.id])
}
