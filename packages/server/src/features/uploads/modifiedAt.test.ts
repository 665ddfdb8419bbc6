import { expect, test } from "vitest"
import { multipart } from "@/testing/client"
import { startCompany } from "@/testing/server"

const EARLY = "2015-06-01T03:04:05.678Z"
const LATE = "2021-01-01T00:00:00.000Z"

test("a file has its current version's modification time, which is the upload's when none was sent", async () => {
	const { member } = await startCompany()
	const send = (path, fields) => member.post(path, multipart(fields, { content: JSON.stringify(fields) }))
	const first = await send(`/folders/${member.shared}/files`, { name: "a.txt", modifiedAt: EARLY })
	const second = await send(`/files/${first.id}/upload`, { modifiedAt: LATE })
	const third = await send(`/files/${first.id}/upload`, {})

	expect([first, second, third].map(file => file.modifiedAt)).toEqual([EARLY, LATE, third.currentVersion.createdAt])
	expect((await member.post(`/versions/${first.currentVersionId}/restore`)).modifiedAt).toBe(EARLY)
	expect((await member.patch(`/files/${first.id}`, { name: "b.txt" })).modifiedAt).toBe(EARLY)

	const voucher = await send("/vouchers", { name: "c.pdf", modifiedAt: LATE })

	expect((await member.get(`/files/${voucher.fileId}`)).modifiedAt).toBe(LATE)

	for (const modifiedAt of ["yesterday", "0000-01-01T00:00:00Z"]) {
		expect(await member.outcome("POST", `/files/${first.id}/upload`, multipart({ modifiedAt }, { content: "x" }))).toBe("400 invalid")
	}
})

test("a folder is listed by modification time, across pages", async () => {
	const { member } = await startCompany()

	for (const [name, modifiedAt] of [["late", LATE], ["now"], ["early", EARLY]]) {
		await member.post(`/folders/${member.shared}/files`, multipart({ name, modifiedAt }, { content: name }))
	}

	const listed = await member.list(`/folders/${member.shared}/children?sort=modifiedAt&limit=1`)

	expect(listed.map(file => file.name)).toEqual(["early", "late", "now"])
})
