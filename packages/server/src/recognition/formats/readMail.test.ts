import { expect, test } from "vitest"
import { readVoucher } from "@/recognition/readVoucher"
import { invoiceLines, pdfOf } from "@/testing/documents"
import { mailOf, plainMailIn } from "@/testing/voucherFiles"

const read = (mail: Buffer) => readVoucher(mail, { today: "2027-01-06" })

const RECEIPT = "さくら商事株式会社 様\r\n\r\n■ 領収書\r\n領収日：2026年1月20日\r\n領収金額：7,150円\r\n\r\n株式会社あおば商事\r\n"
const READ = { txDate: "2026-01-20", amountYen: 7150, counterparty: "株式会社あおば商事", docType: "receipt" }

test.each(["ISO-2022-JP", "Shift_JIS", "EUC-JP"] as const)("a receipt mailed in %s is read", async charset => {
	expect(await read(plainMailIn(charset, RECEIPT))).toMatchObject(READ)
})

test("a receipt that was forwarded is read, quoted or attached", async () => {
	const attachments = [
		{ content: await mailOf({ text: RECEIPT }), contentType: "message/rfc822", contentDisposition: "attachment" as const }
	]

	expect(await read(await mailOf({ text: RECEIPT.replace(/^/gm, "> ") }))).toMatchObject(READ)
	expect(await read(await mailOf({ text: "転送します。", attachments }))).toMatchObject(READ)
})

test("an attached invoice comes before its cover, unless it cannot be read", async () => {
	const attaching = (...files: Buffer[]) => mailOf({ text: RECEIPT, attachments: files.map(content => ({ filename: "a.pdf", content })) })
	const [invoice, another] = [pdfOf(invoiceLines()), pdfOf(invoiceLines({ amount: 66_000 }))]

	expect(await read(await attaching(invoice))).toMatchObject({ txDate: "2026-10-31", amountYen: 55_000, docType: "invoice" })
	expect(await read(await attaching(Buffer.from("%PDF-1.7 cut short")))).toMatchObject(READ)
	expect(await read(await attaching(invoice, another))).toMatchObject({ amountYen: null, alternatives: { amountYen: [55_000, 66_000] } })
})

test("the day of sending, in Japan, dates a receipt that names none, but not a forwarded one", async () => {
	const text = "合計 7,150円"

	expect(await read(await mailOf({ subject: "【領収書】ご注文 5520", text }))).toMatchObject({ txDate: "2026-12-25", docType: "receipt" })
	expect(await read(await mailOf({ subject: "Fwd: 【領収書】ご注文 5520", text }))).toMatchObject({ txDate: null })
	expect(await read(await mailOf({ text }))).toMatchObject({ txDate: null, alternatives: { txDate: ["2026-12-25"] } })
})

test("mail that is nested past the limit is refused, and deep HTML is read as far as it can be", async () => {
	const parts = Array.from({ length: 30 }, (_, depth) => `Content-Type: multipart/mixed; boundary=b${depth}\r\n\r\n--b${depth}\r\n`)

	await expect(read(Buffer.from(`From: a@example.com\r\nSubject: x\r\n${parts.join("")}`))).rejects.toThrow(/nesting/i)
	expect(await read(await mailOf({ html: `合計 7,150円${"<div>".repeat(20_000)}` }))).toMatchObject({ amountYen: 7150 })
})

test("an attached invoice in dollars gives its date and issuer, and no amount", async () => {
	const invoice = await mailOf({ text: "Invoice\nNorthgale Software, Inc.\nDate of issue: August 1, 2026\nAmount due: $1,200.00" })
	const attachments = [{ content: invoice, contentType: "message/rfc822", contentDisposition: "attachment" as const }]

	expect(await read(await mailOf({ text: "Your invoice is attached.", attachments }))).toMatchObject({
		txDate: "2026-08-01",
		amountYen: null,
		counterparty: "Northgale Software, Inc."
	})
})

test("a long run of tabs does not hold up the reading", async () => {
	expect(await read(await mailOf({ text: `${RECEIPT}${"\t".repeat(190_000)}.` }))).toMatchObject(READ)
})
