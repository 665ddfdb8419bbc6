import { createHash } from "node:crypto"
import { mkdir, readdir } from "node:fs/promises"
import { join, relative } from "node:path"
import { mapValues, memoize, uniq } from "es-toolkit"
import { sql } from "kysely"
import { createContents } from "@/platform/blobs/contents"
import { openDiskStore } from "@/platform/blobs/diskStore"
import { storeKeyOf } from "@/platform/blobs/objectKeys"
import type { ObjectStore } from "@/platform/blobs/objectStore"
import { queryBuilderOn } from "@/platform/database/connect"
import type { Db } from "@/platform/database/db"
import { migrations } from "@/platform/database/migrations"
import { whileNothingIsDeleted } from "@/platform/installation/deletionGuard"
import { keyCheckOf } from "@/platform/installation/installation"
import { OperatorError } from "@/platform/operatorError"
import type { Services } from "@/platform/services"
import { MANIFEST, OBJECTS, type Manifest } from "./backupFolder"
import { writeDump } from "./databaseDump"
import { openLinker, type Linker } from "./linkObjects"
import { verifyVersions, type Findings, type StoredVersion } from "./verifyVersions"

export function migrationDigests(): Record<string, string> {
	return mapValues(migrations, statements => createHash("sha256").update(statements).digest("hex"))
}

/** Copies each version's bytes as they are stored, still encrypted, and reads the copy back. What is linked was read back before. */
function copyContents({ store, config }: Services, snapshot: Db, target: ObjectStore, linker: Linker | undefined): Promise<Findings> {
	const copy = createContents({
		store: target,
		masterKey: config.masterKey,
		wrappedKeyOf: async orgId =>
			(await snapshot.selectFrom("organisations").select("wrappedKey").where("id", "=", orgId).executeTakeFirstOrThrow()).wrappedKey
	})

	async function take(version: StoredVersion): Promise<"read" | "skip"> {
		if (await linker?.link(version)) {
			return "skip"
		}

		const key = storeKeyOf(version.orgId, version.objectKey)

		await target.put(key, store.get(key))

		return "read"
	}

	// A restored version shares its bytes with an earlier one, so two can ask for the same object at once.
	const takeOnce = memoize(take, { getCacheKey: version => version.objectKey })

	return verifyVersions(snapshot, copy, takeOnce).finally(copy.close)
}

/** The database at one instant and every byte that it names, while the server goes on working. */
export async function backUp(services: Services, folder: string, linkFrom?: string): Promise<Findings> {
	const { config, ownerPool, now } = services

	if (!relative(join(config.dataDir, OBJECTS), folder).startsWith("..")) {
		throw new OperatorError("A backup cannot lie among the contents that it copies.")
	}

	await mkdir(folder, { recursive: true, mode: 0o700 })

	if ((await readdir(folder)).some(name => name !== "lost+found")) {
		throw new OperatorError(`${folder} is not empty. Give each backup a folder of its own.`)
	}

	const target = await openDiskStore(folder)
	const linker = linkFrom ? await openLinker(linkFrom, folder, config.masterKey) : undefined

	return whileNothingIsDeleted(services, () =>
		queryBuilderOn(ownerPool)
			.transaction()
			.setIsolationLevel("repeatable read")
			.execute(async snapshot => {
				const takenAt = now().toISOString()
				const { rows } = await sql<{ id: string }>`select pg_export_snapshot() as id`.execute(snapshot)

				const database = await writeDump(config, folder, rows[0]?.id ?? "")
				const findings = await copyContents(services, snapshot, await openDiskStore(join(folder, OBJECTS)), linker)

				await linker?.sync()

				const manifest: Manifest = {
					format: 2,
					takenAt,
					keyCheck: keyCheckOf(config.masterKey),
					migrations: migrationDigests(),
					database,
					damaged: uniq(findings.damaged.map(version => version.objectKey))
				}

				// Last, so that a backup that was cut short is never taken for a whole one.
				await target.put(MANIFEST, [Buffer.from(`${JSON.stringify(manifest, null, "\t")}\n`)])

				return findings
			})
	)
}
