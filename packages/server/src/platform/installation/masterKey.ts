import { randomBytes } from "node:crypto"
import { existsSync } from "node:fs"
import { link, mkdir, open, readFile, rm, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { openObjectStore } from "@/platform/blobs/objectStore"
import type { Config } from "@/platform/config/config"
import { masterKeySchema } from "@/platform/config/settings"
import { withSession } from "@/platform/database/sessionLock"
import { OperatorError } from "@/platform/operatorError"
import { holdsContents } from "./storeMarker"

export type LocatedConfig = Config & { databaseUrl: string }

export function keyFileOf({ dataDir }: Config): string {
	return join(dataDir, "master.key")
}

/** MASTER_KEY, else the key file, else null. */
export async function findMasterKey(config: Config): Promise<Buffer | null> {
	if (config.masterKey || !existsSync(keyFileOf(config))) {
		return config.masterKey
	}

	const { data: key } = masterKeySchema.safeParse((await readFile(keyFileOf(config), "utf8")).trim())

	if (!key) {
		throw new OperatorError(`${keyFileOf(config)} must hold the master key as 64 hex digits. Put your copy of it back.`)
	}

	return key
}

async function holdsData(config: LocatedConfig): Promise<boolean> {
	const isBound = await withSession(config.databaseUrl, async client => {
		const table = await client.query("select where to_regclass('installation') is not null")

		return table.rowCount === 1 && (await client.query("select from installation")).rowCount === 1
	})

	const store = await openObjectStore(config)

	return isBound || holdsContents(store).finally(store.close)
}

async function createKeyFile(config: Config): Promise<void> {
	const draft = `${keyFileOf(config)}.${process.pid}`

	await mkdir(config.dataDir, { recursive: true, mode: 0o700 })
	await writeFile(draft, `${randomBytes(32).toString("hex")}\n`, { mode: 0o600, flush: true })

	// A hard link is atomic, and never replaces a key that another command has just made.
	await link(draft, keyFileOf(config))
		.catch((error: NodeJS.ErrnoException) => (error.code === "EEXIST" ? undefined : Promise.reject(error)))
		.finally(() => rm(draft))

	const folder = await open(config.dataDir)

	await folder.sync().finally(() => folder.close())
}

/** The installation's key. A new one is made only where nothing is stored yet. */
export async function obtainMasterKey(config: LocatedConfig, onCreated: (path: string) => void): Promise<Buffer> {
	if (!(await findMasterKey(config)) && !(await holdsData(config))) {
		await createKeyFile(config)
		onCreated(keyFileOf(config))
	}

	const key = await findMasterKey(config)

	if (!key) {
		throw new OperatorError(
			`This installation holds data, but its master key is missing. Set MASTER_KEY, or put your copy back at ${keyFileOf(config)}.`
		)
	}

	return key
}
