import { randomUUID } from "node:crypto"
import { join } from "node:path"
import { text } from "node:stream/consumers"
import { difference } from "es-toolkit"
import { openDiskStore } from "@/platform/blobs/diskStore"
import { openObjectStore, type ObjectStore } from "@/platform/blobs/objectStore"
import { migrations } from "@/platform/database/migrations"
import { withSession } from "@/platform/database/sessionLock"
import { holdsContents, readMarkers, replaceMarkers } from "@/platform/installation/storeMarker"
import { OperatorError } from "@/platform/operatorError"
import type { ReadyConfig } from "@/platform/services"
import { OBJECTS, requireSameKey, type Manifest } from "./backupFolder"
import { withDump } from "./databaseDump"
import { runClient } from "./postgresClient"

const AT_ONCE = 8

/**
 * A backup cannot know what was revoked since. This runs on the dump's own tables, before any migration, so it may name only what
 * the first release had.
 */
const END_ALL_ACCESS = `
	set search_path = public;
	update sessions set ended = true;
	delete from links;
	with waiting as (update devices set status = 'pending', decided_by = null, decided_at = null where status = 'approved' returning *)
	insert into audit_entries (org_id, user_id, device_id, ip, action, target_type, target_id, detail, at)
	select org_id, user_id, id, '', 'device_request', 'device', id, jsonb_build_object('name', name, 'model', model, 'os', os, 'afterRestore', true), now()
	from waiting`

function requireKnownMigrations(manifest: Manifest): void {
	if (difference(Object.keys(manifest.migrations), Object.keys(migrations)).length > 0) {
		throw new OperatorError("The backup was made by a newer release. Restore it with that release or a later one.")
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

async function restoreContents(config: ReadyConfig, folder: string, installationId: string): Promise<void> {
	const store = await openObjectStore(config)

	try {
		await requireEmptyStore(store)
		await replaceMarkers(store, { id: installationId, generation: 0 })
		await copyAll(await openDiskStore(join(folder, OBJECTS)), store)
	} finally {
		await store.close()
	}
}

/**
 * Fills an empty installation. The database comes last and in one transaction, so a restore that was cut short can be run again.
 * `moved` says that the source has not run since the backup, so its sessions and approvals still hold.
 */
export async function restoreBackup(config: ReadyConfig, folder: string, manifest: Manifest, { moved }: { moved: boolean }): Promise<void> {
	requireSameKey(manifest, config.masterKey)
	requireKnownMigrations(manifest)

	await requireEmptyDatabase(config.databaseUrl, manifest)

	await withDump(config.masterKey, folder, manifest, async openSql => {
		// A new identity, so that neither this database nor the original can purge the other's contents.
		const id = randomUUID()

		await restoreContents(config, folder, id)

		const flags = [
			...["--no-psqlrc", "--quiet", "--single-transaction", "--set=ON_ERROR_STOP=1", "--file=-"],
			`--command=update public.installation set id = '${id}', generation = 0, purge_paused = true`,
			...(moved ? [] : [`--command=${END_ALL_ACCESS}`]),
			"--command=analyze"
		]

		await text(runClient("psql", config.databaseUrl, flags, await openSql()))
	})
}
