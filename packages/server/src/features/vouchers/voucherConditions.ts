import type { VoucherFilter } from "@bcs/shared/api/vouchers"
import { ApiError } from "@bcs/shared/errors"
import { endOfJapanDay, startOfJapanDay } from "@bcs/shared/rules/japanTime"
import { foldForSearch } from "@bcs/shared/rules/text"
import { sql, type RawBuilder, type SqlBool } from "kysely"
import type { Reader } from "@/core/access/access"
import { mayView } from "./vouchers.queries"

export type Condition = RawBuilder<SqlBool>
type Conditions = (Condition | false | undefined)[]

export function allOf(conditions: Conditions): Condition {
	return sql`(${sql.join([sql`true`, ...conditions.filter(condition => !!condition)], sql` and `)})`
}

function compare(column: string, operator: "=" | ">=" | "<=" | "<", value: unknown): Condition | undefined {
	return value === undefined ? undefined : sql`${sql.ref(`voucher.${column}`)} ${sql.raw(operator)} ${value}`
}

function contains(column: string, typed: string | undefined): Condition | undefined {
	return typed ? sql`strpos(${sql.ref(`voucher.${column}`)}, ${foldForSearch(typed)}) > 0` : undefined
}

/** The bounds on each column that a list can be ordered by. */
export function dateBounds(filter: VoucherFilter): Record<"txDate" | "receivedDate" | "savedAt", Condition> {
	return {
		txDate: allOf([compare("txDate", ">=", filter.dateFrom), compare("txDate", "<=", filter.dateTo)]),
		receivedDate: allOf([compare("receivedDate", ">=", filter.receivedFrom), compare("receivedDate", "<=", filter.receivedTo)]),
		savedAt: allOf([
			compare("savedAt", ">=", filter.savedFrom && startOfJapanDay(filter.savedFrom)),
			compare("savedAt", "<", filter.savedTo && endOfJapanDay(filter.savedTo))
		])
	}
}

/** The exact condition of a search, including the access check. */
export function matches(reader: Reader, filter: VoucherFilter): Condition {
	if (filter.deleted && reader.caller.role !== "admin") {
		throw new ApiError("forbidden")
	}

	return allOf([
		compare("orgId", "=", reader.caller.orgId),
		mayView(reader),
		filter.deleted !== "include" && compare("deleted", "=", filter.deleted === "only"),
		...Object.values(dateBounds(filter)),
		compare("amountYen", ">=", filter.amountFrom),
		compare("amountYen", "<=", filter.amountTo),
		compare("docType", "=", filter.docType),
		compare("source", "=", filter.source),
		compare("submittedBy", "=", filter.submittedBy),
		compare("confirmed", "=", filter.confirmed),
		compare("registrationNumber", "=", filter.registrationNumber),
		compare("searchLedgerRef", "=", filter.ledgerRef && foldForSearch(filter.ledgerRef)),
		contains("searchCounterparty", filter.counterparty),
		contains("searchMemo", filter.memo),
		filter.empty && sql`${sql.ref(`voucher.${filter.empty}`)} is null`
	])
}
