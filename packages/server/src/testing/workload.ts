import { createHash, randomBytes, randomUUID } from "node:crypto"
import { setTimeout as sleep } from "node:timers/promises"
import { countBy } from "es-toolkit"
import { expect, onTestFinished, vi } from "vitest"
import type { Client } from "./client"
import type { TestInstallation } from "./installation"
import { saveVoucher, sendVoucher } from "./vouchers"

/** A write that the server answered with success. */
export type Acknowledged = { action: string; targetId: string; versionId?: string; sha256?: string; reason?: string }

const sha256Of = (bytes: Buffer) => createHash("sha256").update(bytes).digest("hex")

/** One file's life and one voucher's. It ends at its first failure, which may or may not have been committed. */
async function workOnce(client: Client, size: number, note: (write: Acknowledged) => void) {
	const folder = await client.createFolder(randomUUID(), client.shared)

	async function upload() {
		const bytes = randomBytes(size)
		const file = await client.upload(folder, "contract.bin", bytes)

		note({ action: "upload", targetId: file.id, versionId: file.currentVersion.id, sha256: sha256Of(bytes) })

		return file
	}

	const first = await upload()

	await upload()

	const { currentVersion: restored } = await client.post(`/versions/${first.currentVersion.id}/restore`)

	note({ action: "version_restore", targetId: first.id, versionId: restored.id, sha256: first.currentVersion.sha256 })

	await client.send("DELETE", `/files/${first.id}`)
	note({ action: "delete", targetId: first.id })

	await client.post("/trash/restore", { items: [{ kind: "file", id: first.id }] })
	note({ action: "restore", targetId: first.id })

	const at = await sleep(3).then(() => new Date().toISOString())

	await sleep(3).then(upload)

	const { planId } = await client.post(`/folders/${folder.id}/rewind/preview`, { at })

	await client.post(`/folders/${folder.id}/rewind`, { planId })
	note({ action: "rewind", targetId: folder.id })

	const { id } = await sendVoucher(client, {}, randomUUID(), "text/plain")

	note({ action: "voucher_create", targetId: id })

	for (const amountYen of [5500, 5000]) {
		const reason = randomUUID()

		await saveVoucher(client, await client.get(`/vouchers/${id}`), { amountYen, reason })
		note({ action: "voucher_edit", targetId: id, reason })
	}
}

/** Keeps each client writing until it is stopped, whatever happens to the server. */
export function startWorkload(clients: Client[]) {
	const acknowledged: Acknowledged[] = []
	const failures: string[] = []
	let running = true

	const working = clients.map(async (client, index) => {
		for (let round = index; running; round++) {
			await workOnce(client, [10, 70_000, 300_000][round % 3] as number, write => acknowledged.push(write)).catch((error: Error) => {
				failures.push(error.message)

				return sleep(100)
			})
		}
	})

	async function stop() {
		running = false

		await Promise.all(working)
	}

	onTestFinished(stop)

	return {
		acknowledged,
		failures,
		stop,
		/** Resolves once this many more writes have succeeded. */
		progress(writes: number) {
			const goal = acknowledged.length + writes

			return vi.waitFor(() => expect(acknowledged.length, failures.at(-1)).toBeGreaterThanOrEqual(goal), {
				timeout: 90_000,
				interval: 10
			})
		}
	}
}

// Each finds the rows of a write that was committed in part.
const HALF_MADE = {
	"a file whose current version is not its last": `
		select id from items where kind = 'file' and current_version_id is distinct from
			(select id from file_versions where file_id = items.id order by number desc limit 1)`,
	"a file whose versions and audit entries differ in number": `
		select id from items where name = 'contract.bin' and (select count(*) from file_versions where file_id = items.id) <>
			(select count(*) from audit_entries where (action in ('upload', 'version_restore') and target_id = items.id::text)
				or (action = 'rewind' and target_id = items.parent_id::text))`,
	"a file in or out of the trash without its audit entry": `
		select id from items where name = 'contract.bin' and (deleted_at is not null)::integer <>
			(select count(*) filter (where action = 'delete') - count(*) filter (where action = 'restore') from audit_entries where target_id = items.id::text)`,
	"a voucher whose amount is not the last in its history": `
		select id from vouchers where amount_yen::text is distinct from
			(select new_value from voucher_edits where voucher_id = vouchers.id and field = 'amountYen' order by id desc limit 1)`,
	"a voucher's file without its voucher": "select id from items where name like 'image%' and voucher_id is null"
}

/** Every acknowledged write is there with its audit entry, nothing is half made, and every byte reads back. */
export async function expectNothingLost(installation: TestInstallation, acknowledged: Acknowledged[]) {
	const keyOf = (write: Acknowledged) => `${write.action} ${write.targetId}`
	const audited = countBy(await installation.query(`select action, target_id as "targetId" from audit_entries`), keyOf)
	const versions = new Map((await installation.query("select id, sha256 from file_versions")).map(row => [row.id, row.sha256]))
	const reasons = new Set((await installation.query("select reason from voucher_edits")).map(row => row.reason))

	expect(new Set(acknowledged.map(write => write.action)).size).toBe(7)
	expect(Object.entries(countBy(acknowledged, keyOf)).filter(([key, count]) => (audited[key] ?? 0) < count)).toEqual([])
	expect(acknowledged.filter(write => write.versionId && versions.get(write.versionId) !== write.sha256)).toEqual([])
	expect(acknowledged.filter(write => write.reason && !reasons.has(write.reason))).toEqual([])

	for (const [fault, query] of Object.entries(HALF_MADE)) {
		expect(await installation.query(query), fault).toEqual([])
	}

	expect(await installation.succeed("verify")).toContain(`Versions read back: ${versions.size}. Damaged: 0.`)
}

/** Work that a fault interrupted is taken up again with nobody's help. */
export function expectScansRead(installation: TestInstallation) {
	return vi.waitFor(async () => expect(await installation.query("select id from vouchers where ocr_status = 'queued'")).toEqual([]), {
		timeout: 120_000,
		interval: 500
	})
}
