import { expect, test } from "vitest"
import { startCompany, startServer } from "@/testing/server"
import { excelOfLines, htmlMailOfLines, wordOfLines } from "@/testing/voucherFiles"
import { sendVoucher } from "@/testing/vouchers"

const LINES = [
	["請求書"],
	["請求日", "2026年6月15日"],
	["みなと工業株式会社 御中"],
	["株式会社あおば商事"],
	["ご請求金額", "¥170,500"]
].map(cells => ({ cells }))

test("an invoice received as Excel, Word or mail gets its fields, and is not judged as a scan", async () => {
	const { member, server } = await startCompany(await startServer())

	await server.startWorkers()

	const files = { "a.xlsx": excelOfLines(LINES), "a.docx": wordOfLines(LINES), "a.eml": await htmlMailOfLines(LINES) }

	for (const [name, content] of Object.entries(files)) {
		const { id } = await sendVoucher(member, { name }, content, "application/octet-stream")

		await expect
			.poll(() => member.get(`/vouchers/${id}`), { timeout: 110_000, interval: 200 })
			.toMatchObject({
				ocrStatus: "done",
				source: "electronic",
				txDate: "2026-06-15",
				amountYen: 170_500,
				counterparty: "株式会社あおば商事",
				docType: "invoice"
			})
	}
})
