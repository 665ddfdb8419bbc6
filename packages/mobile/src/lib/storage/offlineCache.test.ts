import { QueryObserver } from "@tanstack/react-query"
import { launchAs, launchWithoutScreens, setConnected } from "@/testing/lifecycle"

const DAY = 24 * 3600_000

let admin

beforeAll(async () => {
	admin = await outside.startCompany()
	await admin.upload(admin.shared, "契約書.pdf")
})

afterEach(() => jest.restoreAllMocks())

async function namesShown({ queryClient, api }, folderId = admin.shared) {
	const list = new QueryObserver(queryClient, { queryKey: [folderId], queryFn: () => api.listChildren({ params: { id: folderId } }) })

	return (await list.refetch()).data?.items.map(({ name }) => name)
}

function restartOffline() {
	setConnected(false)

	return launchWithoutScreens()
}

test("a list is there after a cold start offline, from encrypted storage, for seven days", async () => {
	const now = Date.now()

	await namesShown(launchAs(admin))

	jest.spyOn(Date, "now").mockReturnValue(now + 6.9 * DAY)
	expect(await namesShown(restartOffline())).toEqual(["契約書.pdf"])
	expect(phone.stores.get("cache").encryptionKey).toHaveLength(32)

	jest.spyOn(Date, "now").mockReturnValue(now + 7.1 * DAY)
	expect(await namesShown(restartOffline())).toBeUndefined()
	expect(phone.storedText()).not.toContain("契約書")
})

test.each([
	["signing out", app => app.endSession()],
	["revocation", (_app, member) => admin.post(`/devices/${member.deviceId}/revoke`)],
	["disabling", (_app, member) => admin.patch(`/members/${member.id}`, { status: "disabled" })]
])("nothing is left after %s", async (_name, end) => {
	const member = await admin.addMember()
	const app = launchAs(member)

	expect(await namesShown(app)).toEqual(["契約書.pdf"])

	await end(app, member)
	await app.api.getMe().catch(() => {})

	expect(phone.storedText()).not.toContain("契約書")
	expect(await namesShown(restartOffline())).toBeUndefined()
})

test("a folder's list goes once the member is known to have lost it", async () => {
	const member = await admin.addMember()
	const folder = await admin.createFolder("人事")
	const app = launchAs(member)

	await admin.upload(folder, "給与.xlsx")
	await admin.grant(folder, member, "view")
	expect(await namesShown(app, folder.id)).toEqual(["給与.xlsx"])

	await admin.grant(folder, member, "none")

	expect(await namesShown(app, folder.id)).toBeUndefined()
	expect(phone.storedText()).not.toContain("給与")
})

test("a full cache drops its oldest replies", async () => {
	const { queryClient } = launchAs(admin)

	for (const name of ["oldest", "older", "newest"]) {
		queryClient.setQueryData([name], name.padEnd(8_000_000))
	}

	expect([...phone.stores.get("cache").values.keys()].map(decodeURIComponent)).toEqual(['["older"]', '["newest"]'])
})

function listOf(...pages) {
	return {
		pages: pages.map(name => ({ items: [name] })),
		pageParams: pages.map((_name, index) => (index === 0 ? null : `after ${index}`))
	}
}

function listAfterRestart() {
	return new QueryObserver(restartOffline().queryClient, { queryKey: ["list"] }).getCurrentResult().data
}

test("a list keeps its first ten pages, and writes each of them once", () => {
	const { queryClient } = launchAs(admin)
	const writes = jest.spyOn(phone.stores.get("cache").values, "set")
	const names = [..."abcdefghijkl"]

	names.forEach((_name, index) => queryClient.setQueryData(["list"], listOf(...names.slice(0, index + 1))))

	expect(writes).toHaveBeenCalledTimes(10)
	expect(listAfterRestart()).toEqual(listOf(...names.slice(0, 10)))
})

test("a list that changes and shrinks leaves nothing of its old pages", () => {
	const { queryClient } = launchAs(admin)

	queryClient.setQueryData(["list"], listOf("見積", "給与", "賞与"))
	queryClient.setQueryData(["list"], listOf("見積", "請求"))

	expect(phone.storedText()).not.toMatch(/給与|賞与/)
	expect(listAfterRestart()).toEqual(listOf("見積", "請求"))
})

test("a list that had to make room is kept whole again with its next page", () => {
	const { queryClient } = launchAs(admin)

	queryClient.setQueryData(["list"], listOf("見積"), { updatedAt: Date.now() - 1000 })

	for (const name of ["oldest", "older", "newest"]) {
		queryClient.setQueryData([name], name.padEnd(8_000_000))
	}

	expect(phone.storedText().includes("見積")).toBe(false)

	queryClient.setQueryData(["list"], listOf("見積", "請求"))

	expect(listAfterRestart()).toEqual(listOf("見積", "請求"))
})
