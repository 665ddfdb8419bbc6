import { instant, plainDate } from "@bcs/shared/api/common"
import { MAX_AMOUNT_YEN } from "@bcs/shared/rules/amounts"
import { millisecondsInDay } from "date-fns/constants"
import { sql, type RawBuilder } from "kysely"
import { z } from "zod"
import { cursorText } from "@/platform/database/paging"
import { SAVED_DAY } from "./keepPaperCondition"
import type { Search } from "./voucherConditions"

/** A column that a list can be ordered by. Its values fall into numbered steps, by which the token index finds a stretch of the list. */
export type ListOrder = {
	column: "txDate" | "receivedDate" | "savedAt" | "amountYen" | "sortCounterparty"
	position: z.ZodType<string | number>
	step: RawBuilder<unknown>
	/** The search, cut down to these steps. */
	within: (search: Search, low: number, high: number) => Search
	/** The search's parameters for a range of it, if it is a date. */
	range?: "date" | "received" | "saved"
}

function byDate(range: NonNullable<ListOrder["range"]>, column: ListOrder["column"], day: RawBuilder<unknown>): ListOrder {
	const dateAt = (step: number): string => new Date(step * millisecondsInDay).toISOString().slice(0, 10)

	return {
		range,
		column,
		position: range === "saved" ? instant : plainDate,
		step: sql`${day} - date '1970-01-01'`,
		within: (search, low, high) => ({ ...search, [`${range}From`]: dateAt(low), [`${range}To`]: dateAt(high) })
	}
}

export const ORDERS = {
	txDate: byDate("date", "txDate", sql`tx_date`),
	receivedDate: byDate("received", "receivedDate", sql`received_date`),
	savedAt: byDate("saved", "savedAt", SAVED_DAY),
	amountYen: {
		column: "amountYen",
		position: z.int(),
		step: sql`step_of(amount_yen)`,
		// The inverse of `step_of`, rounded outwards.
		within: (search, low, high) => ({
			...search,
			amountFrom: Math.max(search.amountFrom ?? 0, Math.floor(Math.expm1(low / 100))),
			amountTo: Math.min(search.amountTo ?? MAX_AMOUNT_YEN, Math.ceil(Math.expm1((high + 1) / 100)))
		})
	},
	counterparty: {
		column: "sortCounterparty",
		position: cursorText,
		step: sql`ascii(sort_counterparty)`,
		within: (search, low, high) => ({ ...search, initials: [low, high] })
	}
} satisfies Record<string, ListOrder>

/** The order of a search that names none. */
export function usualOrder({ dateFrom, dateTo, receivedFrom, receivedTo }: Search): ListOrder {
	return dateFrom || dateTo ? ORDERS.txDate : receivedFrom || receivedTo ? ORDERS.receivedDate : ORDERS.savedAt
}
