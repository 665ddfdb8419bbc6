import { pick } from "es-toolkit/object/pick"
import type { Difference, Voucher, VoucherAttributes, VoucherField } from "../api/vouchers"
import { foldForSearch } from "./text"
import { type AttributeChange, changesBetween } from "./vouchers"

// What recognition's reading of a voucher's file does to the voucher.

export const READ_FIELDS = ["txDate", "counterparty", "amountYen", "docType", "source", "registrationNumber"] as const

export type ReadField = (typeof READ_FIELDS)[number]
export type ReadValues = Partial<Pick<VoucherAttributes, ReadField>>

type VoucherToFill = VoucherAttributes &
	Pick<Voucher, "confirmed" | "proposed"> &
	Record<"typeChosen" | "sourceChosen" | "replaced", boolean>
type Effect = { values: ReadValues; changes: AttributeChange[]; proposed: VoucherField[]; typeChosen: boolean; differences: Difference[] }

const UNREAD: ReadValues = { txDate: null, counterparty: null, amountYen: null, docType: "other", registrationNumber: null }

/** Recognition writes only where no member has: in an empty field, or over what it read from a file that has been replaced. */
function isOpen(voucher: VoucherToFill, field: ReadField): boolean {
	const isEmpty = { docType: !voucher.typeChosen, source: !voucher.sourceChosen }[field as string] ?? voucher[field] === null

	return !voucher.confirmed && (isEmpty || (voucher.replaced && voucher.proposed.includes(field)))
}

function isRespelling({ field, oldValue, newValue }: AttributeChange): boolean {
	return field === "counterparty" && foldForSearch(oldValue ?? "") === foldForSearch(newValue ?? "")
}

/** `read` has only the values that were found. What may not be written is offered among the differences. */
export function effectOfReading(voucher: VoucherToFill, read: ReadValues): Effect {
	const open = READ_FIELDS.filter(field => isOpen(voucher, field))
	const values = pick({ ...UNREAD, ...read }, open)
	const changes = changesBetween(voucher, values)
	const isProposed = (field: ReadField): boolean =>
		open.includes(field) && changes.some(change => change.field === field) ? field in read : voucher.proposed.includes(field)

	const superseded = changes.filter(({ field }) => voucher.proposed.includes(field))
	// Whether the paper must be kept hangs on the source, so a doubt about it is raised before the first save too.
	const offered = changesBetween({ ...voucher, ...values }, voucher.confirmed ? read : pick(read, ["source"]))

	return {
		values,
		changes,
		proposed: READ_FIELDS.filter(isProposed),
		typeChosen: open.includes("docType") ? "docType" in read : voucher.typeChosen,
		differences: [
			...superseded.map(change => ({ ...change, applied: true })),
			...offered.filter(change => !isRespelling(change)).map(change => ({ ...change, applied: false }))
		]
	}
}

/** The differences that a member's save leaves to be decided. */
export function differencesLeft(differences: Difference[], changes: AttributeChange[], dismissed: VoucherField[]): Difference[] {
	const settled = [...dismissed, ...changes.map(change => change.field)]

	return differences.filter(({ field, applied }) => !applied && !settled.includes(field))
}
