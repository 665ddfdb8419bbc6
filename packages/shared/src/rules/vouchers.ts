import { partition } from "es-toolkit/array/partition"
import { pick } from "es-toolkit/object/pick"
import {
	voucherAttributes,
	voucherField,
	type SaveVoucherBody,
	type Voucher,
	type VoucherAttributes,
	type VoucherEdit,
	type VoucherField,
	type VoucherSource
} from "../api/vouchers"
import { ApiError, invalidField, invalidInput, type Problem } from "../errors"
import { requireNoConflict } from "./conflicts"
import { formatInJapan } from "./japanTime"

export const EARLIEST_VOUCHER_DATE = "2000-01-01"

/** Whether any of the three fields is empty that the law has vouchers found by. */
export function isIncomplete({ txDate, amountYen, counterparty }: VoucherAttributes): boolean {
	return txDate === null || amountYen === null || counterparty === null
}

/** A table has no room for a notice, so its name says when it covers only what its maker can see. */
export function voucherListName(at: Date, complete: boolean): string {
	return `vouchers-${formatInJapan(at, "yyyyMMdd-HHmm")}${complete ? "" : "-visible-only"}.csv`
}

/** One line of a voucher's history. */
export type AttributeChange = { field: VoucherField; oldValue: string | null; newValue: string | null }

/** What is wrong with a well-formed value on a given day, which is the date in Japan. */
export function problemToday(field: VoucherField, value: unknown, today: string): Problem | undefined {
	if ((field !== "txDate" && field !== "receivedDate") || typeof value !== "string") {
		return undefined
	}

	return value > today ? "date_future" : value < EARLIEST_VOUCHER_DATE ? "date_too_early" : undefined
}

/** Whether a member could have saved this value. Recognition proposes no other. */
export function isAcceptable(field: VoucherField, value: unknown, today: string): boolean {
	return value !== null && voucherAttributes.shape[field].safeParse(value).success && !problemToday(field, value, today)
}

export function changesBetween(current: VoucherAttributes, wanted: Partial<VoucherAttributes>): AttributeChange[] {
	return voucherField.options
		.filter(field => wanted[field] !== undefined && wanted[field] !== current[field])
		.map(field => ({ field, oldValue: current[field]?.toString() ?? null, newValue: wanted[field]?.toString() ?? null }))
}

/** The changes that a member's save makes, or the refusal that it gets. */
export function changesTo(
	current: VoucherAttributes & Pick<Voucher, "revision" | "confirmed">,
	save: SaveVoucherBody,
	today: string
): AttributeChange[] {
	const issues = voucherField.options.flatMap(field => {
		const problem = problemToday(field, save[field], today)

		return problem ? [{ path: [field], message: problem }] : []
	})

	if (issues.length > 0) {
		throw invalidInput(issues)
	}

	// The first save confirms every value and the file, so it must have seen them all. A later one answers only for the fields it changes.
	if (save.revision !== current.revision && !(current.confirmed && save.expected)) {
		throw new ApiError("stale")
	}

	if (current.confirmed) {
		requireNoConflict(pick(current, voucherField.options), save)
	}

	const changes = changesBetween(current, save)

	if (current.confirmed && changes.length > 0 && !save.reason) {
		throw invalidField("reason", "reason_required")
	}

	return changes
}

/** A picture is taken for a scan, the stricter of the two kinds, until someone says otherwise. */
export function presumedSource(mime: string): VoucherSource {
	return mime.startsWith("image/") ? "scan" : "electronic"
}

/** A voucher is kept for good, so an empty file must never become one. */
export function requireContent({ size }: { size: number }): void {
	if (size === 0) {
		throw invalidField("file", "file_empty")
	}
}

/** Why a voucher's file cannot be replaced with this one, if it cannot. */
export function refusalToReplace({ size }: { size: number }, reason: string | undefined): ApiError | undefined {
	return size === 0 ? invalidField("file", "file_empty") : reason ? undefined : invalidField("reason", "reason_required")
}

export const CONFIRMATION = { field: "confirmed", oldValue: "false", newValue: "true" } as const

/** Adds the line of its confirmation to the history, newest first, of a voucher that was confirmed before such lines were written. */
export function withConfirmation(edits: VoucherEdit[], { confirmedBy: user, confirmedAt: at }: Voucher): VoucherEdit[] {
	if (!user || !at || edits.some(edit => edit.field === "confirmed")) {
		return edits
	}

	const [later, earlier] = partition(edits, edit => edit.at > at)

	return [...later, { ...CONFIRMATION, id: 0, reason: null, user, at }, ...earlier]
}
