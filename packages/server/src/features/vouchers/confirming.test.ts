import { TUS_BYTES, TUS_VERSION, writeMetadata } from "@bcs/shared/api/tus"
import { expect, test, vi } from "vitest"
import { multipart } from "@/testing/client"
import { invoiceLines, pdfOf, pictureOf, receiptLines } from "@/testing/documents"
import { recognise } from "@/testing/readings"
import { scannedPdfOf } from "@/testing/scannedPdf"
import { startCompany } from "@/testing/server"
import { fileVoucher, historyOf, idsFound, saveVoucher, sendVoucher } from "@/testing/vouchers"
import { recogniseVoucherJob } from "./recogniseVoucher"

const TUS = { "tus-resumable": TUS_VERSION }

const reread = (client, { id }) => client.get(`/vouchers/${id}`)
const differencesOf = ({ differences }) => differences.map(({ field, oldValue, newValue, applied }) => [field, oldValue, newValue, applied])

function replacement(content, name = "second.pdf") {
	return multipart({ reason: "Wrong paper" }, { content, name })
}

function beginUpload(client, metadata, length) {
	return client.call("POST", "/uploads", undefined, {
		...TUS,
		"upload-length": String(length),
		"upload-metadata": writeMetadata(metadata)
	})
}

test("a reading that comes after the save changes nothing, and is offered until each field is changed or dismissed", async () => {
	const company = await startCompany()
	const { member } = company
	const saved = await fileVoucher(member, { amountYen: 7, counterparty: "サクラ 商店" })

	await recognise(company, saved)

	const read = await reread(member, saved)

	expect(read).toMatchObject({ revision: saved.revision, txDate: null, amountYen: 7, proposed: [], alternatives: { amountYen: [1100] } })
	expect(differencesOf(read)).toEqual([
		["txDate", null, "2026-12-24", false],
		["amountYen", "7", "1100", false],
		["docType", "other", "receipt", false]
	])

	const corrected = await saveVoucher(member, read, { txDate: "2026-12-24", reason: "As printed" })

	expect(corrected.differences).toMatchObject([{ field: "amountYen" }, { field: "docType" }])
	expect((await saveVoucher(member, read, { expected: {}, dismiss: ["amountYen"] })).differences).toHaveLength(2)
	expect((await saveVoucher(member, corrected, { dismiss: ["amountYen", "docType"] })).differences).toEqual([])
})

test("a replaced file's proposals give way to the new file's, and go if that cannot be read", async () => {
	const company = await startCompany()
	const { member } = company
	const voucher = await sendVoucher(member)

	await recognise(company, voucher)
	await member.post(`/files/${voucher.fileId}/upload`, replacement("second"))
	await recognise(company, voucher, { amountYen: 2200, counterparty: null, registrationNumber: "T7000012050002" })

	const second = await reread(member, voucher)

	expect(second).toMatchObject({ name: "second.pdf", amountYen: 2200, counterparty: null, txDate: "2026-12-24" })
	expect(second.proposed).toEqual(["txDate", "amountYen", "docType", "registrationNumber"])
	expect(differencesOf(second)).toEqual([
		["counterparty", "さくら商店", null, true],
		["amountYen", "1100", "2200", true]
	])

	await member.post(`/files/${voucher.fileId}/upload`, replacement("third"))
	await recognise(company, voucher, null)

	const third = await reread(member, voucher)

	expect(third).toMatchObject({ ocrStatus: "failed", txDate: null, amountYen: null, docType: "other", proposed: [] })
	expect((await saveVoucher(member, third, {})).differences).toEqual([])
})

test("a confirmed voucher keeps its values when its file is replaced or restored, and shows where that file differs", async () => {
	const company = await startCompany()
	const { member } = company
	const voucher = await sendVoucher(member)

	await recognise(company, voucher)
	await saveVoucher(member, await reread(member, voucher), {})
	await member.post(`/files/${voucher.fileId}/upload`, replacement("second"))
	await recognise(company, voucher, { amountYen: 2200, txDate: null })

	expect(await reread(member, voucher)).toMatchObject({ amountYen: 1100, differences: [{ field: "amountYen", newValue: "2200" }] })

	await member.post(`/versions/${voucher.currentVersionId}/restore`, { reason: "The first was right" })

	expect(await reread(member, voucher)).toMatchObject({ ocrStatus: "queued", differences: [] })
})

test("a voucher takes its new file's name by either kind of upload, beside a namesake, and an ordinary file does not", async () => {
	const { member } = await startCompany()
	const [voucher, ordinary] = [await sendVoucher(member), await member.upload(member.shared, "plan.txt")]
	const nameAfter = async (id, name) => (await member.post(`/files/${id}/upload`, replacement(name, name))).name

	await sendVoucher(member, { name: "請求書.pdf" })

	expect(await nameAfter(voucher.fileId, "blob")).toBe("image.jpg")
	expect(await nameAfter(voucher.fileId, "請求書.pdf")).toBe("請求書 (2).pdf")
	expect(await nameAfter(ordinary.id, "other.txt")).toBe("plan.txt")

	const { headers } = await beginUpload(member, { fileId: voucher.fileId, filename: "large.png", reason: "Sharper" }, 1)
	const path = new URL(headers.get("location"), member.url).pathname

	await fetch(member.url + path, {
		method: "PATCH",
		body: "x",
		headers: { ...TUS, ...member.headers(), "upload-offset": "0", "content-type": TUS_BYTES }
	})

	expect((await reread(member, voucher)).name).toBe("large.png")
})

test("no way of filing or replacing makes an empty file a voucher's", async () => {
	const { member } = await startCompany()
	const folderId = member.me.voucherFolderId
	const empty = await member.upload(folderId, "once empty.pdf", "")
	const refusal = async (path, body) => (await member.call("POST", path, body)).body.fields
	const refusals = [await refusal(`/files/${empty.id}/voucher`, {})]

	await member.upload(folderId, empty.name, "filled")

	const voucher = await member.post(`/files/${empty.id}/voucher`)
	const manifest = JSON.stringify({ onClash: "version", reason: "Why", entries: [{ path: empty.name, kind: "file" }] })

	refusals.push(
		await refusal("/vouchers", multipart({}, { content: "" })),
		await refusal("/vouchers", multipart({}, { content: "page" }, { content: "" })),
		await refusal(`/files/${empty.id}/upload`, replacement("")),
		await refusal(`/folders/${folderId}/files`, replacement("", empty.name)),
		await refusal(`/versions/${empty.currentVersionId}/restore`, { reason: "Why" }),
		(await beginUpload(member, { fileId: empty.id, reason: "Why" }, 0)).body.fields
	)

	expect(refusals).toEqual(Array(7).fill({ file: "file_empty" }))
	expect((await member.post(`/folders/${folderId}/batch`, multipart({ manifest }, { content: "" }))).items[0].outcome).toBe("failed")
	expect([await idsFound(member), await historyOf(member, voucher)]).toEqual([[voucher.id], []])
})

test("a scanner's PDF is proposed as a scan and judged like one, and a member's own choice is questioned but stays", async () => {
	const { member, server, orgId } = await startCompany()
	const scanned = await scannedPdfOf(pictureOf(receiptLines()), "fax header")
	const readVoucher = vi.fn().mockResolvedValue({ txDate: "2020-01-06", registrationNumber: null, phoneNumbers: [], alternatives: {} })

	async function read(voucher) {
		const services = { ...server.services, decoder: { ...server.services.decoder, readVoucher } }

		await recogniseVoucherJob.run(services, { orgId, voucherId: voucher.id }, { isLast: false })

		return reread(member, voucher)
	}

	const send = (content, fields = {}) => sendVoucher(member, { name: "scan.pdf", ...fields }, content, "application/pdf")
	const questioned = {
		source: "electronic",
		keepPaper: [],
		differences: expect.arrayContaining([expect.objectContaining({ newValue: "scan" })])
	}
	const proposed = await read(await send(scanned))

	expect(proposed).toMatchObject({ source: "scan", proposed: ["txDate", "source"], keepPaper: expect.arrayContaining(["late"]) })
	expect(await historyOf(member, proposed)).toContainEqual(["source", "electronic", "scan", null, "system-ocr"])
	expect(await read(await send(scanned, { source: "electronic" }))).toMatchObject(questioned)
	expect(await read(await saveVoucher(member, await send(scanned), {}))).toMatchObject(questioned)
	expect(await read(await send(pdfOf(invoiceLines())))).toMatchObject({ source: "electronic", differences: [], keepPaper: [] })

	const screenshot = await sendVoucher(member, { source: "electronic" }, pictureOf(receiptLines()))

	expect(await read(screenshot)).toMatchObject({ source: "electronic", differences: [] })
})
