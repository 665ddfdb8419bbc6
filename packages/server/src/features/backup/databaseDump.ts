import { createHash } from "node:crypto"
import { createReadStream } from "node:fs"
import { join } from "node:path"
import { pipeline as connect, type Readable } from "node:stream"
import { pipeline } from "node:stream/promises"
import { createGunzip } from "node:zlib"
import { createContents, type Contents } from "@/platform/blobs/contents"
import { DamagedObjectError } from "@/platform/blobs/damage"
import { openDiskStore } from "@/platform/blobs/diskStore"
import { newOrganisationKey } from "@/platform/blobs/keys"
import { OperatorError } from "@/platform/operatorError"
import type { ReadyConfig } from "@/platform/services"
import type { EncryptedDump, Manifest } from "./backupFolder"
import { runClient } from "./postgresClient"

/** The dump is an object like a file's. This name stands where an organisation's id would, so it lies in the folder of that name. */
const OWNER = "database"

// Previews are made again on demand, so neither their rows nor their bytes are kept. The register of issuers is public, and large.
const LEFT_EMPTY = ["previews", "invoice_issuers", "issuer_imports"].map(table => `--exclude-table-data=${table}`)

const DUMP_FLAGS = ["--no-owner", "--no-privileges", "--clean", "--if-exists", "--encoding=UTF8", ...LEFT_EMPTY]

async function withContents<Result>(
	folder: string,
	masterKey: Buffer,
	wrappedKey: string,
	work: (contents: Contents) => Promise<Result>
): Promise<Result> {
	const contents = createContents({
		store: await openDiskStore(folder),
		masterKey,
		wrappedKeyOf: async () => Buffer.from(wrappedKey, "base64")
	})

	return work(contents).finally(contents.close)
}

async function requireSha256(folder: string, bytes: () => Promise<Readable> | Readable, sha256: string): Promise<void> {
	const hash = createHash("sha256")

	try {
		await pipeline(await bytes(), hash)

		if (hash.digest("hex") !== sha256) {
			throw new DamagedObjectError("its sha256 is not the recorded one")
		}
	} catch (error) {
		throw error instanceof DamagedObjectError ? new OperatorError(`The database in ${folder} is damaged: ${error.what}.`) : error
	}
}

/** Dumps an exported snapshot, compressed and encrypted under the master key, and reads it back. */
export function writeDump({ databaseUrl, masterKey }: ReadyConfig, folder: string, snapshotId: string): Promise<EncryptedDump> {
	const wrappedKey = newOrganisationKey(masterKey, OWNER).toString("base64")

	return withContents(folder, masterKey, wrappedKey, async contents => {
		const stored = await contents.write(
			OWNER,
			runClient("pg_dump", databaseUrl, [...DUMP_FLAGS, "--compress=1", `--snapshot=${snapshotId}`])
		)

		await requireSha256(folder, () => contents.read(OWNER, stored), stored.sha256)

		return { wrappedKey, ...stored }
	})
}

/** Checks the whole dump, and only then runs `work`, which can open its SQL. */
export async function withDump(
	masterKey: Buffer,
	folder: string,
	manifest: Manifest,
	work: (openSql: () => Promise<Readable>) => Promise<void>
): Promise<void> {
	if (manifest.format === 1) {
		const open = async (): Promise<Readable> => createReadStream(join(folder, "database.sql"))

		await requireSha256(folder, open, manifest.databaseSha256)

		return work(open)
	}

	const { database } = manifest

	return withContents(folder, masterKey, database.wrappedKey, async contents => {
		const open = (): Promise<Readable> => contents.read(OWNER, database)

		await requireSha256(folder, open, database.sha256)

		// A failure reaches the reader as the error of the last stream.
		return work(async () => connect(await open(), createGunzip(), () => undefined))
	})
}
