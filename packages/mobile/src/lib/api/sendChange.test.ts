import { launchAs, line } from "@/testing/lifecycle"

let admin

beforeAll(async () => {
	admin = await outside.startCompany()
})

test("a save and a deletion whose answers are cut count as done, and are made once", async () => {
	const { api } = launchAs(admin)
	const { id } = await admin.upload(admin.shared, "old.txt")

	line.fail({ on: /^PATCH/, cutAfter: 5 })
	expect(await api.updateFile({ params: { id }, body: { name: "new.txt", expected: { name: "old.txt" } } })).toMatchObject({
		name: "new.txt"
	})

	line.fail({ on: /^DELETE/, dropReply: true })
	await api.deleteFile({ params: { id } })

	expect(line.calls(/^(PATCH|DELETE)/).map(({ status }) => status)).toEqual([200, 200, 204, 404])
	expect(await admin.list("/audit?action=rename")).toHaveLength(1)
})

test("something new whose answer is cut is not sent again, and not called a failure", async () => {
	const { api } = launchAs(admin)

	line.fail({ on: /^POST/, dropReply: true })

	const error = await api.createFolder({ body: { parentId: admin.shared, name: "Once" } }).catch(thrown => thrown)

	expect(jest.requireActual("./errorText").errorText(error)).toMatch(/may have been done/)
	expect(line.calls(/^POST \/folders/)).toMatchObject([{ status: 201 }])
})
