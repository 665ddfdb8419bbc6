import { unzipSync } from "fflate"
import sharp from "sharp"
import { expect, test } from "vitest"
import { multipart } from "@/testing/client"
import { startCompany } from "@/testing/server"

function page(background: string) {
	return sharp({ create: { width: 60, height: 80, channels: 3, background } })
		.jpeg()
		.toBuffer()
}

async function scan(pages: Buffer[]) {
	const { member } = await startCompany()
	const voucher = await member.post(
		"/vouchers",
		multipart({}, ...pages.map(content => ({ content, name: "scan.jpg", type: "image/jpeg" })))
	)

	return { voucher, stored: await member.download(voucher.currentVersionId) }
}

test("the pages of one scan are one PDF that holds their bytes unchanged", async () => {
	const pages = [await page("red"), await page("green"), await page("blue")]
	const { voucher, stored } = await scan(pages)

	expect(voucher).toMatchObject({ name: "scan.pdf", mime: "application/pdf", source: "scan" })
	expect(pages.map(bytes => stored.includes(bytes))).toEqual([true, true, true])
})

test("a scan with a corrupt page loses none", async () => {
	const pages = [await page("red"), Buffer.from("no picture")]
	const { voucher, stored } = await scan(pages)

	expect(voucher.name).toBe("scan.zip")
	expect(Object.values(unzipSync(stored)).map(bytes => Buffer.from(bytes))).toEqual(pages)
})

test("a folder takes a scan's pages as one ordinary PDF, and only when asked to join them", async () => {
	const { member } = await startCompany()
	const pages = [await page("red"), await page("green"), await page("blue")]
	const form = () => multipart({}, ...pages.map(content => ({ content, name: "scan.jpg", type: "image/jpeg" })))
	const file = await member.post(`/folders/${member.shared}/files?joinPages=true`, form())
	const preview = await member.call("GET", `/versions/${file.currentVersionId}/preview`)

	expect(file).toMatchObject({ name: "scan.pdf", mime: "application/pdf", voucherId: null })
	expect(preview.headers.get("x-page-count")).toBe("3")
	expect(await member.outcome("POST", `/folders/${member.shared}/files`, form())).toBe("400 invalid")
	expect(await member.namesIn(member.shared)).toEqual(["scan.pdf"])
})
