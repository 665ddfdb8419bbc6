import { type counterpartyRoutes, VOUCHERS_COUNTED } from "@bcs/shared/api/counterparties"
import type { VoucherFilter } from "@bcs/shared/api/vouchers"
import { type NamedVoucher, namesInUse, otherSpellings } from "@bcs/shared/rules/counterparties"
import { sql } from "kysely"
import { z } from "zod"
import type { Reader } from "@/core/access/access"
import { readCursor, writeCursor } from "@/platform/database/paging"
import { plannerFence } from "@/platform/database/plannerFence"
import type { Handlers } from "@/platform/routing"
import { findHits } from "./findHits"
import { ORDERS } from "./listOrders"

async function latestMatches(reader: Reader, filter: VoucherFilter): Promise<NamedVoucher[]> {
	const wanted = { order: ORDERS.savedAt, direction: "desc", after: undefined, limit: VOUCHERS_COUNTED - 1 } as const
	const hits = await findHits(reader, filter, { ...wanted, scanLength: 2 * VOUCHERS_COUNTED })

	const { rows } = await sql<NamedVoucher>`
		select voucher.* from unnest(${hits.map(hit => hit.id)}::uuid[]) with ordinality as hit (id, place),
			lateral (select counterparty, registration_number from vouchers where id = hit.id ${plannerFence}) voucher
		order by hit.place`.execute(reader.db)

	return rows
}

export const counterpartyHandlers: Handlers<typeof counterpartyRoutes> = {
	async listCounterparties({ context, query }) {
		const [start = 0] = readCursor(query.cursor, z.tuple([z.int().min(0)])) ?? []
		const end = start + query.limit
		const names = await namesInUse(filter => latestMatches(context, filter), query)

		return { items: names.slice(start, end), nextCursor: names.length > end ? writeCursor([end]) : null }
	},
	findOtherSpellings: async ({ context, query }) => ({ spellings: await otherSpellings(filter => latestMatches(context, filter), query) })
}
