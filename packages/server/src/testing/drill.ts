import { createHash } from "node:crypto"
import { setTimeout as sleep } from "node:timers/promises"
import { chunk, range } from "es-toolkit"
import type { Client } from "./client"

const FILES_PER_FOLDER = 100
const REQUESTS_AT_ONCE = 8
const PAUSE_BETWEEN_SAVES_MS = 200

/** Runs one of the administrator's calls, for the benchmark to time. */
export type Measure = <Result>(name: string, work: () => Promise<Result>) => Promise<Result>

type People = { admin: Client; victim: Client; colleagues: Client[] }
type Folder = { id: string; name: string }

const sha256 = (content: string | Buffer) => createHash("sha256").update(content).digest("hex")

async function inParallel<Value, Result>(values: Value[], work: (value: Value) => Promise<Result>) {
	const results: Result[] = []

	for (const batch of chunk(values, REQUESTS_AT_ONCE)) {
		results.push(...(await Promise.all(batch.map(work))))
	}

	return results
}

/** Has each colleague save again and again until `work` ends. Gives what `work` does, and how long each save took. */
export async function whileColleaguesSave<Result>(
	colleagues: Client[],
	save: (colleague: Client, name: string, content: string) => Promise<unknown>,
	work: () => Promise<Result>
) {
	const savesMs: number[] = []
	let working = true

	async function keepSaving(colleague: Client, index: number) {
		for (let round = 0; working; round++) {
			const started = performance.now()

			await save(colleague, `議事録 ${index}-${round % 20}.docx`, `minutes ${round}`)

			savesMs.push(performance.now() - started)

			await sleep(PAUSE_BETWEEN_SAVES_MS)
		}
	}

	const [result] = await Promise.all([work().finally(() => (working = false)), ...colleagues.map(keepSaving)])

	return { ...result, savesMs }
}

/** Finds the device's burst on the timeline and takes it back, with the calls that the app makes. */
export async function rewindDevice(admin: Client, folder: Folder, deviceId: string, measure: Measure) {
	const timeline = await measure("timeline", () => admin.get(`/folders/${folder.id}/activity`))
	const burst = timeline.items.findLast(({ device }: { device: { id: string } | null }) => device?.id === deviceId)
	const { planId, counts } = await measure("preview", () =>
		admin.post(`/folders/${folder.id}/rewind/preview`, { at: burst.justBefore, deviceId, limit: 0 })
	)

	await measure("first page of the preview", () => admin.get(`/rewinds/${planId}/lines`))
	await measure("search of the preview", () => admin.get(`/rewinds/${planId}/lines?q=9999`))
	await measure("rewind", () => admin.post(`/folders/${folder.id}/rewind`, { planId }))

	return { burstItems: burst.itemCount as number, counts }
}

/**
 * Ransomware on the victim's laptop overwrites and renames every file of a folder, all through the API. Colleagues work in the same
 * folders throughout, and save to some of its files in between. Returns the paths whose downloaded bytes are wrong afterwards.
 */
export async function runDrill(
	{ admin, victim, colleagues }: People,
	fileCount: number,
	measure: Measure,
	onAttack?: () => Promise<unknown>
) {
	const top = await admin.createFolder("Drill", admin.shared)
	const folders = await inParallel(range(Math.ceil(fileCount / FILES_PER_FOLDER)), number => admin.createFolder(`案件 ${number}`, top))
	const expected = new Map<string, string>()

	function save(client: Client, name: string, content: string) {
		const folder = folders[parseInt(sha256(name).slice(0, 6), 16) % folders.length]

		expected.set(`${folder.name}/${name}`, sha256(content))

		return client.upload(folder, name, content)
	}

	const files = await inParallel(range(fileCount), number => save(admin, `見積 ${number}.xlsx`, `estimate ${number}`))
	const contested = new Set(files.filter((_file, index) => index % FILES_PER_FOLDER === 0))

	async function attack(file: { id: string; folderId: string; name: string }) {
		await victim.upload(file.folderId, file.name, `encrypted ${file.id}`)

		if (contested.has(file)) {
			await save(colleagues[0] as Client, file.name, "typed again")
			await victim.upload(file.folderId, file.name, `encrypted again ${file.id}`)
		}

		await victim.patch(`/files/${file.id}`, { name: `${file.name}.locked` })
	}

	const outcome = await whileColleaguesSave(colleagues, save, async () => {
		await Promise.all([inParallel(files, attack), onAttack?.()])
		await admin.post(`/devices/${victim.deviceId}/revoke`)

		return rewindDevice(admin, top, victim.deviceId, measure)
	})

	const found = new Map<string, string>()

	for (const folder of folders) {
		await inParallel(await admin.list(`/folders/${folder.id}/children?limit=1000`), async file =>
			found.set(`${folder.name}/${file.name}`, sha256(await admin.download(file.currentVersionId)))
		)
	}

	const wrong = [...new Set([...expected.keys(), ...found.keys()])].filter(path => expected.get(path) !== found.get(path))

	return { ...outcome, checked: found.size, wrong }
}
