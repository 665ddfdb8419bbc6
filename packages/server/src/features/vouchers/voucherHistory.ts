import type { Page, PageQuery } from "@bcs/shared/api/common"
import { RECOGNITION_USER, type VoucherEdit } from "@bcs/shared/api/vouchers"
import type { Selectable, SelectQueryBuilder } from "kysely"
import { z } from "zod"
import type { Reader } from "@/core/access/access"
import type { Db, Tables } from "@/platform/database/db"
import { beyond, mapPage, readCursor, toPage } from "@/platform/database/paging"
import { requireVoucher } from "./vouchers.queries"

type EditRow = Selectable<Tables["voucherEdits"]> & { displayName: string | null }

export function selectEdits(db: Db): SelectQueryBuilder<Tables & { edit: Tables["voucherEdits"] }, "edit", EditRow> {
	return db
		.selectFrom("voucherEdits as edit")
		.selectAll("edit")
		.select(eb => eb.selectFrom("users").select("displayName").whereRef("users.id", "=", "edit.userId").as("displayName"))
}

export function toEdit({ id, field, oldValue, newValue, reason, at, userId, displayName }: EditRow): VoucherEdit {
	return { id, field, oldValue, newValue, reason, at, user: userId ? { id: userId, displayName: displayName ?? "" } : RECOGNITION_USER }
}

/** Newest first. */
export async function listEdits(reader: Reader, voucherId: string, { cursor, limit }: PageQuery): Promise<Page<VoucherEdit>> {
	await requireVoucher(reader, voucherId, "view")

	const rows = await selectEdits(reader.db)
		.where("edit.voucherId", "=", voucherId)
		.where(beyond(["edit.id"], readCursor(cursor, z.tuple([z.int()])), "desc"))
		.orderBy("edit.id", "desc")
		.limit(limit + 1)
		.execute()

	return mapPage(
		toPage(rows, limit, row => [row.id]),
		toEdit
	)
}
