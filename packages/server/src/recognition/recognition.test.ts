import { fork } from "node:child_process"
import { once } from "node:events"
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { PDFDocument } from "pdf-lib"
import sharp from "sharp"
import { afterAll, expect, onTestFinished, test, vi } from "vitest"
import { createDecoder } from "@/platform/decoder/decoder"
import { distPath } from "@/platform/distPath"
import { cardLines, invoiceLines, pdfOf, pictureOf, receiptLines } from "@/testing/documents"
import { scannedPdfOf } from "@/testing/scannedPdf"

const decoder = createDecoder()
const options = { today: "2027-01-06" }
const fixture = (name: string) => readFileSync(new URL(`../testing/fixtures/${name}`, import.meta.url))

const SHORT = ["^#さくら文具", "2026年11月6日 12:34", "合計\t¥1,100", "お預り\t¥5,000"]
const READ = { txDate: "2026-11-06", amountYen: 1100, counterparty: "さくら文具", docType: "receipt" }

// The decoder yields to every other process, so a busy machine slows it most.
vi.setConfig({ testTimeout: 180_000 })

afterAll(decoder.close)

test.each([0, 90, 180, 270])("a receipt turned by %d degrees and a little askew is read", async angle => {
	const photo = await sharp(pictureOf(SHORT, { width: 560 }))
		.rotate(angle + 3, { background: "#554433" })
		.toBuffer()

	expect(await decoder.readVoucher(photo, options)).toMatchObject(READ)
})

test("a scanned PDF is read from its pictures, down to the total on its last page", async () => {
	const scan = await decoder.joinPages([
		pictureOf(SHORT.slice(0, 2), { width: 560 }),
		pictureOf(SHORT.slice(2), { width: 560, format: "png" })
	])

	expect(await decoder.readVoucher(scan, options)).toMatchObject(READ)
})

test("a scanned PDF is read from its picture, whatever text another program put under it", async () => {
	const scan = await scannedPdfOf(pictureOf(SHORT, { width: 560 }), "under the picture")

	expect(await decoder.readVoucher(scan, options)).toMatchObject(READ)
})

test("a PDF whose text lacks the fields is recognised, when that text lies on a picture", async () => {
	const document = await PDFDocument.load(await scannedPdfOf(pictureOf([...SHORT, "", ""], { width: 560 })))

	document.getPage(0).drawText("Keep the slip for the office.\n".repeat(3), { x: 12, y: 30, size: 6, lineHeight: 7 })

	const form = Buffer.from(await document.save())

	expect(await decoder.inspectScan(form)).toMatchObject({ bornDigital: true })
	expect(await decoder.readVoucher(form, options)).toMatchObject({ txDate: READ.txDate, amountYen: READ.amountYen })
})

test("an invoice's text gives its issuer and date of issue", async () => {
	expect(await decoder.readVoucher(pdfOf(invoiceLines()), options)).toMatchObject({
		txDate: "2026-10-31",
		amountYen: 55_000,
		counterparty: "株式会社あおば商事",
		docType: "invoice",
		registrationNumber: "T7000012050002",
		phoneNumbers: ["0655500456"]
	})
})

test("a business card is read", async () => {
	const card = await decoder.readCard(pictureOf(cardLines()))

	expect({ ...card, personName: card.personName?.replace(" ", "") }).toEqual({
		personName: "青木花子",
		company: "株式会社あおば商事",
		department: "営業部",
		title: "課長",
		email: "aoki@example.co.jp",
		phone: "03-5550-0123"
	})
})

test("a card's address keeps its thin letters and dots in a proportional font", async () => {
	const email = "kimiji.ito@fuji-shoji.co.jp"
	const card = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="540"><rect width="900" height="540" fill="white"/>
		<text x="60" y="420" font-family="sans-serif" font-size="22">Email: ${email}</text></svg>`

	expect(await decoder.readCard(await sharp(Buffer.from(card)).jpeg().toBuffer())).toMatchObject({ email })
})

test("a picture of nothing gives nothing, and a locked PDF is unreadable", async () => {
	const dot = await sharp({ create: { width: 1, height: 1, channels: 3, background: "white" } })
		.png()
		.toBuffer()

	expect(await decoder.readVoucher(dot, options)).toMatchObject({ txDate: null, amountYen: null, counterparty: null })
	await expect(decoder.readVoucher(fixture("locked.pdf"), options)).rejects.toMatchObject({ name: "UnreadableError" })
})

test("a scan is judged by its print and its colour, also inside a PDF", async () => {
	const good = pictureOf(receiptLines())
	const small = await sharp(good).resize(400).toBuffer()
	const grey = await sharp(good).greyscale().toBuffer()
	const passing = { bornDigital: false, lowResolution: false, colour: true }

	expect(await decoder.inspectScan(good)).toEqual(passing)
	expect(await decoder.inspectScan(small)).toEqual({ ...passing, lowResolution: true })
	expect(await decoder.inspectScan(grey)).toEqual({ ...passing, colour: false })
	expect(await decoder.inspectScan(await decoder.joinPages([good, good]))).toEqual(passing)
	expect(await decoder.inspectScan(await decoder.joinPages([grey, small]))).toEqual({ ...passing, lowResolution: true, colour: false })
	expect(await decoder.inspectScan(pdfOf(invoiceLines()))).toEqual({ ...passing, bornDigital: true })
})

test("an iPhone's photograph is read without touching the network or the working folder", async () => {
	const folder = mkdtempSync(join(tmpdir(), "bcs-offline-"))

	// Loaded into every thread. It notes and refuses each way that Node has of reaching another machine.
	writeFileSync(
		join(folder, "trap.cjs"),
		`const trap = () => { require("fs").writeFileSync("reached", ""); throw new Error("network") }
		require("net").Socket.prototype.connect = require("dgram").Socket.prototype.send = require("dns").lookup = globalThis.fetch = trap`
	)

	const child = fork(distPath("recogniser.js"), {
		cwd: folder,
		execArgv: ["--require", "./trap.cjs"],
		serialization: "advanced"
	})

	onTestFinished(() => {
		child.kill("SIGKILL")
		rmSync(folder, { recursive: true })
	})

	await once(child, "message")
	child.send({ name: "readVoucher", args: [fixture("receipt.heic"), options] })

	expect(await once(child, "message")).toMatchObject([{ value: READ }, undefined])
	expect(readdirSync(folder)).toEqual(["trap.cjs"])
})
