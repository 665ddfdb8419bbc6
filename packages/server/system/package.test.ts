import { execFile } from "node:child_process"
import { randomBytes } from "node:crypto"
import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { promisify } from "node:util"
import { expect, test } from "vitest"
import { pictureOf, receiptLines } from "@/testing/documents"
import { newInstallation, scratchFolder } from "@/testing/installation"
import { sendVoucher } from "@/testing/vouchers"

const CHECKOUT = join(import.meta.dirname, "../../..")

// As in an operator's shell, with none of what npm and vitest set for this run.
const env = {
	...Object.fromEntries(
		Object.entries(process.env).filter(
			([name]) => !/^(npm_(package|lifecycle|command|config_(local_prefix|loglevel))|NODE_ENV|VITEST|INIT_CWD)/.test(name)
		)
	),
	PATH: process.env.PATH.split(":")
		.filter(folder => !folder.includes("node_modules"))
		.join(":")
}

const npm = (cwd, ...args) => promisify(execFile)("npm", args, { cwd, env, maxBuffer: 2 ** 26 })

const versionsIn = lockFile =>
	Object.entries(JSON.parse(readFileSync(lockFile, "utf8")).packages).map(
		([path, { version }]) => `${path.split("node_modules/").at(-1)}@${version}`
	)

async function expectCoreJobFrom(source) {
	const prefix = scratchFolder()

	await npm(prefix, "install", "--prefix", prefix, "--prefer-offline", "--no-audit", "--no-fund", source)

	// sharp picks its binary for the machine, so it cannot be bundled, and nor can pdf.js. Their small helpers follow their ranges.
	const unbundled = /^(business-cloud-storage|@img\/colour|detect-libc|semver|node-readable-to-web-readable-stream)@/
	const tested = new Set(versionsIn(join(CHECKOUT, "package-lock.json")))
	const installed = versionsIn(join(prefix, "node_modules/.package-lock.json"))

	expect(installed.length).toBeGreaterThan(100)
	expect(installed.filter(name => !tested.has(name) && !unbundled.test(name))).toEqual([])

	const installation = await newInstallation({}, join(prefix, "node_modules/.bin/bcs"))

	await installation.serve()

	const { admin } = await installation.createCompany()
	const bytes = randomBytes(200_000)
	const file = await admin.upload(admin.shared, "契約書.bin", bytes)
	const scan = await sendVoucher(admin, {}, pictureOf(receiptLines({ amount: 2750 })))
	const [, script] = /<script src="([^"]+)"/.exec(String((await admin.call("GET", "/app/")).bytes))

	expect(await admin.outcome("GET", script)).toBe("ok")
	expect((await admin.download(file.currentVersion)).equals(bytes)).toBe(true)

	await expect
		.poll(async () => (await admin.get(`/vouchers/${scan.id}`)).ocrStatus, { timeout: 180_000, interval: 500 })
		.not.toBe("queued")

	expect(await admin.get(`/vouchers/${scan.id}`)).toMatchObject({ ocrStatus: "done", txDate: "2026-11-06", amountYen: 2750 })
	expect(await admin.outcome("GET", `/versions/${scan.currentVersionId}/preview`)).toBe("ok")
}

test("installed from npm pack's tarball, it stores a file and reads a receipt", async () => {
	const folder = scratchFolder()

	await npm(CHECKOUT, "pack", "--pack-destination", folder)
	await expectCoreJobFrom(join(folder, readdirSync(folder)[0]))
})

test("installed from a git URL, as last committed, it does the same", () => expectCoreJobFrom(`git+file://${CHECKOUT}`))
