import { parseDate } from "@bcs/shared/rules/dates"
import { parseRegistrationNumber } from "@bcs/shared/rules/registrationNumber"
import { memoize } from "es-toolkit"
import type { Selectable } from "kysely"
import type { Tables } from "@/platform/database/db"
import { OperatorError } from "@/platform/operatorError"

type Issuer = Selectable<Tables["invoiceIssuers"]>

/** A row that is not the latest is history: the number has a later row, in this file or another. */
export type IssuerRow = Omit<Issuer, "updatedOn"> & { updatedOn: string | null; isLatest: boolean }

const COLUMN_COUNT = 24

/** Counted from 1, as in the agency's リソース定義書. */
const COLUMNS = { number: 2, process: 3, latest: 7, updatedOn: 9, cancelledOn: 10, expiredOn: 11, name: 19, tradeName: 23 }

/** 事業者処理区分: new, changed, 失効, 取消 and 削除. */
const STATUSES: Record<string, Issuer["status"]> = {
	"01": "registered",
	"02": "registered",
	"03": "expired",
	"04": "cancelled",
	"99": "deleted"
}

// Millions of rows share a few thousand dates.
const readDate = memoize(parseDate)

export function issuerIn(cells: string[], line: number): IssuerRow {
	const cell = (column: keyof typeof COLUMNS): string => cells[COLUMNS[column] - 1]?.trim() ?? ""

	function refuse(column: keyof typeof COLUMNS, expected: string): never {
		throw new OperatorError(`Row ${line}, column ${COLUMNS[column]}: ${JSON.stringify(cell(column).slice(0, 40))} is not ${expected}.`)
	}

	function date(column: keyof typeof COLUMNS): string | null {
		const parsed = cell(column) === "" ? { value: null } : readDate(cell(column))

		return "value" in parsed ? parsed.value : refuse(column, "a date")
	}

	// The register writes letters and digits at full width.
	const name = (column: keyof typeof COLUMNS): string | null =>
		cell(column)
			.normalize("NFKC")
			.replace(/[\s\p{Cc}]+/gu, " ")
			.trim() || null

	if (cells.length !== COLUMN_COUNT) {
		throw new OperatorError(
			`Row ${line} has ${cells.length} columns, and the register has ${COLUMN_COUNT}, parted by commas, with no header.`
		)
	}

	const number = parseRegistrationNumber(cell("number"))
	const digits = "value" in number ? number.value.slice(1) : refuse("number", "a registration number. The register has no header")
	const stated = STATUSES[cell("process").padStart(2, "0")] ?? refuse("process", "01, 02, 03, 04 or 99")
	const [cancelledOn, expiredOn] = [date("cancelledOn"), date("expiredOn")]

	if (!/^[01]?$/.test(cell("latest"))) {
		refuse("latest", "0 or 1")
	}

	return {
		number: Number(digits),
		name: name("name"),
		tradeName: name("tradeName"),
		// A row that records a later change of name or address still carries the day on which the registration ended.
		status: stated !== "registered" ? stated : cancelledOn ? "cancelled" : expiredOn ? "expired" : stated,
		endedOn: cancelledOn ?? expiredOn,
		updatedOn: date("updatedOn"),
		isLatest: cell("latest") === "1" || stated === "deleted"
	}
}
