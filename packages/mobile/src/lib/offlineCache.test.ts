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
	const path = `/folders/${folderId}/children`
	const list = new QueryObserver(queryClient, { queryKey: [path], queryFn: async () => (await api.get(path)).data })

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
	await app.api.get("/me").catch(() => {})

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
