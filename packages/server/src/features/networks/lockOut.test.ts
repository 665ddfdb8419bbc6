import fc from "fast-check"
import { expect, test } from "vitest"
import { OFFICE } from "@/testing/client"
import { ELSEWHERE, inHours, only, standing, startGuardedCompany } from "@/testing/networks"
import { startCompany } from "@/testing/server"

async function reasonOf(admin, method, path, body?) {
	const answer = await admin.call(method, path, body)

	return answer.status < 300 ? "ok" : `${answer.body.code} ${answer.body.reason}`
}

test("enforcement needs a lasting rule for the administrator's own address, and then keeps its last rule", async () => {
	const { admin } = await startCompany()
	const enforce = () => reasonOf(admin, "PUT", "/ip-enforcement", { enforced: true })

	expect(await enforce()).toBe("would_lock_out own_address")

	const rule = await admin.post("/ip-rules", { cidr: OFFICE, expiresAt: inHours(1) })

	expect(await enforce()).toBe("would_lock_out no_lasting_rule")

	await admin.patch(`/ip-rules/${rule.id}`, { expiresAt: null })

	expect(await enforce()).toBe("ok")
	expect(await reasonOf(admin, "DELETE", `/ip-rules/${rule.id}`)).toBe("would_lock_out last_rule")
})

test("no kind of change leaves the acting administrator outside, even when another could still get in", async () => {
	const { admin, member, office } = await startGuardedCompany()
	const second = await admin.addMember("Second", { role: "admin" })
	const path = `/ip-rules/${office.id}`

	await admin.post("/ip-rules", { cidr: "any", ...only(second) })

	for (const change of [{ cidr: "192.168.0.0/24" }, { enabled: false }, only(member), { expiresAt: inHours(-1) }]) {
		expect(await reasonOf(admin, "PATCH", path, change)).toBe("would_lock_out own_address")
	}

	expect(await reasonOf(admin, "PATCH", path, { expiresAt: inHours(1) })).toBe("would_lock_out no_lasting_rule")
	expect(await reasonOf(admin, "DELETE", path)).toBe("would_lock_out own_address")
	expect(await admin.get(path)).toEqual({ ...office, lastAdmittedAt: expect.any(String) })
	expect(await admin.list("/audit?action=ip_rule_change")).toEqual([])

	const group = await admin.post("/groups", { name: "Head office", memberIds: [admin.id] })

	await admin.patch(path, { principalType: "group", principalId: group.id })

	expect(await reasonOf(admin, "PATCH", `/groups/${group.id}`, { memberIds: [] })).toBe("would_lock_out own_address")
})

test("after the office moves, no change takes the new address's rule, although the old address was used lately", async () => {
	const { admin, member } = await startGuardedCompany()
	const moved = admin.from(ELSEWHERE)
	const [code] = (await admin.post("/recovery-codes")).codes

	await moved.post("/auth/recover-network", { ...admin.signInBody(), code })

	const path = `/ip-rules/${(await moved.post("/ip-rules", { cidr: ELSEWHERE })).id}`

	for (const change of [{ cidr: "198.51.100.90" }, { enabled: false }, only(member), { expiresAt: inHours(2) }]) {
		expect(await reasonOf(moved, "PATCH", path, change)).toBe("would_lock_out no_lasting_rule")
	}

	expect(await reasonOf(moved, "DELETE", path)).toBe("would_lock_out no_lasting_rule")
	expect(await reasonOf(moved, "PATCH", path, { cidr: "198.51.100.0/24" })).toBe("ok")
})

test("the only administrator with a lasting rule cannot be demoted, disabled or lose their device", async () => {
	const { admin, office } = await startGuardedCompany()
	const visitor = await admin.addMember("Visitor", { role: "admin" })

	await admin.post("/ip-rules", { cidr: "any", expiresAt: inHours(1), ...only(visitor) })
	await admin.patch(`/ip-rules/${office.id}`, only(admin))

	for (const [method, path, body] of [
		["PATCH", `/members/${admin.id}`, { role: "member" }],
		["PATCH", `/members/${admin.id}`, { status: "disabled" }],
		["POST", `/devices/${admin.deviceId}/revoke`]
	]) {
		expect(await reasonOf(visitor, method, path, body)).toBe("would_lock_out no_lasting_rule")
	}
})

test("after a month away an administrator can still revoke a device, but not delete the way back", async () => {
	const { admin, member, office, server } = await startGuardedCompany()
	const away = admin.from(ELSEWHERE)

	await admin.post("/ip-rules", { cidr: ELSEWHERE, expiresAt: inHours(60 * 24) })

	try {
		for (const days of [20, 40]) {
			server.clock.frozenAt = new Date(inHours(days * 24))
			await away.get("/me")
		}

		expect(await reasonOf(away, "POST", `/devices/${member.deviceId}/revoke`)).toBe("ok")
		expect(await reasonOf(away, "DELETE", `/ip-rules/${office.id}`)).toBe("would_lock_out no_lasting_rule")
	} finally {
		server.clock.frozenAt = null
	}
})

test("of two administrators who each delete one of two rules at once, one is refused", async () => {
	const { admin, office } = await startGuardedCompany()
	const second = await admin.addMember("Second", { role: "admin" })
	let remaining = office

	for (let round = 0; round < 5; round++) {
		const twin = await admin.post("/ip-rules", { cidr: OFFICE })
		const outcomes = await Promise.all([
			admin.outcome("DELETE", `/ip-rules/${remaining.id}`),
			second.outcome("DELETE", `/ip-rules/${twin.id}`)
		])

		expect(outcomes.sort()).toEqual(["409 would_lock_out", "ok"])

		remaining = (await admin.list("/ip-rules"))[0]
	}
})

const PLACES = [OFFICE, ELSEWHERE, "2001:db8::7"]
const KINDS = ["add", "add", "edit", "edit", "delete", "delete", "enforce", "group", "role", "revoke", "disable"]

const step = fc.record({
	kind: fc.constantFrom(...KINDS),
	actor: fc.nat(1),
	place: fc.nat(2),
	target: fc.nat(11),
	cidr: fc.constantFrom(...PLACES, "any"),
	scope: fc.nat(3),
	flag: fc.nat(3).map(value => value > 0),
	expires: fc.boolean()
})

test("no sequence of allowed changes, made two at a time, locks an organisation out", async () => {
	const outcomes: string[] = []

	await fc.assert(
		fc.asyncProperty(fc.array(fc.tuple(step, step), { minLength: 12, maxLength: 12 }), async rounds => {
			const { admin, member, server } = await startGuardedCompany()
			const admins = [admin, member]
			const group = await admin.post("/groups", { name: "Some", memberIds: [admin.id] })
			const scopes = [
				{ principalType: null, principalId: null },
				...admins.map(only),
				{ principalType: "group", principalId: group.id }
			]
			const ruleIds = (await admin.list("/ip-rules")).map(rule => rule.id)

			await admin.patch(`/members/${member.id}`, { role: "admin" })

			async function take({ kind, actor, place, target, cidr, scope, flag, expires }) {
				const terms = { cidr, enabled: flag, expiresAt: expires ? inHours(1) : null, ...scopes[scope] }
				const rule = `/ip-rules/${ruleIds[target % ruleIds.length]}`
				const { id, deviceId } = admins[target % 2]

				const [method, path, body] = {
					add: ["POST", "/ip-rules", terms],
					edit: ["PATCH", rule, terms],
					delete: ["DELETE", rule],
					enforce: ["PUT", "/ip-enforcement", { enforced: flag }],
					group: ["PATCH", `/groups/${group.id}`, { memberIds: flag ? [id] : [] }],
					role: ["PATCH", `/members/${id}`, { role: flag ? "admin" : "member" }],
					revoke: ["POST", `/devices/${deviceId}/revoke`],
					disable: ["PATCH", `/members/${id}`, { status: "disabled" }]
				}[kind]

				for (const ip of [PLACES[place], ...PLACES]) {
					const answer = await admins[actor].from(ip).call(method, path, body)

					if (answer.body?.code !== "ip_blocked") {
						ruleIds.push(...(answer.status === 201 ? [answer.body.id] : []))

						return outcomes.push(answer.status < 300 ? "ok" : answer.body.code)
					}
				}
			}

			async function someoneGetsIn() {
				for (const [person, ip] of admins.flatMap(each => PLACES.map(place => [each, place]))) {
					if ((await person.from(ip).outcome("GET", "/ip-rules")) === "ok") {
						return true
					}
				}

				return false
			}

			for (const pair of rounds) {
				await Promise.all(pair.map(take))

				// By then every expiring rule has ended.
				server.clock.frozenAt = new Date(inHours(2))

				expect(await someoneGetsIn().finally(() => (server.clock.frozenAt = null))).toBe(true)
			}
		}),
		{ seed: 7, numRuns: 8, endOnFailure: true }
	)

	expect(outcomes).toContain("would_lock_out")
	expect(outcomes).not.toContain("internal")
	expect(outcomes.filter(outcome => outcome === "ok").length).toBeGreaterThan(30)
})

test("one organisation's rule admits nobody to another", async () => {
	const { admin } = await startGuardedCompany()

	await (await startGuardedCompany()).admin.post("/ip-rules", { cidr: ELSEWHERE })

	expect(await standing(admin, ELSEWHERE)).toBe(`ip_blocked ${ELSEWHERE}`)
})
