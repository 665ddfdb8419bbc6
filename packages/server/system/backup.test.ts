import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { expect, onTestFinished, test } from "vitest"
import { startPrivateCluster } from "@/platform/database/privateCluster"
import { newInstallation, rowsOf, scratchFolder } from "@/testing/installation"
import { startSeaweed } from "@/testing/seaweed"
import { expectNothingLost, startWorkload } from "@/testing/workload"

test("a backup made under load restores into an outside database and S3, exactly as of its snapshot", async () => {
	const [original, seaweed] = await Promise.all([newInstallation(), startSeaweed()])
	const folder = join(scratchFolder(), "backup")

	onTestFinished(seaweed.stop)

	await original.serve()

	const { admin } = await original.createCompany()

	await original.runWithInput(original.masterKey(), "key", "confirm")

	const workload = startWorkload(Array(6).fill(admin))

	await workload.progress(150)

	const beforeBackup = [...workload.acknowledged]

	expect(await original.succeed("backup", folder)).toContain("THE MASTER KEY IS NOT IN IT")
	expect(workload.acknowledged.length).toBeGreaterThan(beforeBackup.length)

	const late = await admin.upload(admin.root, "after the backup.txt")

	await workload.stop()

	expect(workload.failures).toEqual([])

	for (const entry of readdirSync(folder, { recursive: true, withFileTypes: true }).filter(entry => entry.isFile())) {
		expect(readFileSync(join(entry.parentPath, entry.name)).includes(original.masterKey())).toBe(false)
	}

	const outside = await startPrivateCluster(scratchFolder())

	onTestFinished(outside.stop)

	// The role that the manual asks for, which is no superuser.
	await rowsOf(outside.url, "create role provider login createrole; alter database bcs owner to provider")

	const restored = await newInstallation({
		...seaweed.env,
		DATABASE_URL: outside.url.replace("//bcs@", "//provider@"),
		MASTER_KEY: original.masterKey()
	})

	expect(await restored.succeed("restore", folder, "--moved")).toMatch(/Purge is paused/)

	for (const table of ["file_versions", "voucher_edits", "audit_entries", "changes"]) {
		const everyRow = `select to_jsonb(${table})::text as row from ${table}`
		const originalRows = new Set((await original.query(everyRow)).map(({ row }) => row))
		const restoredRows = await restored.query(everyRow)

		expect(restoredRows.length).toBeGreaterThan(0)
		expect(restoredRows.filter(({ row }) => !originalRows.has(row))).toEqual([])
	}

	const server = await restored.serve()
	const adminThere = admin.from(null, restored.url)
	const [first] = beforeBackup

	await expectNothingLost(restored, beforeBackup)

	expect(server.output()).toContain("Purge is paused")
	expect(await adminThere.download(first.versionId)).toEqual(await admin.download(first.versionId))
	expect(await adminThere.outcome("GET", `/files/${late.id}`)).toBe("404 not_found")
	expect(await adminThere.upload(admin.root, "work goes on.txt")).toMatchObject({ name: "work goes on.txt" })

	await restored.succeed("purge", "resume")

	expect(await restored.query("select purge_paused from installation")).toEqual([{ purge_paused: false }])
})
