import { randomBytes } from "node:crypto"
import { once } from "node:events"
import { connect, createServer } from "node:net"
import { pipeline } from "node:stream"
import { expect, onTestFinished, test } from "vitest"
import { startPrivateCluster } from "@/platform/database/privateCluster"
import { pdfOf, receiptLines } from "@/testing/documents"
import { newInstallation, scratchFolder } from "@/testing/installation"
import { startSeaweed } from "@/testing/seaweed"
import { historyOf, sendVoucher } from "@/testing/vouchers"
import { expectNothingLost, expectScansRead, startWorkload } from "@/testing/workload"

/** The settings that every machine of one installation has. */
async function startSharedServices() {
	const [cluster, seaweed] = await Promise.all([startPrivateCluster(scratchFolder()), startSeaweed()])

	onTestFinished(async () => void (await Promise.all([cluster.stop(), seaweed.stop()])))

	return { ...seaweed.env, DATABASE_URL: cluster.url, MASTER_KEY: randomBytes(32).toString("hex") }
}

/** A cable to a port on this machine, which the test can pull. */
async function cableTo(url) {
	const sockets = new Set()
	let isPulled = false

	const relay = createServer(socket => {
		if (isPulled) {
			return socket.resetAndDestroy()
		}

		sockets.add(socket)
		pipeline(socket, connect(new URL(url).port, "127.0.0.1"), socket, () => sockets.delete(socket))
	}).listen(0, "127.0.0.1")

	await once(relay, "listening")
	onTestFinished(() => void relay.close())

	return {
		url: `http://127.0.0.1:${relay.address().port}`,
		plug: () => (isPulled = false),
		pull() {
			isPulled = true
			sockets.forEach(socket => socket.destroy())
		}
	}
}

test("two servers act as one, and killing either loses nothing", async () => {
	const shared = await startSharedServices()
	const [tokyo, osaka] = [await newInstallation(shared), await newInstallation(shared)]

	// Together on an empty database, so both try to migrate it.
	const [tokyoServer] = await Promise.all([tokyo.serve(), osaka.serve()])
	const { admin, member } = await tokyo.createCompany()
	const adminInOsaka = admin.from(null, osaka.url)

	expect(await member.from(null, osaka.url).outcome("GET", "/me")).toBe("ok")

	await admin.post(`/devices/${member.deviceId}/revoke`)

	expect(await member.from(null, osaka.url).outcome("GET", "/me")).toBe("403 device_not_approved")

	const guesses = []

	for (let guess = 0; guess < 11; guess++) {
		const server = member.from(null, guess % 2 ? tokyo.url : osaka.url)

		guesses.push(await server.outcome("POST", "/auth/sign-in", { ...member.signInBody(), password: "not the password" }))
	}

	expect(guesses.slice(-2)).toEqual(["401 unauthenticated", "429 rate_limited"])

	const workload = startWorkload([admin, admin, adminInOsaka, adminInOsaka])

	await workload.progress(60)

	const scans = await Promise.all(
		Array.from({ length: 20 }, (_, index) =>
			sendVoucher(
				index % 2 ? admin : adminInOsaka,
				{ name: "scan.pdf" },
				pdfOf(receiptLines({ amount: 1100 + index })),
				"application/pdf"
			)
		)
	)

	// Both are reading scans at this moment.
	await expect
		.poll(
			() =>
				tokyo
					.query(
						"select distinct locked_by from graphile_worker.jobs where task_identifier = 'recognise_voucher' and locked_by is not null"
					)
					.then(pools => pools.length),
			{ timeout: 60_000 }
		)
		.toBe(2)
	await tokyoServer.stop("SIGKILL")
	await workload.progress(40)
	await workload.stop()
	await expectScansRead(osaka)

	for (const [index, scan] of scans.entries()) {
		const amounts = (await historyOf(adminInOsaka, scan)).filter(([field]) => field === "amountYen")

		expect(amounts).toEqual([["amountYen", null, String(1100 + index), null, "system-ocr"]])
	}

	await expectNothingLost(osaka, workload.acknowledged)
})

test("with the workers apart from the API, a cut-off S3 refuses writes and service returns by itself", async () => {
	const shared = await startSharedServices()
	const cable = await cableTo(shared.S3_ENDPOINT)
	const api = await newInstallation({ ...shared, S3_ENDPOINT: cable.url })

	await api.serve("--only", "api")

	const { admin } = await api.createCompany()
	const scan = await sendVoucher(admin, { name: "scan.pdf" }, pdfOf(receiptLines()), "application/pdf")
	const workload = startWorkload(Array(4).fill(admin))

	await workload.progress(60)

	expect(await admin.get(`/vouchers/${scan.id}`)).toMatchObject({ ocrStatus: "queued" })

	await (await newInstallation(api.settings)).serve("--only", "workers")
	await expect.poll(() => admin.get(`/vouchers/${scan.id}`), { timeout: 60_000 }).toMatchObject({ ocrStatus: "done", amountYen: 1100 })

	for (let cuts = 0; cuts < 3; cuts++) {
		const failed = workload.failures.length

		cable.pull()

		await expect.poll(() => workload.failures.length, { timeout: 60_000 }).toBeGreaterThan(failed + 4)

		expect(await admin.outcome("GET", `/versions/${scan.currentVersionId}/content`)).toBe("503 unavailable")
		expect(await admin.outcome("GET", "/ready")).toBe("503 unavailable")
		expect(await admin.outcome("GET", "/health")).toBe("ok")
		expect(await admin.outcome("GET", "/vouchers")).toBe("ok")

		cable.plug()

		await workload.progress(40)
	}

	await workload.stop()

	expect(workload.failures.filter(failure => !/answered 503/.test(failure))).toEqual([])

	await expectScansRead(api)
	await expectNothingLost(api, workload.acknowledged)
})
