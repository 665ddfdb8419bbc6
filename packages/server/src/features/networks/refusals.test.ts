import { expect, test } from "vitest"
import { closeTalliesJob, REFUSALS_AUDITED_PER_HOUR } from "@/core/audit/writeRefusals"
import { ELSEWHERE, inHours, only, startGuardedCompany } from "@/testing/networks"
import { startServer } from "@/testing/server"

test("refused attempts are grouped by member and address, with how far each had proved itself", async () => {
	const { admin, member } = await startGuardedCompany()
	const signIn = (ip, changed) => member.from(ip).call("POST", "/auth/sign-in", { ...member.signInBody(), ...changed })

	await signIn("203.0.113.9", { password: "a slip inside the office" })
	await signIn("192.0.2.1", { password: "a stranger's guess" })
	await signIn("192.0.2.2", { installId: "a phone that was never seen" })
	await signIn(ELSEWHERE, {})
	await member.from(ELSEWHERE).call("GET", "/me")
	await admin.post("/ip-rules", { cidr: ELSEWHERE, expiresAt: inHours(24), ...only(member) })

	expect(await admin.list("/ip-refusals?limit=2")).toMatchObject([
		{ user: { displayName: "Hanako" }, ip: ELSEWHERE, count: 2, proof: "device", allowedNow: true },
		{ ip: "192.0.2.2", count: 1, proof: "password", allowedNow: false },
		{ ip: "192.0.2.1", count: 1, proof: "none", allowedNow: false }
	])
	expect((await admin.get("/ip-enforcement")).openRefusals).toBe(1)
})

test("a mark is true of every attempt counted under it, and throttled sign-ins are audited but get no mark", async () => {
	const { admin, member } = await startGuardedCompany()
	const away = member.from(ELSEWHERE)
	const signIn = changed => away.outcome("POST", "/auth/sign-in", { ...member.signInBody(), ...changed })
	const recover = () => away.outcome("POST", "/auth/recover-network", { ...member.signInBody(), code: "GUESS" })

	await away.call("GET", "/me")
	await signIn({ installId: "a phone that was never seen" })

	for (let turn = 0; turn < 11; turn++) {
		const outcome = turn < 10 ? "401 unauthenticated" : "429 rate_limited"

		expect(await Promise.all([signIn({ password: "a stranger's guess" }), recover()])).toEqual([outcome, outcome])
	}

	expect(await admin.list("/ip-refusals")).toMatchObject([
		{ proof: "none", count: 10, device: null },
		{ proof: "password", count: 1, device: null },
		{ proof: "device", count: 1, device: { id: member.deviceId } }
	])
	expect((await admin.list("/audit?action=sign_in_refused")).filter(entry => entry.detail.code === "rate_limited")).toMatchObject([
		{ userId: member.id, ip: ELSEWHERE },
		{ userId: member.id, ip: ELSEWHERE }
	])
})

test("a flood through two servers leaves a bounded log that still counts every refusal", async () => {
	const { admin, member, server } = await startGuardedCompany()
	const second = await startServer(server.services.config)
	const frozenAt = new Date()

	server.clock.frozenAt = second.clock.frozenAt = frozenAt

	await Promise.all(
		Array.from({ length: 100 }, async (_, place) => {
			for (let round = 0; round < 7; round++) {
				expect(await member.from(`192.0.2.${place}`, [server, second][place % 2].url).outcome("GET", "/me")).toBe("403 ip_blocked")
			}
		})
	)

	server.clock.frozenAt = new Date(frozenAt.getTime() + 70_000)
	await closeTalliesJob.run(server.services, {}, { isLast: false })

	const [summary, ...single] = await admin.list("/audit?action=refused&limit=1000")

	expect(single).toHaveLength(REFUSALS_AUDITED_PER_HOUR)
	expect(summary).toMatchObject({ userId: member.id, detail: { code: "ip_blocked", count: 700 - REFUSALS_AUDITED_PER_HOUR } })
	expect(await admin.list("/ip-refusals")).toHaveLength(50)

	server.clock.frozenAt = new Date(inHours(1))
	await member.from(ELSEWHERE).call("GET", "/me")

	expect((await admin.get("/audit?action=refused")).items[0]).toMatchObject({ ip: ELSEWHERE, targetId: "GET /me" })
})
