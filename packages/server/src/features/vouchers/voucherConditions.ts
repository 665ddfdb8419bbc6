import type { VoucherFilter } from "@bcs/shared/api/vouchers"
import { ApiError } from "@bcs/shared/errors"
import { endOfJapanDay, startOfJapanDay } from "@bcs/shared/rules/japanTime"
import { sql, type RawBuilder, type SqlBool } from "kysely"
import { holds, type Reader } from "@/features/rights/access"
import { containsText } from "@/platform/database/textSearch"
import { mayView } from "./vouchers.queries"
import { indexedForm } from "./writeAttributes"

type Condition = RawBuilder<SqlBool>
type Conditions = (Condition | false | undefined)[]

/** Past this many names or scopes, looking each one up in an index costs more than it saves. */
const MAX_LOOKUPS = 500

const EMPTY_COLUMNS = { counterparty: "searchCounterparty", ledgerRef: "searchLedgerRef" } as Record<string, string>

export function allOf(conditions: Conditions): Condition {
	return sql`(${sql.join([sql`true`, ...conditions.filter(condition => !!condition)], sql` and `)})`
}

function compare(column: string, operator: "=" | ">=" | "<=" | "<", value: unknown): Condition | undefined {
	return value === undefined ? undefined : sql`${sql.ref(`voucher.${column}`)} ${sql.raw(operator)} ${value}`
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

/** What a search means, with the access check. */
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
		compare("searchLedgerRef", "=", filter.ledgerRef && indexedForm(filter.ledgerRef)),
		!!filter.counterparty && sql`strpos(voucher.search_counterparty, ${indexedForm(filter.counterparty)}) > 0`,
		!!filter.memo && containsText("voucher.searchMemo", filter.memo),
		filter.empty && sql`${sql.ref(`voucher.${EMPTY_COLUMNS[filter.empty] ?? filter.empty}`)} is null`
	])
}

async function oneOf({ db }: Reader, column: string, values: RawBuilder<unknown>): Promise<Condition | undefined> {
	const { rows } = await sql<{ value: string }>`${values} limit ${MAX_LOOKUPS + 1}`.execute(db)

	return rows.length > MAX_LOOKUPS ? undefined : sql`${sql.ref(column)} = any(${rows.map(row => row.value)})`
}

/** Conditions that `matches` implies, spelt out as lists of values so that indexes and their statistics apply. They decide nothing. */
export async function indexHints(reader: Reader, { counterparty }: VoucherFilter): Promise<Condition> {
	const { orgId, role } = reader.caller

	return allOf([
		role !== "admin" &&
			(await oneOf(
				reader,
				"voucher.scopeId",
				sql`select id as value from folders where ${holds(reader.caller, "view", "folders.id")}`
			)),
		!!counterparty &&
			(await oneOf(
				reader,
				"voucher.searchCounterparty",
				sql`with names as materialized (
					select search_name from counterparties where org_id = ${orgId} and ${containsText("searchName", indexedForm(counterparty))}
				) select search_name as value from names`
			))
	])
}
