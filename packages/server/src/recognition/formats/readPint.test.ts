import { mkdtempSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { expect, inject, test } from "vitest"
import { MAX_XML_INVOICE_BYTES } from "@/platform/decoder/limits"
import { inspectScan } from "@/recognition/inspectScan"
import { readVoucher } from "@/recognition/readVoucher"

const read = (xml: string, options = {}) => readVoucher(Buffer.from(xml), { today: "2027-01-06", ...options })

function invoice({ seller = "株式会社A&amp;B電材", currency = "JPY", payable = "95700", code = "380", extra = "" } = {}) {
	const named = (name: string) => `<cac:PartyLegalEntity><cbc:RegistrationName>${name}</cbc:RegistrationName></cac:PartyLegalEntity>`

	return `<Invoice xmlns="urn:oasis:names:specification:ubl:schema:xsd:Invoice-2" xmlns:cac="urn:cac" xmlns:cbc="urn:cbc">${extra}
		<cac:BillingReference><cac:InvoiceDocumentReference><cbc:IssueDate>2026-06-30</cbc:IssueDate></cac:InvoiceDocumentReference></cac:BillingReference>
		<cbc:IssueDate>2026-07-31</cbc:IssueDate><cbc:DueDate>2026-08-31</cbc:DueDate><cbc:InvoiceTypeCode>${code}</cbc:InvoiceTypeCode>
		<cac:AccountingSupplierParty><cac:Party>
			<cac:PartyTaxScheme><cbc:CompanyID>T7123456789012</cbc:CompanyID></cac:PartyTaxScheme>${named(seller)}
			<cac:Contact><cbc:Telephone>+81-3-5550-0123</cbc:Telephone></cac:Contact>
		</cac:Party></cac:AccountingSupplierParty>
		<cac:AccountingCustomerParty><cac:Party>${named("さくら商事株式会社")}</cac:Party></cac:AccountingCustomerParty>
		<cac:LegalMonetaryTotal>
			<cbc:TaxInclusiveAmount currencyID="${currency}">95700.00</cbc:TaxInclusiveAmount>
			<cbc:PayableAmount currencyID="${currency}">${payable}</cbc:PayableAmount>
		</cac:LegalMonetaryTotal>
	</Invoice>`
}

test.each([
	["bare", invoice()],
	["after a byte-order mark", `\ufeff<?xml version="1.0" encoding="UTF-8"?>\r\n${invoice()}`],
	["in its envelope", `<StandardBusinessDocument><Header><Type>Invoice</Type></Header>${invoice()}</StandardBusinessDocument>`]
])("an invoice's fields are taken exactly, %s", async (_, xml) => {
	expect(await inspectScan(Buffer.from(xml))).toMatchObject({ bornDigital: true })
	expect(await read(xml)).toMatchObject({
		txDate: "2026-07-31",
		amountYen: 95_700,
		counterparty: "株式会社A&B電材",
		docType: "invoice",
		registrationNumber: "T7123456789012",
		phoneNumbers: ["0355500123"]
	})
})

test.each([
	[{ payable: "45700" }, 45_700],
	[{ payable: "0" }, 95_700],
	[{ currency: "USD" }, null],
	[{ code: "381" }, null]
])("with %o the amount is %s", async (changes, amountYen) => {
	expect(await read(invoice(changes))).toMatchObject({ amountYen })
})

test("no entity is resolved", async () => {
	const path = join(mkdtempSync(join(inject("scratchDir"), "pint-")), "name.txt")

	writeFileSync(path, "株式会社そと")

	for (const definition of [`SYSTEM "file://${path}"`, '"株式会社なか"']) {
		await expect(read(`<!DOCTYPE Invoice [<!ENTITY name ${definition}>]>${invoice({ seller: "&name;" })}`)).rejects.toThrow(/entity/i)
	}
})

test("XML that is too deep, too large or no invoice is refused", async () => {
	await expect(read(invoice({ extra: "<a>".repeat(300) }))).rejects.toMatchObject({ reason: "too_large" })
	await expect(read(invoice({ extra: " ".repeat(MAX_XML_INVOICE_BYTES) }))).rejects.toMatchObject({ reason: "too_large" })
	await expect(read("<Order><Total>100</Total></Order>")).rejects.toMatchObject({ reason: "damaged" })
})
