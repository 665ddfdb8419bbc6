import { MAX_AMOUNT_YEN } from "@bcs/shared/rules/amounts"
import { parseDate } from "@bcs/shared/rules/dates"
import { hasValidCheckDigit } from "@bcs/shared/rules/registrationNumber"
import { uniq } from "es-toolkit"
import { MAX_XML_INVOICE_BYTES } from "@/platform/decoder/limits"
import type { ReadingOptions, VoucherReading } from "@/platform/decoder/results"
import { UnreadableError } from "@/platform/decoder/unreadable"
import { childNamed, elementsNamed, type XmlElement } from "@/platform/previews/office/xml"
import { phoneNumbersIn } from "@/recognition/fields/identifiers"
import { isOwnCompany } from "@/recognition/fields/parties"

const CREDIT_NOTE_CODE = "381"

function elementAt(top: XmlElement | undefined, path: string): XmlElement | undefined {
	return path.split("/").reduce(childNamed, top)
}

function textAt(top: XmlElement | undefined, path: string): string | null {
	return elementAt(top, path)?.text.replace(/\s+/g, " ").trim() || null
}

function nameOf(party: XmlElement | undefined): string | null {
	return textAt(party, "PartyLegalEntity/RegistrationName") ?? textAt(party, "PartyName/Name")
}

function registrationNumberOf(party: XmlElement | undefined): string | null {
	const numbers = party?.children.filter(({ name }) => name === "PartyTaxScheme").map(scheme => textAt(scheme, "CompanyID") ?? "")

	return numbers?.find(number => /^T\d{13}$/.test(number) && hasValidCheckDigit(number)) ?? null
}

/** What is payable, and then the total, which stands in when all was paid in advance. Only whole yen that are owed. */
function amountsOf(invoice: XmlElement): number[] {
	const amounts = ["PayableAmount", "TaxInclusiveAmount"].map(name => {
		const element = elementAt(invoice, `LegalMonetaryTotal/${name}`)

		return element?.attributes.currencyID === "JPY" && /^\+?\d+(\.0*)?$/.test(element.text.trim()) ? Number(element.text) : 0
	})

	const isCredit = invoice.name === "CreditNote" || textAt(invoice, "InvoiceTypeCode") === CREDIT_NOTE_CODE

	return isCredit ? [] : uniq(amounts.filter(amount => amount > 0 && amount <= MAX_AMOUNT_YEN))
}

/** A JP PINT invoice, bare or in its Peppol envelope. The parser knows no DTD, so an entity is an error and nothing is fetched. */
export async function readPint(bytes: Buffer, options: ReadingOptions): Promise<VoucherReading> {
	if (bytes.length > MAX_XML_INVOICE_BYTES) {
		throw new UnreadableError("too_large", "The XML is too large to read.")
	}

	const encoding = /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(bytes.toString("latin1", 0, 100))?.[1]
	const [invoice] = elementsNamed(Buffer.from(new TextDecoder(encoding, { fatal: true }).decode(bytes)), "Invoice", "CreditNote")
	const seller = elementAt(invoice, "AccountingSupplierParty/Party")

	if (!invoice || !seller) {
		throw new UnreadableError("damaged", "The XML is not an invoice.")
	}

	const issued = parseDate(textAt(invoice, "IssueDate")?.slice(0, 10) ?? "")
	const [amountYen = null, ...otherAmounts] = amountsOf(invoice)
	const isIssuedByUs = isOwnCompany(nameOf(seller) ?? "", options.ownNames)

	return {
		txDate: "value" in issued && issued.value <= options.today ? issued.value : null,
		amountYen,
		counterparty: nameOf(isIssuedByUs ? elementAt(invoice, "AccountingCustomerParty/Party") : seller),
		counterpartyRole: isIssuedByUs ? "addressee" : undefined,
		docType: "invoice",
		registrationNumber: registrationNumberOf(seller),
		phoneNumbers: phoneNumbersIn(`TEL ${textAt(seller, "Contact/Telephone")}`).map(number => number.replaceAll("-", "")),
		alternatives: { txDate: [], amountYen: otherAmounts, counterparty: [] }
	}
}
