import { MAX_AMOUNT_YEN } from "@bcs/shared/rules/amounts"
import { foldForSearch } from "@bcs/shared/rules/text"
import { EARLIEST_VOUCHER_DATE } from "@bcs/shared/rules/vouchers"
import { compact, windowed } from "es-toolkit"
import { sql, type RawBuilder } from "kysely"
import type { Reader } from "@/core/access/access"
import { holds, ownGrantsOf } from "@/core/access/accessRule"
import { plannerFence } from "@/platform/database/plannerFence"
import { prepared } from "@/platform/database/prepared"
import { allOf, boundsOf, type Search } from "./voucherConditions"

/** With more scopes than this, checking a row against each scope's token costs more than reading the row. */
const MAX_SCOPES = 256

/** More pairs of characters than this narrow a search no further. */
const MAX_PAIRS = 12

const LAST_DATE = "9999-12-31"

function textTokens(field: string, typed: string = ""): string[] {
	const characters = Array.from(foldForSearch(typed))
	const grams = characters.length === 1 ? characters : windowed(characters, 2).map(pair => pair.join(""))

	return grams.slice(0, MAX_PAIRS).map(gram => `${field} ${gram}`)
}

function tokensOf(filter: Search): string[] {
	return compact([
		...(["submittedBy", "docType", "source", "registrationNumber", "empty"] as const).map(
			field => filter[field] && `${field} ${filter[field]}`
		),
		filter.ledgerRef && `ledgerRef ${foldForSearch(filter.ledgerRef)}`,
		filter.deleted === "only" && "deleted",
		filter.confirmed === false && "unconfirmed",
		filter.checked !== undefined && (filter.checked ? "checked" : "unchecked"),
		...(["incomplete", "duplicate", "keepPaper"] as const).filter(mark => filter[mark]),
		filter.lacking && `empty ${filter.lacking}`,
		...textTokens("counterparty", filter.counterparty),
		...textTokens("memo", filter.memo)
	])
}

export function hasTokens(filter: Search): boolean {
	return tokensOf(filter).length > 0
}

function spansOf(filter: Search): RawBuilder<unknown>[] {
	const { amountFrom, amountTo, initials } = filter

	const dates = (["date", "received", "saved"] as const).map(range => {
		const [from, to] = [filter[`${range}From`], filter[`${range}To`]]

		return (from || to) && sql`spans_over(${range}, step_of(${from ?? EARLIEST_VOUCHER_DATE}::date), step_of(${to ?? LAST_DATE}::date))`
	})

	const amounts =
		(amountFrom ?? amountTo) !== undefined &&
		sql`spans_over('amount', step_of(${amountFrom ?? 0}::bigint), step_of(${amountTo ?? MAX_AMOUNT_YEN}::bigint))`

	return compact([...dates, amounts, initials && sql`spans_over('initial', ${initials[0]}, ${initials[1]})`])
}

/** The scopes that a member may view, or undefined where naming them would not narrow a search. */
export async function scopeTokens({ db, caller }: Reader): Promise<string[] | undefined> {
	if (caller.role === "admin") {
		return undefined
	}

	const scopes = await db
		.selectFrom("folders")
		.select("id")
		.where(holds(caller, "view", ownGrantsOf("folders.id")))
		.limit(MAX_SCOPES + 1)
		.modifyEnd(prepared)
		.execute()

	return scopes.length > MAX_SCOPES ? undefined : scopes.map(scope => `scope ${scope.id}`)
}

/**
 * A superset of the matching `vouchers` rows, from the inverted index on their hashed tokens (the column `marks`).
 * Selective tokens get a planner fence, or PostgreSQL would also read a whole range of another index.
 */
export function candidatesByTokens({ caller: { orgId } }: Reader, filter: Search, scopes: string[] | undefined): RawBuilder<unknown> {
	const tokens = tokensOf(filter)

	// Amount tokens are buckets 2% wide, so an exact amount uses the ordinary index.
	if (tokens.length === 0 && filter.amountFrom !== undefined && filter.amountFrom === filter.amountTo) {
		const bounds = allOf(Object.values(boundsOf(filter)))

		return sql`select * from vouchers voucher where org_id = ${orgId} and amount_yen = ${filter.amountFrom} and ${bounds}`
	}

	// The subquery hides the tokens from the planner, which for common ones would scan the table: it underrates the cost of comparing arrays.
	const hashed = (some: unknown): RawBuilder<unknown> => sql`(select marks_of(${orgId}, ${some}))`

	const hasAllTokens = allOf([
		tokens.length > 0 && sql`voucher.marks @> (select telling_marks(marks_of(${orgId}, ${tokens})))`,
		scopes && sql`voucher.marks && ${hashed(scopes)}`,
		...spansOf(filter).map(spans => sql<boolean>`(${spans} is null or voucher.marks && ${hashed(spans)})`)
	])

	return sql`select * from vouchers voucher where ${hasAllTokens} ${tokens.length > 0 || scopes ? plannerFence : sql``}`
}
