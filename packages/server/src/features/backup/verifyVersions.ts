import { createHash } from "node:crypto"
import { limitAsync } from "es-toolkit"
import { NIL } from "uuid"
import type { Contents } from "@/platform/blobs/contents"
import { DamagedObjectError } from "@/platform/blobs/damage"
import type { Db } from "@/platform/database/db"

export type StoredVersion = {
	id: string
	orgId: string
	name: string
	fileId: string
	number: number
	objectKey: string
	size: number
	sha256: string
}
export type Damage = StoredVersion & { cause: string }
export type Findings = { versions: number; skipped: number; damaged: Damage[] }

const AT_ONCE = 8

function versionsQuery(db: Db) {
	return db
		.selectFrom("fileVersions")
		.innerJoin("items", "items.id", "fileVersions.fileId")
		.select(["fileVersions.id", "fileVersions.orgId", "items.name", "fileId", "number", "objectKey", "fileVersions.size", "sha256"])
}

async function checkBytes(contents: Contents, version: StoredVersion): Promise<void> {
	const hash = createHash("sha256")

	for await (const bytes of await contents.read(version.orgId, version)) {
		hash.update(bytes)
	}

	if (hash.digest("hex") !== version.sha256) {
		throw new DamagedObjectError("its sha256 is not the recorded one")
	}
}

/** Calls `prepare` for each version of each file, then reads it back unless told to skip it. An unreachable store is an error, not damage. */
export async function verifyVersions(
	db: Db,
	contents: Contents,
	prepare?: (version: StoredVersion) => Promise<"read" | "skip">
): Promise<Findings> {
	const findings: Findings = { versions: 0, skipped: 0, damaged: [] }

	const verify = limitAsync(async (version: StoredVersion) => {
		try {
			if ((await prepare?.(version)) === "skip") {
				findings.skipped++
			} else {
				await checkBytes(contents, version)
			}
		} catch (error) {
			if (!(error instanceof DamagedObjectError) && (error as NodeJS.ErrnoException).code !== "EIO") {
				throw error
			}

			// It may have been purged since its page was read.
			if (await versionsQuery(db).where("fileVersions.id", "=", version.id).executeTakeFirst()) {
				findings.damaged.push({ ...version, cause: (error as Error).message })
			}
		}
	}, AT_ONCE)

	for (let after: string | undefined = NIL; after;) {
		const page: StoredVersion[] = await versionsQuery(db)
			.where("fileVersions.id", ">", after)
			.orderBy("fileVersions.id")
			.limit(1000)
			.execute()

		await Promise.all(page.map(verify))

		findings.versions += page.length
		after = page.at(-1)?.id
	}

	return findings
}
