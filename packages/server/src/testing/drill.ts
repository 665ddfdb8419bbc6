import { createHash } from "node:crypto"
import { chunk, range } from "es-toolkit"
import type { Client } from "./client"

const FILES_PER_FOLDER = 100
const REQUESTS_AT_ONCE = 8

const sha256 = (content: string | Buffer) => createHash("sha256").update(content).digest("hex")

async function inParallel<Value, Result>(values: Value[], work: (value: Value) => Promise<Result>) {
	const results: Result[] = []

	for (const batch of chunk(values, REQUESTS_AT_ONCE)) {
		results.push(...(await Promise.all(batch.map(work))))
	}

	return results
}

async function timed<Result>(work: () => Promise<Result>) {
	const start = performance.now()

	return { result: await work(), milliseconds: performance.now() - start }
}

/**
 * Ransomware on the victim's laptop overwrites and renames every file of a folder, all through the API. A colleague works in the same
 * folders throughout, also during the rewind. Returns the paths whose downloaded bytes are not what they should be afterwards.
 */
export async function runDrill({ manager, victim, colleague }: Record<"manager" | "victim" | "colleague", Client>, fileCount: number) {
	const top = await manager.createFolder("Drill", manager.shared)
	const folders = await inParallel(range(Math.ceil(fileCount / FILES_PER_FOLDER)), number => manager.createFolder(`案件 ${number}`, top))
	const expected = new Map<string, string>()

	async function write(client: Client, number: number, name: string, content: string) {
		const folder = folders[number % folders.length]

		expected.set(`${folder.name}/${name}`, sha256(content))

		return client.upload(folder, name, content)
	}

	const files = await inParallel(range(fileCount), number => write(manager, number, `見積 ${number}.xlsx`, `estimate ${number}`))
	let colleagueWrites = 0
	let working = true

	async function keepWorking() {
		for (; working; colleagueWrites++) {
			await write(colleague, colleagueWrites % 500, `議事録 ${colleagueWrites % 500}.docx`, `minutes ${colleagueWrites}`)
			await new Promise(resolve => setTimeout(resolve, 50))
		}
	}

	async function attackAndRewind() {
		await inParallel(files, async file => {
			await victim.upload(file.folderId, file.name, `encrypted ${file.id}`)
			await victim.patch(`/files/${file.id}`, { name: `${file.name}.locked` })
		})

		const timeline = await timed(() => manager.list(`/folders/${top.id}/activity`))
		const burst = timeline.result.findLast(({ device }) => device.id === victim.deviceId)
		const preview = await timed(() =>
			manager.post(`/folders/${top.id}/rewind/preview`, { at: burst.justBefore, deviceId: burst.device.id })
		)
		const rewind = await timed(() => manager.post(`/folders/${top.id}/rewind`, { planId: preview.result.planId }))

		return {
			burstItems: burst.itemCount as number,
			counts: preview.result.counts,
			milliseconds: { timeline: timeline.milliseconds, preview: preview.milliseconds, rewind: rewind.milliseconds }
		}
	}

	const [outcome] = await Promise.all([attackAndRewind().finally(() => (working = false)), keepWorking()])
	const found = new Map<string, string>()

	for (const folder of folders) {
		await inParallel(await manager.list(`/folders/${folder.id}/children?limit=1000`), async file =>
			found.set(`${folder.name}/${file.name}`, sha256(await manager.download(file.currentVersionId)))
		)
	}

	const wrong = [...new Set([...expected.keys(), ...found.keys()])].filter(path => expected.get(path) !== found.get(path))

	return { ...outcome, colleagueWrites, checked: found.size, wrong }
}
