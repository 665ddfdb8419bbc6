import { spawn } from "node:child_process"
import { randomBytes } from "node:crypto"
import { mkdtemp, readFile, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { buffer } from "node:stream/consumers"
import { retry } from "es-toolkit"
import { expect, inject, onTestFinished, test } from "vitest"
import { meFromSocket, startGuardedCompany } from "@/testing/networks"
import { startDownload } from "@/testing/runningTransfers"
import { freePorts } from "@/testing/seaweed"
import { ensureProgram } from "../../../../../scripts/programs"

/** nginx with the manual's own server block, on loopback and without TLS. */
async function startNginx(upstream: string) {
	const manual = await readFile(join(import.meta.dirname, "../../../../../docs/ip-restriction.md"), "utf8")
	const folder = await mkdtemp(join(inject("scratchDir"), "nginx-"))
	const [port] = await freePorts(1)

	const block = /```nginx\n(.*?)```/s
		.exec(manual)[1]
		.replace("listen 443 ssl", `listen 127.0.0.1:${port}`)
		.replace("listen [::]:443 ssl", `listen [::1]:${port}`)
		.replace(/ssl_certificate.*/g, "")
		.replace("http://127.0.0.1:8080", upstream)

	const paths = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"].map(kind => `${kind}_temp_path ${kind};`).join(" ")

	await writeFile(
		join(folder, "nginx.conf"),
		`daemon off; master_process off; pid nginx.pid; error_log error.log; events {} http { access_log off; ${paths} ${block} }`
	)

	const nginx = spawn(ensureProgram("nginx"), ["-p", folder, "-c", "nginx.conf", "-e", "error.log"], { stdio: "inherit" })

	onTestFinished(() => void nginx.kill())
	await retry(() => fetch(`http://127.0.0.1:${port}/health`), { retries: 100, delay: 100 })

	return port
}

test("behind the documented nginx, callers have their own addresses, cannot claim another, and are cut off mid-download", async () => {
	const { admin, member, server } = await startGuardedCompany()
	const rule = await admin.post("/ip-rules", { cidr: "127.0.0.2" })
	const port = await startNginx(server.url)

	expect(await meFromSocket(member, "127.0.0.2", port)).toBe("200 127.0.0.2")
	expect(await meFromSocket(member, "127.0.0.3", port, { "x-forwarded-for": "127.0.0.2" })).toBe("403 127.0.0.3")
	expect(await meFromSocket(member, "::1", port)).toBe("403 ::1")

	const file = await admin.from(admin.ip, `http://127.0.0.1:${port}`).upload(admin.shared, "big.bin", randomBytes(48 * 2 ** 20))
	const download = await startDownload(member.from(null, `http://127.0.0.1:${port}`), file.currentVersion.id, "127.0.0.2")

	await admin.send("DELETE", `/ip-rules/${rule.id}`)
	await expect.poll(async () => (await admin.list("/ip-refusals"))[0].ip, { timeout: 30_000, interval: 250 }).toBe("127.0.0.2")

	await expect(buffer(download)).rejects.toThrow("aborted")
})
