import { expect, test } from "vitest"
import { startMailbox } from "@/testing/mailbox"
import { ELSEWHERE, inHours, standing, startGuardedCompany } from "@/testing/networks"
import { startServer } from "@/testing/server"
import { recoverNetwork } from "./enforcement"

function recover(person, code, changed = {}) {
	const { email, password, installId } = person

	return person.from(ELSEWHERE).outcome("POST", "/auth/recover-network", { email, password, installId, code, ...changed })
}

test("a code, the password and the approved device open one address to one person for an hour, once", async () => {
	const { admin, server } = await startGuardedCompany()
	const second = await admin.addMember("Second", { role: "admin" })
	const [code] = (await admin.post("/recovery-codes")).codes

	expect((await admin.from(ELSEWHERE).call("GET", "/me")).body.canRecover).toBe(true)

	for (const wrong of [
		{ password: "not the password" },
		{ installId: second.installId },
		{ code: "0000-0000-0000-0000" },
		{ email: "no@example.jp" }
	]) {
		expect(await recover(admin, code, wrong)).toBe("401 unauthenticated")
	}

	expect(await recover(second, code)).toBe("401 unauthenticated")

	const asTyped = ` ${code.toLowerCase().replaceAll("-", "　").replaceAll("0", "Ｏ")} `

	expect((await Promise.all([recover(admin, asTyped), recover(admin, asTyped)])).sort()).toEqual(["401 unauthenticated", "ok"])
	expect(await standing(admin, ELSEWHERE)).toBe("ok")
	expect(await standing(admin, "198.51.100.10")).toBe("ip_blocked 198.51.100.10")
	expect(await standing(second, ELSEWHERE)).toBe(`ip_blocked ${ELSEWHERE}`)
	expect((await admin.get("/ip-enforcement")).recoveryCodesLeft).toBe(7)
	expect((await second.get("/ip-enforcement")).recoveries).toMatchObject([{ user: { displayName: "Taro" }, ip: ELSEWHERE }])
	expect(await second.list("/audit?action=sign_in_refused")).toHaveLength(5)
	expect(JSON.stringify(await second.list("/audit"))).not.toContain(code.slice(0, 9))

	server.clock.frozenAt = new Date(inHours(1))

	expect(await standing(admin, ELSEWHERE).finally(() => (server.clock.frozenAt = null))).toBe(`ip_blocked ${ELSEWHERE}`)
})

test("codes die on renewal and on demotion, and are no use on a revoked device", async () => {
	const { admin } = await startGuardedCompany()
	const second = await admin.addMember("Second", { role: "admin" })
	const newCode = async () => (await second.post("/recovery-codes")).codes[0]
	const [old, renewed] = [await newCode(), await newCode()]

	expect(await recover(second, old)).toBe("401 unauthenticated")

	await admin.patch(`/members/${second.id}`, { role: "member" })
	await admin.patch(`/members/${second.id}`, { role: "admin" })

	expect(await recover(second, renewed)).toBe("401 unauthenticated")

	const latest = await newCode()

	await admin.post(`/devices/${second.deviceId}/revoke`)

	expect(await recover(second, latest)).toBe("401 unauthenticated")

	await admin.post(`/devices/${second.deviceId}/approve`)

	expect(await recover(second, latest)).toBe("ok")
})

test("the other administrators are mailed when a code is used", async () => {
	const mailbox = await startMailbox()
	const { admin, server } = await startGuardedCompany(await startServer({ smtpUrl: mailbox.url }))
	const second = await admin.addMember("Second", { role: "admin" })

	await recover(admin, (await admin.post("/recovery-codes")).codes[0])
	await server.startWorkers()

	await expect
		.poll(
			() =>
				mailbox
					.mailsTo(second.email)
					.map(mail => mail.source)
					.join(),
			{ timeout: 30_000 }
		)
		.toContain(`Taro used a recovery code, and may get in from ${ELSEWHERE}`)
})

test("guessing codes is throttled", async () => {
	const { admin } = await startGuardedCompany()
	const [code] = (await admin.post("/recovery-codes")).codes

	await Promise.all(Array.from({ length: 10 }, (_, guess) => recover(admin, String(guess))))

	expect(await recover(admin, code)).toBe("429 rate_limited")
})

test("the operator can turn enforcement off, which keeps the rules and is audited", async () => {
	const { admin, server } = await startGuardedCompany()
	const moved = admin.from(ELSEWHERE)

	expect(await recoverNetwork(server.services, admin.email)).toEqual({ wasEnforced: true })
	expect(await moved.list("/ip-rules")).toHaveLength(1)
	expect((await moved.list("/audit?action=ip_enforcement"))[0]).toMatchObject({
		userId: null,
		detail: { operator: true, after: { enforced: false } }
	})
})
