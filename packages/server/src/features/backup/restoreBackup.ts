import { randomUUID } from "node:crypto"
import { join } from "node:path"
import { text } from "node:stream/consumers"
import { difference } from "es-toolkit"
import { openDiskStore } from "@/platform/blobs/diskStore"
import { openObjectStore, type ObjectStore } from "@/platform/blobs/objectStore"
import { migrations } from "@/platform/database/migrations"
import { withSession } from "@/platform/database/sessionLock"
import { keyCheckOf } from "@/platform/installation/installation"
import { holdsContents, readMarkers, replaceMarkers } from "@/platform/installation/storeMarker"
import { OperatorError } from "@/platform/operatorError"
import type { ReadyConfig } from "@/platform/services"
import { DUMP, OBJECTS, runClient, sha256OfFile, type Manifest } from "./backupFolder"

const AT_ONCE = 8

async function requireUsable(folder: string, manifest: Manifest, masterKey: Buffer): Promise<void> {
	if (manifest.keyCheck !== keyCheckOf(masterKey)) {
		throw new OperatorError("This is not the master key that the backup was made with. Put that one in MASTER_KEY or master.key.")
	}

	if (difference(Object.keys(manifest.migrations), Object.keys(migrations)).length > 0) {
		throw new OperatorError("The backup was made by a newer release. Restore it with that release or a later one.")
	}

	if ((await sha256OfFile(join(folder, DUMP))) !== manifest.databaseSha256) {
		throw new OperatorError(`${join(folder, DUMP)} is damaged: its sha256 is not the recorded one.`)
	}
}

/** A database that was only migrated counts as empty, provided that the dump replaces all of its tables. */
function requireEmptyDatabase(databaseUrl: string, manifest: Manifest): Promise<void> {
	return withSession(databaseUrl, async client => {
		const finds = async (query: string): Promise<boolean> => Boolean((await client.query(query)).rowCount)

		if (!(await finds("select where to_regclass('organisations') is not null"))) {
			return
		}

		if (
			await finds(
				`select from organisations union all select from kysely_migration having count(*) > ${Object.keys(manifest.migrations).length}`
			)
		) {
			throw new OperatorError("This installation is not empty. Restore into a new DATA_DIR, or a new database and bucket.")
		}

		if (
			await finds(
				"select from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid() and usename = current_user"
			)
		) {
			throw new OperatorError("A server is running on this installation. Stop it first.")
		}
	})
}

async function requireEmptyStore(store: ObjectStore): Promise<void> {
	const markers = await readMarkers(store)
	const isUnfinishedRestore = markers.length > 0 && markers.every(marker => marker.generation === 0)

	if (!isUnfinishedRestore && (await holdsContents(store))) {
		throw new OperatorError("The store of contents is not empty. Restore into a new DATA_DIR, or a new bucket.")
	}
}

async function copyAll(source: ObjectStore, target: ObjectStore): Promise<void> {
	const keys = source.list()

	await Promise.all(
		Array.from({ length: AT_ONCE }, async () => {
			for await (const key of keys) {
				await target.put(key, source.get(key))
			}
		})
	)
}

/** Fills an empty installation. The database comes last and in one transaction, so a restore that was cut short can be run again. */
export async function restoreBackup(config: ReadyConfig, folder: string, manifest: Manifest): Promise<void> {
	await requireUsable(folder, manifest, config.masterKey)
	await requireEmptyDatabase(config.databaseUrl, manifest)

	const store = await openObjectStore(config)

	// A new identity, so that neither this database nor the original can purge the other's contents.
	const id = randomUUID()

	try {
		await requireEmptyStore(store)
		await replaceMarkers(store, { id, generation: 0 })
		await copyAll(await openDiskStore(join(folder, OBJECTS)), store)
	} finally {
		await store.close()
	}

	await text(
		runClient("psql", config.databaseUrl, [
			...["--no-psqlrc", "--quiet", "--single-transaction", "--set=ON_ERROR_STOP=1", `--file=${join(folder, DUMP)}`],
			`--command=update public.installation set id = '${id}', generation = 0, purge_paused = true`,
			"--command=analyze"
		])
	)
}
