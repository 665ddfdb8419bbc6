import { voucherAttributes, type Alternatives, type VoucherAttributes } from "@bcs/shared/api/vouchers"
import { dateInJapan } from "@bcs/shared/rules/japanTime"
import { changesBetween, isAcceptable } from "@bcs/shared/rules/vouchers"
import { union, uniq } from "es-toolkit"
import type { Selectable } from "kysely"
import { viewerOf } from "@/core/access/viewerOf"
import type { Context } from "@/platform/context"
import type { Tables } from "@/platform/database/db"
import type { VoucherReading } from "@/platform/decoder/results"
import { learnedCounterparty } from "./learnedCounterparty"
import { writeAttributes } from "./writeAttributes"

const READ_FIELDS = ["txDate", "counterparty", "amountYen", "docType", "registrationNumber"] as const
const MAX_CHOICES = 4

/** Fills the fields that are still empty on a locked voucher that is still unconfirmed. */
export async function applyReading(
	context: Context,
	voucher: Selectable<Tables["vouchers"]> & { name: string },
	reading: VoucherReading
): Promise<void> {
	if (voucher.confirmed) {
		return
	}

	const today = dateInJapan(context.now())
	// A name learned in a marked folder must not be written where any network can read it.
	const submitter = {
		db: context.db,
		caller: { ...(await viewerOf(context, voucher.submittedBy)), marksLocked: !voucher.inMarkedFolder }
	}
	const learned = await learnedCounterparty(submitter, reading.registrationNumber, reading.phoneNumbers[0] ?? null)
	const best = { ...reading, counterparty: learned ?? reading.counterparty }
	const isEmpty = (field: keyof VoucherAttributes): boolean => (field === "docType" ? !voucher.typeChosen : voucher[field] === null)
	const filled = READ_FIELDS.filter(field => isEmpty(field) && isAcceptable(field, best[field], today))
	const values = voucherAttributes.partial().parse(Object.fromEntries(filled.map(field => [field, best[field]])))
	const changes = changesBetween(voucher, values)

	function choices<Field extends keyof Alternatives>(field: Field): Alternatives[Field] {
		const readings = uniq([best[field], reading[field], ...reading.alternatives[field]])
		const held = values[field] ?? voucher[field]

		return readings.filter(value => value !== held && isAcceptable(field, value, today)).slice(0, MAX_CHOICES) as Alternatives[Field]
	}

	const also = {
		alternatives: JSON.stringify({ txDate: choices("txDate"), counterparty: choices("counterparty"), amountYen: choices("amountYen") }),
		proposed: union(
			voucher.proposed,
			changes.map(change => change.field)
		),
		typeChosen: voucher.typeChosen || changes.some(change => change.field === "docType")
	}

	if (changes.length > 0) {
		await writeAttributes(context, { voucher, values, changes, also })
	} else {
		await context.db.updateTable("vouchers").set(also).where("id", "=", voucher.id).execute()
	}
}
