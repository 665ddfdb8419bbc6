import { execFileSync } from "node:child_process"
import { randomBytes } from "node:crypto"
import { appendFileSync, rmSync, statfsSync } from "node:fs"
import { join } from "node:path"
import { expect, onTestFinished, test } from "vitest"
import { multipart } from "@/testing/client"
import { newInstallation, scratchFolder } from "@/testing/installation"
import { expectNothingLost, expectScansRead, startWorkload } from "@/testing/workload"

// Only root can mount the small disk.
const asRoot = test.runIf(process.platform === "linux" && process.getuid() === 0)

function smallDisk() {
	const disk = scratchFolder()

	execFileSync("mount", ["-t", "tmpfs", "-o", "size=400m,mode=711", "tmpfs", disk])
	onTestFinished(() => void execFileSync("umount", ["--lazy", disk]))

	return disk
}

asRoot("a full disk refuses writes, loses none, and service returns with the space", async () => {
	const disk = smallDisk()
	const filler = join(disk, "filler")
	const fill = () => expect(() => appendFileSync(filler, Buffer.alloc(400 * 2 ** 20))).toThrow("ENOSPC")
	const installation = await newInstallation({ DATA_DIR: disk, MIN_FREE_BYTES: "0" })

	await installation.serve()

	onTestFinished(() => rmSync(filler, { force: true }))

	const { admin } = await installation.createCompany()
	const report = await admin.upload(admin.root, "report.txt", "kept")

	fill()

	const upload = multipart({ name: "large.bin" }, { content: randomBytes(2 ** 21) })

	expect(await admin.outcome("POST", `/folders/${admin.root}/files`, upload)).toBe("507 storage_full")

	rmSync(filler)

	expect(await admin.namesIn(admin.root)).not.toContain("large.bin")

	const workload = startWorkload(Array(6).fill(admin))

	for (const stopsPostgres of [false, true]) {
		await workload.progress(80)

		const failed = workload.failures.length

		fill()

		// With no room for the next segment of its log, PostgreSQL itself goes down.
		for (let segment = 0; stopsPostgres && segment < 10; segment++) {
			if (
				await installation.query("select pg_logical_emit_message(true, 'fill', repeat('x', 16000000))").then(
					() => false,
					() => true
				)
			) {
				break
			}
		}

		await expect.poll(() => workload.failures.length, { timeout: 60_000 }).toBeGreaterThan(failed + 20)

		rmSync(filler)
	}

	await workload.progress(80)
	await workload.stop()

	expect(workload.failures.filter(failure => !/answered 5\d\d/.test(failure))).toEqual([])
	expect(String(await admin.download(report.currentVersion))).toBe("kept")

	await expectScansRead(installation)
	await expectNothingLost(installation, workload.acknowledged)
})

asRoot("uploads, however many at once, leave the reserve, so that all else and a restart go on", async () => {
	const disk = smallDisk()
	const installation = await newInstallation({ DATA_DIR: disk, MASTER_KEY: "ab".repeat(32) })
	const server = await installation.serve()
	const [greedy, other] = [await installation.createCompany(), await installation.createCompany()]
	const report = await other.admin.upload(other.admin.root, "report.txt", "kept")
	const content = randomBytes(12 * 2 ** 20)
	const upload = (name, bytes) =>
		greedy.admin.outcome("POST", `/folders/${greedy.admin.root}/files`, multipart({ name }, { content: bytes }))

	expect(await Promise.all(Array.from({ length: 30 }, (_, index) => upload(`at once ${index}`, content)))).toContain("507 storage_full")

	for (let index = 0; (await upload(`last ${index}`, content.subarray(0, 2 ** 21))) === "ok"; index++) {
		expect(index).toBeLessThan(200)
	}

	const { bavail, bsize } = statfsSync(disk)

	expect(bavail * bsize).toBeGreaterThan(100 * 2 ** 20)
	expect(await other.admin.outcome("POST", `/devices/${other.member.deviceId}/revoke`)).toBe("ok")
	expect(await other.admin.outcome("GET", "/ready")).toBe("ok")
	expect(await installation.succeed("backup", scratchFolder())).toContain("Damaged: 0")
	expect(await installation.run("backup", join(disk, "backup"))).toMatchObject({
		status: 1,
		stderr: expect.stringMatching(/^There is no room left/m)
	})

	rmSync(join(disk, "backup"), { recursive: true })

	await server.stop()
	await installation.serve()
	await other.admin.signIn()

	expect(String(await other.admin.download(report.currentVersion))).toBe("kept")
})
