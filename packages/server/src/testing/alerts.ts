import { chunk, range } from "es-toolkit"
import { detectAlerts } from "@/features/alerts/detectAlerts"
import type { Client } from "./client"
import { startFrozenCompany } from "./restoration"
import type { TestServer } from "./server"

export const MINUTE = 60_000

export async function inBatches<Given, Result>(all: Given[], work: (each: Given) => Promise<Result>) {
	const results: Result[] = []

	for (const batch of chunk(all, 10)) {
		results.push(...(await Promise.all(batch.map(work))))
	}

	return results
}

export function addFiles(client: Client, folder: string | { id: string }, count: number) {
	return inBatches(range(count), number => client.upload(folder, `${number}.txt`))
}

export function overwrite(client: Client, files: { folderId: string; name: string }[]) {
	return inBatches(files, file => client.upload(file.folderId, file.name, "scrambled"))
}

/** A company with a folder of the administrator's files, which the member can edit. */
export async function startWatchedCompany(fileCount: number, given?: TestServer) {
	const company = await startFrozenCompany(given)
	const folder = await company.admin.createFolder("Contracts", company.admin.shared)
	const files = await addFiles(company.admin, folder, fileCount)

	await company.wait(1000)

	return {
		...company,
		folder,
		files,
		/** The alerts once detection has caught up, the latest first. */
		async alerts(query = "") {
			await detectAlerts(company.server.services)

			return company.admin.list(`/alerts${query}`)
		}
	}
}
