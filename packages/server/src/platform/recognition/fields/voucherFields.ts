import type { VoucherReading } from "@/platform/decoder/results"
import type { Row } from "@/platform/recognition/layout/rows"
import { findAmount } from "./amount"
import { findCounterparty } from "./counterparty"
import { findDate } from "./date"
import { findDocumentType } from "./documentType"
import { findIssuerPhones, findRegistrationNumber } from "./identifiers"

export async function voucherFieldsIn(rows: Row[], today: string): Promise<VoucherReading> {
	const docType = findDocumentType(rows)
	const date = findDate(rows, today)
	const amount = findAmount(rows)
	const counterparty = await findCounterparty(rows, docType)

	return {
		txDate: date.value,
		amountYen: amount.value,
		counterparty: counterparty.value,
		docType,
		registrationNumber: findRegistrationNumber(rows),
		phoneNumbers: findIssuerPhones(rows),
		alternatives: { txDate: date.alternatives, amountYen: amount.alternatives, counterparty: counterparty.alternatives }
	}
}
