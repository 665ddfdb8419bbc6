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
		.select(["proposed", "isDraft"])
		.select(sql<string | null>`(select current_version_id from items where id = cards.image_file_id)`.as("imageVersionId"))
		.select(personWithId("cards.createdBy").as("createdBy"))
		.where("orgId", "=", caller.orgId)
}

/** A draft opens for its creator, and for recognition, which runs as no member. */
export function requireCard(context: Context, cardId: string, { lock = false } = {}): Promise<Card> {
	const { userId } = context.caller

	const query = selectCards(context)
		.where("id", "=", cardId)
		.where(eb => eb.or([eb("deletedAt", "is", null), eb.and({ isDraft: true, ...(userId && { createdBy: userId }) })]))

	return (lock ? query.forNoKeyUpdate() : query).executeTakeFirstOrThrow(() => new ApiError("not_found"))
}

/** Newest first. Each word typed must be in the name or the company. */
export async function listCards(context: Context, { q = "", cursor, limit }: CardsQuery): Promise<Page<Card>> {
	const rows = await selectCards(context)
		.where("deletedAt", "is", null)
		.where(containsText("searchText", q))
		.where(beyond(["createdAt", "id"], readCursor(cursor, z.tuple([instant, id])), "desc"))
		.orderBy("createdAt", "desc")
		.orderBy("id", "desc")
		.limit(limit + 1)
		.execute()

	return toPage(rows, limit, row => [row.createdAt, row.id])
}
