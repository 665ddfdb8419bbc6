import { expect, test } from "vitest"
import { ELSEWHERE, meFromSocket, standing, startGuardedCompany } from "@/testing/networks"
import { startServer } from "@/testing/server"

test("behind a trusted proxy the chain is read from the right, and what cannot be read is refused", async () => {
	const { admin, member } = await startGuardedCompany()

	await admin.post("/ip-rules/batch", { rules: [{ cidr: "2001:db8::5" }, { cidr: "127.0.0.1" }] })

	const expected = {
		"203.0.113.5, 198.51.100.9": "ip_blocked 198.51.100.9",
		"10.10.1.14, 203.0.113.5": "ok",
		"203.0.113.5, 127.0.0.1": "ok",
		"203.0.113.5:61598": "ok",
		"[2001:db8::5]:443": "ok",
		"2001:db8::5": "ok",
		"2001:db8::5:443": "ip_blocked 2001:db8::5:443",
		"junk, 198.51.100.9": "ip_blocked 198.51.100.9",
		"203.0.113.5, unknown": "ip_blocked null",
		"203.0.113.5,": "ip_blocked null",
		"0xcb.0.113.5": "ip_blocked null",
		"10.10.1.14, 3405803781": "ip_blocked null",
		"::ffff:203.0.113.5": "ok",
		"::ffff:cb00:7105": "ok",
		"::203.0.113.5": "ip_blocked ::cb00:7105"
	}

	for (const [chain, outcome] of Object.entries(expected)) {
		expect(await standing(member, chain), chain).toBe(outcome)
	}

	await member.from("::ffff:cb00:7105").createFolder("Mapped", member.shared)

	expect((await admin.list("/audit?action=refused")).at(-1)).toMatchObject({ ip: ELSEWHERE, detail: { code: "ip_blocked" } })
	expect((await admin.list(`/audit?action=create_folder&userId=${member.id}`))[0].ip).toBe("203.0.113.5")
})

test("with no trusted proxy the socket decides, over IPv4 and IPv6, whatever the headers claim", async () => {
	const { admin, member, server } = await startGuardedCompany()

	const [ipv4, ipv6] = await Promise.all(
		["127.0.0.1", "::1"].map(
			async host => new URL((await startServer({ ...server.services.config, host, trustedProxies: [] })).url).port
		)
	)

	await admin.post("/ip-rules", { cidr: "127.0.0.2" })

	expect(await meFromSocket(member, "127.0.0.2", ipv4)).toBe("200 127.0.0.2")
	expect(await meFromSocket(member, "127.0.0.3", ipv4)).toBe("403 127.0.0.3")
	expect(await meFromSocket(member, "::1", ipv6)).toBe("403 ::1")

	for (const name of ["x-forwarded-for", "x-real-ip", "forwarded"]) {
		expect(await meFromSocket(member, "127.0.0.3", ipv4, { [name]: "203.0.113.5" })).toBe("403 127.0.0.3")
	}

	await admin.post("/ip-rules", { cidr: "::1" })

	expect(await meFromSocket(member, "::1", ipv6)).toBe("200 ::1")
})

test("enforcement cannot be turned on by accident over a proxy that is not trusted", async () => {
	const { admin, server } = await startGuardedCompany()
	const unaware = await startServer({ ...server.services.config, trustedProxies: [] })
	const proxied = admin.from("203.0.113.5", unaware.url)

	await admin.put("/ip-enforcement", { enforced: false })
	await admin.post("/ip-rules", { cidr: "127.0.0.1" })

	expect((await admin.get("/ip-enforcement")).proxyTrouble).toBeNull()
	expect((await admin.from(null).get("/ip-enforcement")).proxyTrouble).toBe("silent")
	expect(await proxied.outcome("PUT", "/ip-enforcement", { enforced: true })).toBe("409 untrusted_proxy")
	expect(await proxied.get("/ip-enforcement")).toMatchObject({ enforced: false, ip: "127.0.0.1", proxyTrouble: "untrusted" })
	expect(await proxied.put("/ip-enforcement", { enforced: true, acknowledgeProxy: true })).toMatchObject({ enforced: true })
})
