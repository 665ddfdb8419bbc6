import { randomBytes } from "node:crypto"
import { once } from "node:events"
import { open, readdir, readlink } from "node:fs/promises"
import { get } from "node:http"
import { join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import { expect, test, vi } from "vitest"
import { startCompany } from "@/testing/server"
import { storedObjects } from "@/testing/storedObjects"

const LARGE = 24 * 2 ** 20

async function startDownload(client, version) {
	const [response] = await once(get(`${client.url}/versions/${version.id}/content`, { headers: client.headers() }), "response")

	return response
}

test("a slow reader gets its own bytes while other companies' transfers reuse the server's memory", async () => {
	const [slow, quick] = [await startCompany(), await startCompany()]
	const [secret, other] = [randomBytes(LARGE), randomBytes(LARGE)]
	const waiting = await startDownload(slow.member, (await slow.member.upload(slow.member.shared, "a.bin", secret)).currentVersion)
	const { currentVersion } = await quick.member.upload(quick.member.shared, "b.bin", other)
	const copies = await Promise.all([quick.member.download(currentVersion), quick.member.download(currentVersion)])

	expect(copies.map(copy => copy.equals(other))).toEqual([true, true])
	expect(Buffer.concat(await waiting.toArray()).equals(secret)).toBe(true)
	expect(waiting.headers).toMatchObject({ "cache-control": "no-store", "x-content-type-options": "nosniff" })
})

test("damage half way ends the download short, after right bytes only", async () => {
	const company = await startCompany()
	const bytes = randomBytes(LARGE)
	const { currentVersion } = await company.member.upload(company.member.shared, "a.bin", bytes)
	const [key] = await storedObjects(company)
	const object = await open(join(company.server.services.config.dataDir, "objects", key), "r+")
	const pieces = []

	await object.write("damage", LARGE / 2).finally(() => object.close())

	await expect((await startDownload(company.member, currentVersion)).forEach(piece => pieces.push(piece))).rejects.toThrow("aborted")

	const received = Buffer.concat(pieces)

	expect(received.length).toBeLessThan(LARGE / 2)
	expect(received.equals(bytes.subarray(0, received.length))).toBe(true)
})

test.runIf(process.platform === "linux")("a download that its reader drops leaves no file open", async () => {
	const { member, orgId } = await startCompany()
	const response = await startDownload(member, (await member.upload(member.shared, "a.bin", randomBytes(LARGE))).currentVersion)

	async function openObjects() {
		const paths = await Promise.all((await readdir("/proc/self/fd")).map(fd => readlink(`/proc/self/fd/${fd}`).catch(() => "")))

		return paths.filter(path => path.includes(orgId))
	}

	await sleep(200)
	expect(await openObjects()).toHaveLength(1)

	response.destroy()

	await vi.waitFor(async () => expect(await openObjects()).toEqual([]), 10_000)
})
