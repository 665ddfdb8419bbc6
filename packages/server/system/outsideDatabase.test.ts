import { appendFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { expect, test } from "vitest"
import { newInstallation, scratchFolder } from "@/testing/installation"
import { startDaemon, startOutsidePostgres } from "@/testing/outsidePostgres"
import { freePorts } from "@/testing/seaweed"
import { ensureProgram } from "../../../scripts/programs"

const MASTER_KEY = "ab".repeat(32)

async function expectCoreJob(bcs) {
	await bcs.serve()

	const { admin } = await bcs.createCompany()
	const file = await admin.upload(admin.shared, "contract.txt", "signed")
	const backup = scratchFolder()

	expect(String(await admin.download(file.currentVersion))).toBe("signed")
	expect(await admin.namesIn(admin.shared)).toEqual(["contract.txt"])
	expect(await bcs.succeed("backup", backup)).toContain("Versions read back: 1. Damaged: 0.")

	return backup
}

test("with sslmode=verify-full the server, a backup and a restore all work, and an unknown certificate is refused", async () => {
	const postgres = await startOutsidePostgres(["bcs", "restored"])
	const urlOf = database => `${postgres.urlOf(database)}?sslmode=verify-full`
	const trusting = { MASTER_KEY, NODE_EXTRA_CA_CERTS: postgres.cert }
	const backup = await expectCoreJob(await newInstallation({ ...trusting, DATABASE_URL: urlOf("bcs") }))
	const [restored, doubting] = [
		await newInstallation({ ...trusting, DATABASE_URL: urlOf("restored") }),
		await newInstallation({ MASTER_KEY, DATABASE_URL: urlOf("bcs") })
	]

	expect(await restored.succeed("restore", backup)).toContain("Versions read back: 1. Damaged: 0.")
	expect(await doubting.run("verify")).toMatchObject({ status: 1, stderr: expect.stringMatching(/certificate/) })
})

test("behind PgBouncer in session mode, with the log-in that the command prints", async () => {
	const { folder, port } = await startOutsidePostgres()
	const [poolerPort] = await freePorts(1)
	const [users, settings] = [join(folder, "users.txt"), join(folder, "pgbouncer.ini")]
	const DATABASE_URL = `postgresql://bcs:secret@127.0.0.1:${poolerPort}/bcs`

	writeFileSync(users, '"bcs" "secret"\n')
	writeFileSync(
		settings,
		`[databases]\nbcs = host=127.0.0.1 port=${port}\n[pgbouncer]\nlisten_addr = 127.0.0.1\nlisten_port = ${poolerPort}\n` +
			`unix_socket_dir =\npool_mode = session\ndefault_pool_size = 40\nauth_type = scram-sha-256\nauth_file = ${users}\n`
	)

	const pooler = await startDaemon(ensureProgram("pgbouncer"), [settings], DATABASE_URL)
	const bcs = await newInstallation({ MASTER_KEY, DATABASE_URL })

	appendFileSync(users, await bcs.succeed("database", "login"))
	pooler.child.kill("SIGHUP")

	await expectCoreJob(bcs)
})
