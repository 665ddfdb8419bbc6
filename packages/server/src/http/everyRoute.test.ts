import { randomUUID } from "node:crypto"
import { beforeAll, expect, test } from "vitest"
import { multipart, OFFICE } from "@/testing/client"
import { seedFixtures } from "@/testing/seedFixtures"
import { startCompany } from "@/testing/server"

// A route that is not listed here has to refuse every caller below.
const OPEN = [
	"GET /",
	"GET /app/*",
	"HEAD /app/*",
	"GET /health",
	"HEAD /health",
	"GET /ready",
	"GET /openapi.json",
	"OPTIONS /uploads",
	"POST /auth/sign-in",
	"POST /auth/sign-out",
	"POST /auth/setup",
	"POST /auth/links/inspect",
	"POST /auth/invitations/accept",
	"POST /auth/password-reset",
	"POST /auth/request-network",
	"POST /auth/recover-network"
]

const ADMINISTRATORS_ONLY = /^\/(alerts|members|devices|ip-rules|ip-enforcement|ip-refusals|recovery-codes|audit|organisation)/

let guarded

beforeAll(async () => {
	const { server } = await startCompany()

	guarded = server.routes.filter(({ method, url }) => !OPEN.includes(`${method} ${url}`))
})

async function outcomes(client, routes = guarded) {
	const found = {}

	for (const { method, url } of routes) {
		found[`${method} ${url}`] = await client.outcome(method, url.replace(":kind", "file").replace(/:\w+/g, randomUUID()))
	}

	return found
}

const all = (outcome, routes = guarded) => Object.fromEntries(routes.map(({ method, url }) => [`${method} ${url}`, outcome]))

async function refusalsOf(admin, member) {
	return (await admin.list(`/audit?action=refused&userId=${member.id}`)).map(entry => entry.detail.code)
}

test("every route refuses a caller with no token, or one that was never issued", async () => {
	const { member } = await startCompany()

	expect(guarded.length).toBeGreaterThan(40)

	for (const token of ["", "0".repeat(64)]) {
		expect(await outcomes(Object.assign(member, { token }))).toEqual(all("401 unauthenticated"))
	}
})

test("every route refuses a disabled member, an unapproved device and a blocked address, in that order, and audits each", async () => {
	const { admin } = await startCompany()
	const disabled = await admin.addMember("Disabled", { role: "admin", approved: false })
	const pending = await admin.addMember("Pending", { role: "admin", approved: false })
	const outside = await admin.addMember("Outside", { role: "admin" })

	await admin.patch(`/members/${disabled.id}`, { status: "disabled" })
	await admin.post("/ip-rules", { cidr: OFFICE, label: "Office" })
	await admin.put("/ip-enforcement", { enforced: true })

	for (const [person, code] of [
		[disabled, "user_disabled"],
		[pending, "device_not_approved"],
		[outside, "ip_blocked"]
	]) {
		expect(await outcomes(person.from("198.51.100.9"))).toEqual(all(`403 ${code}`))
		expect(await refusalsOf(admin, person)).toEqual(guarded.map(() => code))
	}
})

test("the administrators' routes refuse a member", async () => {
	const { member } = await startCompany()
	const routes = guarded.filter(({ url }) => ADMINISTRATORS_ONLY.test(url))

	expect(await outcomes(member, routes)).toEqual(all("403 forbidden", routes))
})

test("every route that takes an id answers 404 for another organisation's, even to an administrator", async () => {
	const theirs = await seedFixtures(await startCompany())
	const { admin } = await startCompany()
	const routes = guarded.filter(({ url }) => url.includes(":"))
	const found = {}

	for (const { method, url } of routes) {
		const path = url.replace(":kind", "file").replace(/([\w-]+)\/:\w+/g, (_, collection) => `${collection}/${theirs.idIn(collection)}`)
		const isUpload = method === "POST" && /\/(files|upload)$/.test(url)
		const body = method === "GET" || method === "HEAD" ? undefined : isUpload ? multipart({}, { content: "text" }) : theirs.anyBody

		found[`${method} ${url}`] = await admin.outcome(method, path, body)
	}

	expect(found).toEqual(all("404 not_found", routes))
})

test("another organisation's ids in a body are refused too, and no list shows its things", async () => {
	const company = await startCompany()
	const theirs = await seedFixtures(company)
	const { admin } = await startCompany()
	const file = await admin.upload(admin.shared, "ours.txt")
	const colleague = theirs.idIn("members")

	for (const [method, path, body] of [
		["POST", "/folders", { parentId: theirs.idIn("folders"), name: "Ours" }],
		["PATCH", `/files/${file.id}`, { folderId: theirs.idIn("folders") }],
		["PUT", `/folders/${admin.shared}/grants`, { principalType: "user", principalId: colleague, level: "view" }],
		["PUT", `/folders/${admin.shared}/grants`, { principalType: "group", principalId: theirs.idIn("groups"), level: "view" }],
		["POST", "/groups", { name: "Mixed", memberIds: [colleague] }],
		["POST", "/shares", { fileId: file.id, userId: colleague }],
		["POST", "/shares", { fileId: theirs.idIn("files"), userId: admin.id }]
	]) {
		expect(await admin.outcome(method, path, body), `${method} ${path}`).toBe("404 not_found")
	}

	for (const { url } of guarded.filter(route => route.method === "GET" && !route.url.includes(":"))) {
		const text = (await admin.call("GET", url === "/search" ? "/search?q=txt" : url)).bytes.toString()

		expect(
			theirs.ids.filter(id => text.includes(id)),
			url
		).toEqual([])
	}
})

test("the published API describes every guarded route", async () => {
	const { admin } = await startCompany()
	const { paths } = await admin.get("/openapi.json")

	expect(guarded.filter(({ method, url }) => !paths[url.replace(/:(\w+)/g, "{$1}")]?.[method.toLowerCase()])).toEqual([])
})
