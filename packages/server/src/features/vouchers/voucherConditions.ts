import type { VoucherFilter, VoucherSort } from "@bcs/shared/api/vouchers"
import { ApiError } from "@bcs/shared/errors"
import { endOfJapanDay, startOfJapanDay } from "@bcs/shared/rules/japanTime"
import { foldForSearch } from "@bcs/shared/rules/text"
import { sql, type RawBuilder, type SqlBool } from "kysely"
import type { Reader } from "@/core/access/access"
import { mustKeepPaper } from "./keepPaperCondition"
import { hasDuplicate, mayView } from "./vouchers.queries"

/** A filter, with what a sorted list adds: the sorted field is empty, or the counterparty's first character lies between two code points. */
export type Search = VoucherFilter & { lacking?: VoucherSort; initials?: [number, number] }

export type Condition = RawBuilder<SqlBool>
type Conditions = (Condition | false | undefined)[]

export const isIncomplete: Condition = sql`(num_nulls(voucher.tx_date, voucher.amount_yen, voucher.counterparty) > 0)`

export function allOf(conditions: Conditions): Condition {
	return sql`(${sql.join([sql`true`, ...conditions.filter(condition => !!condition)], sql` and `)})`
}

function compare(column: string, operator: "=" | ">=" | "<=" | "<", value: unknown): Condition | undefined {
	return value === undefined ? undefined : sql`${sql.ref(`voucher.${column}`)} ${sql.raw(operator)} ${value}`
}

function whether(condition: () => Condition, wanted: boolean | undefined): Condition | undefined {
	return wanted === undefined ? undefined : wanted ? condition() : sql`not ${condition()}`
}

function contains(column: string, typed: string | undefined): Condition | undefined {
	return typed ? sql`strpos(${sql.ref(`voucher.${column}`)}, ${foldForSearch(typed)}) > 0` : undefined
}

/** The bounds on each column that a list can be ordered by. */
export function boundsOf(filter: Search): Record<"txDate" | "receivedDate" | "savedAt" | "amountYen" | "sortCounterparty", Condition> {
	const { initials } = filter

	return {
		amountYen: allOf([compare("amountYen", ">=", filter.amountFrom), compare("amountYen", "<=", filter.amountTo)]),
		sortCounterparty: allOf([initials && sql`ascii(voucher.sort_counterparty) between ${initials[0]} and ${initials[1]}`]),
		txDate: allOf([compare("txDate", ">=", filter.dateFrom), compare("txDate", "<=", filter.dateTo)]),
		receivedDate: allOf([compare("receivedDate", ">=", filter.receivedFrom), compare("receivedDate", "<=", filter.receivedTo)]),
		savedAt: allOf([
			compare("savedAt", ">=", filter.savedFrom && startOfJapanDay(filter.savedFrom)),
			compare("savedAt", "<", filter.savedTo && endOfJapanDay(filter.savedTo))
		])
	}
}

/** The exact condition of a search, including the access check. */
export function matches(reader: Reader, filter: Search): Condition {
	if (filter.deleted && reader.caller.role !== "admin") {
		throw new ApiError("forbidden")
	}

	return allOf([
		compare("orgId", "=", reader.caller.orgId),
		mayView(reader),
		filter.deleted !== "include" && compare("deleted", "=", filter.deleted === "only"),
		...Object.values(boundsOf(filter)),
		compare("docType", "=", filter.docType),
		compare("source", "=", filter.source),
		compare("submittedBy", "=", filter.submittedBy),
		compare("confirmed", "=", filter.confirmed),
		compare("checked", "=", filter.checked),
		whether(() => isIncomplete, filter.incomplete),
		whether(() => hasDuplicate(reader), filter.duplicate),
		whether(mustKeepPaper, filter.keepPaper),
		compare("registrationNumber", "=", filter.registrationNumber),
		compare("searchLedgerRef", "=", filter.ledgerRef && foldForSearch(filter.ledgerRef)),
		contains("searchCounterparty", filter.counterparty),
		contains("searchMemo", filter.memo),
		...[filter.empty, filter.lacking].map(field => field && sql<SqlBool>`${sql.ref(`voucher.${field}`)} is null`)
	])
}
