import { QueryObserver } from "@tanstack/react-query"
import { launchAs, launchWithoutScreens, setConnected, until } from "@/testing/lifecycle"

const read = (app, queryKey, queryFn) => app.queryClient.fetchQuery({ queryKey, queryFn, staleTime: 0 })
const readList = (app, path, queryFn) =>
	app.queryClient.fetchInfiniteQuery({ queryKey: [path], queryFn, initialPageParam: null, staleTime: 0 })

/** A member who has searched, opened, previewed and downloaded a file in each of two folders. */
async function afterReading() {
	const admin = await outside.startCompany()
	const member = await admin.addMember()
	const folder = await admin.createFolder("人事", admin.shared)
	const files = [await admin.upload(folder, "給与.txt", "secret"), await admin.upload(admin.shared, "案内.txt", "open")]
	const app = launchAs(member)
	const listShared = () =>
		readList(app, `/folders/${admin.shared}/children`, () => app.api.listChildren({ params: { id: admin.shared } }))
	const open = ({ id }) => read(app, [`/files/${id}`], () => app.api.getFile({ params: { id } }))

	await listShared()
	await readList(app, `/folders/${folder.id}/children`, () => app.api.listChildren({ params: { id: folder.id } }))
	await readList(app, "/search", () => app.api.search({ query: { q: "txt" } }))

	for (const file of files) {
		const { name, currentVersion } = await open(file)

		await app.queryClient.fetchQuery({
			queryKey: ["previewText", currentVersion.id],
			queryFn: () => name,
			meta: { inMemoryOnly: true }
		})
		app.startDownload({ ...currentVersion, versionId: currentVersion.id, name })
	}

	await until(() => expect(phone.documents().filter(path => path.includes("/complete/"))).toHaveLength(2))

	return { admin, member, folder, files, app, listShared, open }
}

test.each([
	["the folder is missing from a refreshed list", ({ listShared }) => listShared()],
	["a file in it is refused", ({ open, files }) => open(files[0]).catch(() => {})],
	["the app is started again", async ({ app }) => read(Object.assign(app, launchWithoutScreens()), ["/me"], () => app.api.getMe())]
])("all of a folder that the member has lost goes, and nothing else, once %s", async (_name, learn) => {
	const given = await afterReading()
	const { admin, member, folder, files, app } = given

	await admin.grant(folder, member, "none")
	await learn(given)

	await until(() => expect(app.allTransfers().map(({ name }) => name)).toEqual(["案内.txt"]))
	await until(() => expect(phone.documents().filter(path => !path.includes(files[1].currentVersionId))).toEqual([]))
	expect(phone.documents()).toHaveLength(3)
	expect(phone.storedText()).not.toMatch(/給与|人事/)
	expect(JSON.stringify(app.queryClient.getQueriesData({}))).not.toMatch(/給与|人事/)

	setConnected(false)

	const { data } = new QueryObserver(launchWithoutScreens().queryClient, { queryKey: ["/search"] }).getCurrentResult()

	expect(data.pages[0].items).toMatchObject([{ name: "案内.txt" }])
})
