import { routes } from "@bcs/shared/api/routes"
import { writeMetadata } from "@bcs/shared/api/tus"
import { NO_OFFLINE_COPY, withoutMarkedRows } from "@bcs/shared/rules/markedFolders"
import { beforeAll, describe, expect, test } from "vitest"
import { batchForm } from "@/testing/batches"
import { multipart } from "@/testing/client"
import { LOCKED, mark, startCompanyWithPayroll } from "@/testing/markedFolders"
import { ELSEWHERE } from "@/testing/networks"
import { seedFixtures } from "@/testing/seedFixtures"
import { beginUpload, TUS } from "@/testing/tus"
import { fileVoucher } from "@/testing/vouchers"

// Every name, text and amount in the marked folder has one of these in it. No request below has.
const SECRET = /SECRET|7654321/

// Changing these would only upset the walk. They are still read.
const ABOUT_PEOPLE = /^\/(me|members|devices|groups|ip-[a-z]+|recovery-codes|organisation|support)(\/|$)/

// A route that names one of these in its path has to refuse.
const NAMES_AN_ITEM = /^\/(folders|files|versions|vouchers|archives|trash\/folder|trash\/file)\/:/

const WALKED = Object.entries(routes)
	.filter(([, { scope }]) => scope === "member" || scope === "admin")
	.filter(([, { method, path }]) => method === "GET" || !ABOUT_PEOPLE.test(path))
	.sort(([, first], [, second]) => Number(first.method === "DELETE") - Number(second.method === "DELETE"))

async function fillPayroll() {
	const company = await startCompanyWithPayroll()
	const { server, admin, member, payroll } = company
	const usual = await seedFixtures(company)
	const since = new Date(Date.now() - 1).toISOString()
	const folder = await admin.createFolder("SECRET 2027", payroll)
	const file = await admin.upload(folder, "SECRET.txt")
	const trashed = await admin.createFolder("SECRET old", payroll)
	const trashedFile = await admin.upload(trashed, "SECRET old.txt")
	const restored = await admin.upload(trashed, "SECRET restored.txt")
	const voucher = await fileVoucher(
		admin,
		{ counterparty: "SECRET Ltd", amountYen: 7654321 },
		{ folderId: folder.id, name: "SECRET.jpg" }
	)

	await admin.put("/ip-enforcement", { enforced: false })
	await admin.grant(folder, member, "manage")
	await admin.grant(await admin.createFolder("SECRET granted", await admin.createFolder("Hidden", payroll)), member, "edit")
	await admin.delete(trashed)
	await admin.post("/trash/restore", { items: [{ kind: "file", id: restored.id }] })
	await admin.post("/shares", { fileId: file.id, userId: member.id, note: "SECRET" })
	await member.post("/shares", { fileId: file.id, userId: admin.id, note: "SECRET" })
	await admin.post(`/cards/${usual.idIn("cards")}/links`, { fileId: file.id, note: "SECRET" })
	await server.services.db
		.insertInto("alertFiles")
		.values({
			alertId: usual.idIn("alerts"),
			fileId: file.id,
			folderId: folder.id,
			overwritten: true,
			renamed: false,
			moved: false,
			deleted: false
		})
		.execute()

	const ids = {
		folders: folder.id,
		files: file.id,
		versions: file.currentVersion.id,
		vouchers: voucher.id,
		folder: trashed.id,
		file: trashedFile.id
	}

	return { ...company, usual, since, ids }
}

let company

beforeAll(async () => {
	company = await fillPayroll()
})

/** What each route is sent by this person, who prepared it at the office. */
async function requestsOf(person) {
	const { usual, since, ids } = company
	const items = [{ kind: "file", id: ids.files }]
	const { planId } = await person.post(`/folders/${ids.folders}/rewind/preview`, { at: since })

	const own = {
		...ids,
		rewinds: planId,
		archives: (await person.post("/archives", { items })).id,
		uploads: (await beginUpload(person, 1, { fileId: ids.files })).replace("/uploads/", "")
	}

	// These name the item in their body or headers, and have to refuse too.
	const naming = {
		createFolder: { body: { parentId: ids.folders, name: "New" } },
		downloadArchive: { body: { items } },
		saveArchive: { body: { items } },
		linkFile: { body: { fileId: ids.files } },
		shareFile: { body: { fileId: ids.files, userId: person.id } },
		restoreItems: { body: { items: [{ kind: "file", id: ids.file }] } },
		checkVouchers: { body: { ids: [ids.vouchers], checked: true } },
		uploadVoucher: { body: multipart({ folderId: ids.folders }, { content: "scan", type: "image/jpeg" }) },
		createUpload: { headers: { ...TUS, "upload-length": "1", "upload-metadata": writeMetadata({ fileId: ids.files }) } },
		appendToUpload: { headers: { ...TUS, "upload-offset": "0", "content-type": "application/offset+octet-stream" } }
	}

	function bodyOf(name, route) {
		if (route.multipart) {
			return name === "uploadBatch" ? batchForm([{ path: "new" }]) : multipart({}, { content: "text" })
		}

		return route.body && { ...usual.anyBody, planId, at: since }
	}

	return WALKED.map(([name, route]) => ({
		name,
		method: route.method,
		path: route.path.replace(/([\w-]+)\/:\w+/g, (_, collection) => `${collection}/${own[collection] ?? usual.idIn(collection)}`),
		query: name === "search" ? "?q=secret" : "",
		body: bodyOf(name, route),
		headers: route.tus ? TUS : {},
		mustRefuse: NAMES_AN_ITEM.test(route.path) || name in naming,
		...naming[name]
	}))
}

/** The same routes about the folders above the marked one, which must leave it out. */
function requestsAbove(person, requests) {
	const { ids, hr } = company

	return [person.root, hr.id].flatMap(id => [
		...requests
			.filter(({ name, method, path }) => path.includes(ids.folders) && (method === "GET" || name === "previewRewind"))
			.map(request => ({ ...request, path: request.path.replace(ids.folders, id), mustRefuse: false })),
		{ name: "downloadArchive", method: "POST", path: "/archive", query: "", body: { items: [{ kind: "folder", id }] } }
	])
}

async function changesToMarked() {
	const { rows } = await company.server.services.pool.query(
		"select count(*) from changes join items on items.id = item_id join folders on folders.id = rights_folder_id where mark_id is not null"
	)

	return rows[0].count
}

describe.each(["admin", "member"])("the %s", role => {
	test("is told to keep no copy of whatever a route shows of a marked folder at the office", async () => {
		const person = company[role]
		const requests = await requestsOf(person)
		const showing = []

		for (const { name, method, path, query, body, mustRefuse } of [...requests, ...requestsAbove(person, requests)]) {
			if (method === "GET" || name === "previewRewind") {
				const answer = await person.call(method, path + query, body)
				const isSent = !answer.body && answer.status === 200
				const kept = answer.headers.has(NO_OFFLINE_COPY) || isSent ? "" : JSON.stringify(withoutMarkedRows(answer.body))

				expect(kept, name).not.toMatch(SECRET)
				expect(mustRefuse && kept, name).toBeFalsy()
				showing.push(...(SECRET.test(answer.bytes.toString()) ? [name] : []))
			}
		}

		// So the walk below has something to miss.
		expect(showing).toEqual(
			expect.arrayContaining(["listChildren", "search", "listTrash", "listShares", "listCardLinks", "listVouchers", "totalVouchers"])
		)
		expect(showing).toEqual(expect.arrayContaining(["exportVouchers", "downloadVersion", "previewText", "previewRewind"]))
		expect((await person.call("GET", `/folders/${person.shared}/children`)).headers.has(NO_OFFLINE_COPY)).toBe(false)
	})

	test("gets nothing of it from any route elsewhere, changes nothing in it, and has each refusal audited", async () => {
		const person = company[role]
		const requests = await requestsOf(person)
		const before = await changesToMarked()
		let refused = 0

		for (const { name, method, path, query, body, headers, mustRefuse } of [...requestsAbove(person, requests), ...requests]) {
			const answer = await person.from(ELSEWHERE).call(method, path + query, body, headers)
			const outcome = `${answer.status} ${answer.body?.code}`

			expect.soft(answer.bytes.toString(), name).not.toMatch(SECRET)
			expect.soft(answer.status, name).toBeLessThan(500)
			expect.soft(mustRefuse ? outcome : LOCKED, name).toBe(LOCKED)
			refused += Number(outcome === LOCKED)

			if (name === "deleteCard" && answer.status < 300) {
				await person.post("/trash/restore", { items: [{ kind: "card", id: company.usual.idIn("cards") }] })
			}
		}

		const entries = await company.admin.list(`/audit?action=refused&userId=${person.id}`)

		expect(refused).toBeGreaterThan(35)
		expect(entries.filter(entry => entry.detail.code === "company_network_required")).toHaveLength(refused)
		expect(await changesToMarked()).toBe(before)
	})
})

test("once the mark is lifted, everything opens from anywhere again", async () => {
	const { admin, away, payroll, ids } = company

	await mark(admin, payroll, false)

	expect((await away.download(ids.versions)).toString()).toBe("SECRET.txt")
	expect(await away.get("/vouchers/totals")).toMatchObject({ totalYen: 7654321, leavesOutMarked: false })
	expect(await away.namesIn(away.root)).toContain("SECRET restored.txt")
})
