import { execFileSync } from "node:child_process"
import { randomBytes } from "node:crypto"
import { appendFileSync, rmSync } from "node:fs"
import { join } from "node:path"
import { expect, onTestFinished, test } from "vitest"
import { multipart } from "@/testing/client"
import { newInstallation, scratchFolder } from "@/testing/installation"
import { expectNothingLost, expectScansRead, startWorkload } from "@/testing/workload"

// Only root can mount the small disk.
test.runIf(process.platform === "linux" && process.getuid() === 0)(
	"a full disk refuses writes, loses none, and service returns with the space",
	async () => {
		const disk = scratchFolder()
		const filler = join(disk, "filler")

		execFileSync("mount", ["-t", "tmpfs", "-o", "size=400m,mode=711", "tmpfs", disk])
		onTestFinished(() => void execFileSync("umount", ["--lazy", disk]))

		const fill = () => expect(() => appendFileSync(filler, Buffer.alloc(400 * 2 ** 20))).toThrow("ENOSPC")
		const installation = await newInstallation({ DATA_DIR: disk })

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
	}
)
