import { expect, test, vi } from "vitest"
import { Client } from "@/testing/client"
import { startMailbox } from "@/testing/mailbox"
import { ELSEWHERE, inHours, standing, startGuardedCompany } from "@/testing/networks"
import { startServer } from "@/testing/server"

const TRAIN = "192.0.2.44"

const ask = (person, note?) => person.outcome("POST", "/auth/request-network", { note })
const waiting = admin => admin.list("/ip-refusals?waiting=true&limit=1")
const onlyDevice = person => ({ principalType: "device", principalId: person.deviceId })

async function secondDeviceOf(member, admin) {
	const laptop = new Client(member.url, member.email)

	await laptop.signIn()
	await admin.post(`/devices/${laptop.deviceId}/approve`)

	return laptop
}

test("a rule for one device admits it anywhere until its end, also at sign-in, and none of the member's others", async () => {
	const { admin, member, server } = await startGuardedCompany(await startServer())
	const laptop = await secondDeviceOf(member, admin)
	const rule = await admin.post("/ip-rules", { cidr: "any", expiresAt: inHours(48), ...onlyDevice(member) })
	const signIn = person => person.from(TRAIN).outcome("POST", "/auth/sign-in", person.signInBody())

	expect(rule).toMatchObject({ principalType: "device", principalName: "Test phone (Hanako)" })
	expect([await standing(member, ELSEWHERE), await signIn(member)]).toEqual(["ok", "ok"])
	expect([await standing(laptop, ELSEWHERE), await signIn(laptop)]).toEqual([`ip_blocked ${ELSEWHERE}`, "403 ip_blocked"])
	expect((await admin.post("/ip-rules/impact", { change: "delete", id: rule.id })).cutOff).toMatchObject([{ user: { id: member.id } }])

	await admin.patch(`/ip-rules/${rule.id}`, onlyDevice(laptop))

	expect([await standing(member, ELSEWHERE), await standing(laptop, ELSEWHERE)]).toEqual([`ip_blocked ${ELSEWHERE}`, "ok"])

	server.clock.frozenAt = new Date(inHours(49))

	expect(await standing(laptop, ELSEWHERE)).toBe(`ip_blocked ${ELSEWHERE}`)
})

test("a rule cannot name another company's device, and the only device with a lasting rule cannot be revoked", async () => {
	const { admin, office } = await startGuardedCompany()
	const laptop = await secondDeviceOf(admin, admin)

	expect(await admin.outcome("POST", "/ip-rules", { cidr: "any", ...onlyDevice((await startGuardedCompany()).member) })).toBe(
		"404 not_found"
	)
	expect(await admin.outcome("PATCH", `/ip-rules/${office.id}`, onlyDevice(laptop))).toBe("409 would_lock_out")

	await admin.post("/ip-rules", { cidr: "any", expiresAt: inHours(1), ...onlyDevice(laptop) })
	await admin.patch(`/ip-rules/${office.id}`, onlyDevice(admin))

	expect(await laptop.outcome("POST", `/devices/${admin.deviceId}/revoke`)).toBe("409 would_lock_out")
})

test("asking opens nothing, and reaches the administrators as a count, a row and a mail", async () => {
	const mailbox = await startMailbox()
	const { admin, member, server } = await startGuardedCompany(await startServer({ smtpUrl: mailbox.url }))

	expect(await ask(member.from(TRAIN), "On the train")).toBe("ok")
	expect(await ask(member.from(ELSEWHERE), " At the hotel ")).toBe("ok")
	expect((await member.from(ELSEWHERE).call("GET", "/me")).body).toMatchObject({ request: { ip: ELSEWHERE, declined: false } })
	expect([(await admin.get("/me")).networkRequests, (await member.get("/me")).networkRequests]).toEqual([1, 0])
	expect(await waiting(admin)).toMatchObject([
		{ user: { id: member.id }, device: { id: member.deviceId }, ip: ELSEWHERE, note: "At the hotel", requestedAt: expect.any(String) }
	])

	await server.startWorkers()
	await vi.waitFor(
		() => expect(mailbox.mailsTo(admin.email).filter(mail => mail.source.includes("At the hotel"))).toHaveLength(1),
		20_000
	)
	await admin.post(`/devices/${member.deviceId}/revoke`)

	expect(await waiting(admin)).toEqual([])
})

test("only an active member on an approved device can ask, five times an hour", async () => {
	const { admin, member } = await startGuardedCompany()
	const pending = await admin.addMember("Pending", { approved: false })
	const disabled = await admin.addMember("Disabled")
	const outcomes = []

	await admin.patch(`/members/${disabled.id}`, { status: "disabled" })

	for (const person of [new Client(admin.url), pending, disabled]) {
		outcomes.push(await ask(person.from(ELSEWHERE)))
	}

	expect(outcomes).toEqual(["401 unauthenticated", "403 device_not_approved", "403 user_disabled"])
	expect([await ask(member), await ask(member.from(ELSEWHERE), "x".repeat(501))]).toEqual(["ok", "400 invalid"])
	expect(await waiting(admin)).toEqual([])

	for (let turn = 0; turn < 6; turn++) {
		expect(await ask(member.from(`192.0.2.${turn}`))).toBe(turn < 5 ? "ok" : "429 rate_limited")
	}
})

test.each([
	[
		"address",
		"hour",
		{ cidr: `${ELSEWHERE}/32`, principalType: "user", expiresAt: "2040-01-06T04:00:00.000Z" },
		["ok", "ip_blocked", "ok"]
	],
	["device", "today", { cidr: "any", principalType: "device", expiresAt: "2040-01-06T14:59:59.000Z" }, ["ok", "ok", "ip_blocked"]],
	["device", "week", { expiresAt: "2040-01-13T03:00:00.000Z" }, ["ok", "ok", "ip_blocked"]]
])("allowing the %s for the %s makes one rule, however many answer at once", async (scope, span, rule, admitted) => {
	const server = await startServer()

	server.clock.frozenAt = new Date("2040-01-06T03:00:00Z")

	const { admin, member } = await startGuardedCompany(server)
	const laptop = await secondDeviceOf(member, admin)

	await ask(member.from(ELSEWHERE))

	const [{ id }] = await waiting(admin)
	const outcomes = await Promise.all([1, 2].map(() => admin.outcome("POST", `/ip-refusals/${id}/allow`, { scope, span })))
	const standings = [await standing(member, ELSEWHERE), await standing(member, TRAIN), await standing(laptop, ELSEWHERE)]

	expect(outcomes.sort()).toEqual(["409 wrong_state", "ok"])
	expect((await admin.list("/ip-rules")).slice(1)).toMatchObject([{ ...rule, label: "Allowed on request" }])
	expect(standings.map(text => text.split(" ")[0])).toEqual(admitted)
	expect((await admin.get("/me")).networkRequests).toBe(0)
})

test("a declined member is told, and may ask again; any rule that lets them in answers that", async () => {
	const { admin, member } = await startGuardedCompany()
	const away = member.from(ELSEWHERE)

	await ask(away)
	await admin.post(`/ip-refusals/${(await waiting(admin))[0].id}/decline`)

	expect((await away.call("GET", "/me")).body).toMatchObject({ code: "ip_blocked", request: { declined: true } })
	expect(await admin.list("/audit?action=network_decline")).toHaveLength(1)

	await ask(away)

	expect(await waiting(admin)).toHaveLength(1)

	await admin.post("/ip-rules", { cidr: "198.51.100.0/24" })

	expect(await waiting(admin)).toEqual([])
})
