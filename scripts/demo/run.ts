import { setTimeout as sleep } from "node:timers/promises"
import { stopSignal } from "@/cli/stopSignal"
import { startBuiltServer } from "@/testing/builtServer"
import type { Client } from "@/testing/client"
import { ADMIN_EMAIL, COMPANY, fillSampleCompany } from "./sampleCompany"

const stopping = new AbortController()
const stopped = stopSignal().then(() => stopping.abort())

/** Filling the company used the one automatic approval, so the administrator's device here approves the first browser. */
async function approveFirstBrowser(admin: Client): Promise<void> {
	while (!stopping.signal.aborted) {
		const browser = (await admin.list("/devices?status=pending")).find(device => device.userId === admin.id)

		if (browser) {
			await admin.post(`/devices/${browser.id}/approve`)

			return console.log(`Approved ${browser.name}.`)
		}

		await sleep(200)
	}
}

console.log("Making a sample company…")

// No other setting is passed on, so the demo can never touch a real installation.
const server = await startBuiltServer({ PROCESSES: "1", LOG_LEVEL: "warn", ...(process.env.PORT && { PORT: process.env.PORT }) })

try {
	const created = JSON.parse(await server.succeed("org", "create", "--name", COMPANY, "--admin-email", ADMIN_EMAIL, "--json"))
	const { admin, accountant, member } = await fillSampleCompany(server.url, created.invitationToken)

	console.log(`
Open ${server.url}/app/ and sign in as the administrator:

  Email     ${admin.email}
  Password  ${admin.password}

It shows Device Pending, and the demo approves this first browser for you: press "Check again" (再確認).

To approve a second browser, sign in from a private window as ${member.email} or ${accountant.email} (Accounting),
with the same password. It waits on Device Pending. In the first browser open More, then Devices (その他, then 端末) and
approve it, then press "Check again" in the second.

Ctrl-C stops the demo and deletes its data.
`)

	await approveFirstBrowser(admin)
	await Promise.race([server.exited, stopped])
} catch (error) {
	if (!stopping.signal.aborted) {
		throw error
	}
} finally {
	await server.stop()
}
