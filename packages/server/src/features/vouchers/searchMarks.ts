import type { VoucherFilter } from "@bcs/shared/api/vouchers"
import { MAX_AMOUNT_YEN } from "@bcs/shared/rules/amounts"
import { foldForSearch } from "@bcs/shared/rules/text"
import { EARLIEST_VOUCHER_DATE } from "@bcs/shared/rules/vouchers"
import { compact, windowed } from "es-toolkit"
import { sql, type RawBuilder } from "kysely"
import { holds, type Reader } from "@/core/access/access"
import { prepared } from "@/platform/database/prepared"
import { allOf, dateBounds } from "./voucherConditions"

/** Past this many, checking a row against each scope's mark costs more than reading the row. */
const MAX_SCOPES = 256

/** More pairs of characters than this narrow a search no further. */
const MAX_PAIRS = 12

const LAST_DATE = "9999-12-31"

function textWords(field: string, typed: string = ""): string[] {
	const characters = Array.from(foldForSearch(typed))
	const grams = characters.length === 1 ? characters : windowed(characters, 2).map(pair => pair.join(""))

	return grams.slice(0, MAX_PAIRS).map(gram => `${field} ${gram}`)
}

function wordsOf(filter: VoucherFilter): string[] {
	return compact([
		...(["submittedBy", "docType", "source", "registrationNumber", "empty"] as const).map(
			field => filter[field] && `${field} ${filter[field]}`
		),
		filter.ledgerRef && `ledgerRef ${foldForSearch(filter.ledgerRef)}`,
		filter.deleted === "only" && "deleted",
		filter.confirmed === false && "unconfirmed",
		...textWords("counterparty", filter.counterparty),
		...textWords("memo", filter.memo)
	])
}

export function hasWords(filter: VoucherFilter): boolean {
	return wordsOf(filter).length > 0
}

function spansOf(filter: VoucherFilter): RawBuilder<unknown>[] {
	const { amountFrom, amountTo } = filter

	const dates = (["date", "received", "saved"] as const).map(range => {
		const [from, to] = [filter[`${range}From`], filter[`${range}To`]]

		return (from || to) && sql`spans_over(${range}, step_of(${from ?? EARLIEST_VOUCHER_DATE}::date), step_of(${to ?? LAST_DATE}::date))`
	})

	const amounts =
		(amountFrom ?? amountTo) !== undefined &&
		sql`spans_over('amount', step_of(${amountFrom ?? 0}::bigint), step_of(${amountTo ?? MAX_AMOUNT_YEN}::bigint))`

	return compact([...dates, amounts])
}

/** The scopes that a member may view, or undefined where naming them would not narrow a search. */
export async function scopeWords({ db, caller }: Reader): Promise<string[] | undefined> {
	if (caller.role === "admin") {
		return undefined
	}

	const scopes = await db
		.selectFrom("folders")
		.select("id")
		.where(holds(caller, "view", "folders.id"))
		.limit(MAX_SCOPES + 1)
		.modifyEnd(prepared)
		.execute()

	return scopes.length > MAX_SCOPES ? undefined : scopes.map(scope => `scope ${scope.id}`)
}

/**
 * Rows of `vouchers` that include every match. The words are those of the `marks` column, and decide nothing by themselves.
 * Where they narrow the search, the planner is shown nothing else: it would also read a whole range of another index.
 */
export function marked({ caller: { orgId } }: Reader, filter: VoucherFilter, scopes: string[] | undefined): RawBuilder<unknown> {
	const words = wordsOf(filter)

	// Marks know an amount only to within 2%, and would bring all its neighbours.
	if (words.length === 0 && filter.amountFrom !== undefined && filter.amountFrom === filter.amountTo) {
		const dates = allOf(Object.values(dateBounds(filter)))

		return sql`select * from vouchers voucher where org_id = ${orgId} and amount_yen = ${filter.amountFrom} and ${dates}`
	}

	// Subqueries hide the marks. Shown common ones, the planner would read the table, as it underrates what comparing two lists costs.
	const marksOf = (some: unknown): RawBuilder<unknown> => sql`(select marks_of(${orgId}, ${some}))`

	const hasMarks = allOf([
		words.length > 0 && sql`voucher.marks @> (select telling_marks(marks_of(${orgId}, ${words})))`,
		scopes && sql`voucher.marks && ${marksOf(scopes)}`,
		...spansOf(filter).map(spans => sql<boolean>`(${spans} is null or voucher.marks && ${marksOf(spans)})`)
	])

	return sql`select * from vouchers voucher where ${hasMarks} ${words.length > 0 || scopes ? sql`offset 0` : sql``}`
}
