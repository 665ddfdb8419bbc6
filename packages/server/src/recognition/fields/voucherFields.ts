import { maxBy } from "es-toolkit"
import type { ReadingOptions, VoucherReading } from "@/platform/decoder/results"
import { legibilityOf, type Row } from "@/recognition/layout/rows"
import { findAmount } from "./amount"
import { agreedIn } from "./choice"
import { findCounterparty } from "./counterparty"
import { findDate } from "./date"
import { findDocumentType } from "./documentType"
import { findIssuerPhones, findRegistrationNumber } from "./identifiers"

/** From one reading of the document, or from several, each of which fills what the earlier ones left. */
export async function voucherFieldsIn(readings: Row[][], { today, ownNames }: ReadingOptions): Promise<VoucherReading> {
	const rows = maxBy(readings, legibilityOf) ?? []
	const docType = findDocumentType(rows)
	const date = agreedIn(readings.map(reading => findDate(reading, today)))
	const amount = agreedIn(readings.map(findAmount))
	const counterparty = await findCounterparty(readings, docType, ownNames)

	return {
		txDate: date.value,
		amountYen: amount.value,
		counterparty: counterparty.value,
		counterpartyRole: counterparty.role,
		docType,
		registrationNumber: findRegistrationNumber(readings.flat()),
		phoneNumbers: findIssuerPhones(rows),
		alternatives: { txDate: date.alternatives, amountYen: amount.alternatives, counterparty: counterparty.alternatives }
	}
}
