import { randomBytes } from "node:crypto"
import { afterEach, expect, test, vi } from "vitest"
import type { VoucherReading } from "@/platform/decoder/results"
import { multipart, type Client } from "@/testing/client"
import { READING, recognise } from "@/testing/readings"
import { startCompany, startServer } from "@/testing/server"
import { historyOf, saveVoucher, sendVoucher } from "@/testing/vouchers"

afterEach(() => {
	vi.restoreAllMocks()
})

function whenRead(client: Client, voucher: { id: string }) {
	return vi.waitUntil(
		async () => {
			const now = await client.get(`/vouchers/${voucher.id}`)

			return now.ocrStatus !== "queued" && now
		},
		{ timeout: 110_000, interval: 200 }
	)
}

test("a reading is proposed once as system-ocr, however often its job runs", async () => {
	const company = await startCompany()
	const { member } = company
	const voucher = await sendVoucher(member)
	const reading = { alternatives: { txDate: ["2099-01-01"], amountYen: [1100, 5000], counterparty: [] } }

	await Promise.all([recognise(company, voucher, reading), recognise(company, voucher, reading)])
	await member.post(`/vouchers/${voucher.id}/ocr`)
	await recognise(company, voucher, { ...reading, amountYen: 5000, docType: "invoice" })

	expect(await member.get(`/vouchers/${voucher.id}`)).toMatchObject({
		ocrStatus: "done",
		confirmed: false,
		amountYen: 1100,
		proposed: ["txDate", "counterparty", "amountYen", "docType"],
		alternatives: { txDate: [], amountYen: [5000] },
		keepPaper: ["low_resolution", "not_colour"]
	})
	expect(await historyOf(member, voucher)).toEqual([
		["txDate", null, "2026-12-24", null, "system-ocr"],
		["counterparty", null, "さくら商店", null, "system-ocr"],
		["amountYen", null, "1100", null, "system-ocr"],
		["docType", "other", "receipt", null, "system-ocr"]
	])
	expect((await member.list(`/vouchers/${voucher.id}/edits`))[0].user.id).toBe("system-ocr")
})

test("what a member could not save is not proposed, and a type that was chosen stays", async () => {
	const company = await startCompany()
	const voucher = await sendVoucher(company.member, { docType: "other" })

	await recognise(company, voucher, { txDate: "2099-01-01", amountYen: -5, counterparty: "\0" })

	expect(await company.member.get(`/vouchers/${voucher.id}`)).toMatchObject({ ocrStatus: "done", docType: "other", proposed: [] })
	expect(await historyOf(company.member, voucher)).toEqual([])
})

test("a voucher that is confirmed or replaced while it is being read is left alone", async () => {
	const company = await startCompany()
	const { member } = company
	const [saved, replaced] = [await sendVoucher(member), await sendVoucher(member)]

	await recognise(company, saved, {}, () => saveVoucher(member, saved, { amountYen: 7 }))
	await recognise(company, replaced, {}, () =>
		member.post(`/files/${replaced.fileId}/upload`, multipart({ reason: "Wrong paper" }, { content: "b" }))
	)

	expect(await member.get(`/vouchers/${saved.id}`)).toMatchObject({ ocrStatus: "done", amountYen: 7, txDate: null })
	expect(await member.get(`/vouchers/${replaced.id}`)).toMatchObject({ ocrStatus: "queued", amountYen: null })
})

test("a number on a confirmed voucher proposes its counterparty, to those who may view that voucher", async () => {
	const company = await startCompany()
	const { admin, member } = company
	const numbers = { counterparty: "ロゴ", registrationNumber: "T7000012050002", phoneNumbers: ["0312345678"] }

	async function read(client: Client, reading: Partial<VoucherReading>) {
		const voucher = await sendVoucher(client)

		await recognise(company, voucher, reading)

		return client.get(`/vouchers/${voucher.id}`)
	}

	await saveVoucher(admin, await read(admin, numbers), { counterparty: "株式会社ふじ" })

	expect(await read(admin, { ...numbers, phoneNumbers: [] })).toMatchObject({
		counterparty: "株式会社ふじ",
		alternatives: { counterparty: ["ロゴ"] }
	})
	expect((await read(admin, { ...numbers, registrationNumber: null })).counterparty).toBe("株式会社ふじ")
	expect((await read(admin, { ...numbers, registrationNumber: "T7010705000725" })).counterparty).toBe("ロゴ")
	expect((await read(member, numbers)).counterparty).toBe("ロゴ")
})

test("the queue outlives its server, and one company's backlog does not hold up another's first scan", async () => {
	const first = await startServer()
	const [busy, quiet] = [await startCompany(first), await startCompany(first)]

	for (let count = 0; count < 6; count++) {
		await sendVoucher(busy.member, {}, "busy")
	}

	const last = await sendVoucher(busy.member, {}, "busy")

	await sendVoucher(quiet.member, {}, "quiet")
	await first.close()

	const second = await startServer(first.services.config)
	const read = vi.spyOn(second.services.decoder, "readVoucher").mockResolvedValue(READING)

	vi.spyOn(second.services.decoder, "inspectScan").mockResolvedValue({ bornDigital: true, lowResolution: false, colour: true })
	await second.startWorkers()

	expect(await whenRead(busy.member.from(busy.member.ip, second.url), last)).toMatchObject({ ocrStatus: "done", amountYen: 1100 })
	expect(read.mock.calls.slice(0, 4).map(([bytes]) => bytes.toString())).toContain("quiet")
})

test("a corrupt or tiny file is kept whole, fails recognition, and can be tried again", async () => {
	const { member, server } = await startCompany(await startServer())
	const corrupt = Buffer.concat([Buffer.from("%PDF-1.7\n"), randomBytes(5000)])

	await server.startWorkers()

	for (const content of [corrupt, Buffer.alloc(1)]) {
		const voucher = await sendVoucher(member, {}, content, "application/pdf")

		expect(await whenRead(member, voucher)).toMatchObject({ ocrStatus: "failed", amountYen: null })
		expect(await member.download(voucher.currentVersionId)).toEqual(content)
		expect((await member.post(`/vouchers/${voucher.id}/ocr`)).ocrStatus).toBe("queued")
		expect((await whenRead(member, voucher)).ocrStatus).toBe("failed")
	}
})
