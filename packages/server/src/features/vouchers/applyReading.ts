import { voucherAttributes, type Alternatives, type VoucherSource } from "@bcs/shared/api/vouchers"
import { dateInJapan } from "@bcs/shared/rules/japanTime"
import { effectOfReading, READ_FIELDS, type ReadValues } from "@bcs/shared/rules/readings"
import { isAcceptable, presumedSource } from "@bcs/shared/rules/vouchers"
import { pick, uniq } from "es-toolkit"
import type { Selectable } from "kysely"
import { viewerOf } from "@/core/access/viewerOf"
import type { Context } from "@/platform/context"
import type { Tables } from "@/platform/database/db"
import type { ScanQuality, VoucherReading } from "@/platform/decoder/results"
import { likelyCounterparties } from "./likelyCounterparties"
import { writeAttributes } from "./writeAttributes"

/** Either is missing where the file could not be read that far. */
export type Outcome = { quality?: ScanQuality; reading?: VoucherReading }

type LockedVoucher = Selectable<Tables["vouchers"]> & { name: string; mime: string; ownName: string }

const MAX_CHOICES = 4

/** A PDF that is only pictures of pages came from a scanner. Any other picture may be a screenshot, so it casts no doubt on a member's choice. */
function sourceOf(voucher: LockedVoucher, quality: ScanQuality | undefined): VoucherSource | null {
	if (quality?.bornDigital === false && !voucher.mime.startsWith("image/")) {
		return "scan"
	}

	return voucher.sourceChosen || voucher.confirmed ? null : presumedSource(voucher.mime)
}

async function counterpartiesOf(context: Context, voucher: LockedVoucher, reading: VoucherReading): Promise<(string | null)[]> {
	// A name learned in a marked folder must not be written where any network can read it.
	const submitter = {
		db: context.db,
		caller: { ...(await viewerOf(context, voucher.submittedBy)), marksLocked: !voucher.inMarkedFolder }
	}

	return likelyCounterparties(submitter, reading, voucher.ownName)
}

/** Proposes what was read where no member has spoken, and keeps the rest to be offered. */
export async function applyReading(context: Context, voucher: LockedVoucher, { quality, reading }: Outcome): Promise<void> {
	const today = dateInJapan(context.now())
	const [counterparty, ...otherNames] = reading ? await counterpartiesOf(context, voucher, reading) : []
	const best = { ...reading, counterparty, source: sourceOf(voucher, quality) }
	const accepts = (field: keyof ReadValues, value: unknown): boolean => isAcceptable(field, value ?? null, today)
	const found = READ_FIELDS.filter(field => accepts(field, best[field]))
	const read = voucherAttributes.partial().parse(pick(best, found))
	const { values, changes, differences, ...marks } = effectOfReading(voucher, read)

	function choices<Field extends keyof Alternatives>(field: Field): Alternatives[Field] {
		const readings = uniq([best[field], ...(field === "counterparty" ? otherNames : []), ...(reading?.alternatives[field] ?? [])])
		const held = { ...voucher, ...values }[field]
		const isSettled = voucher.confirmed && !differences.some(difference => difference.field === field)

		return readings.filter(value => !isSettled && value !== held && accepts(field, value)).slice(0, MAX_CHOICES) as Alternatives[Field]
	}

	const also = {
		...marks,
		replaced: false,
		differences: JSON.stringify(differences),
		alternatives: JSON.stringify({ txDate: choices("txDate"), counterparty: choices("counterparty"), amountYen: choices("amountYen") })
	}

	if (changes.length > 0) {
		await writeAttributes(context, { voucher, values, changes, also })
	} else {
		await context.db.updateTable("vouchers").set(also).where("id", "=", voucher.id).execute()
	}
}
