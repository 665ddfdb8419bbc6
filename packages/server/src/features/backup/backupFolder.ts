import { existsSync } from "node:fs"
import { readFile } from "node:fs/promises"
import { join } from "node:path"
import { z } from "zod"
import { keyCheckOf } from "@/platform/installation/installation"
import { OperatorError } from "@/platform/operatorError"

export const MANIFEST = "manifest.json"
export const OBJECTS = "objects"

const everyFormat = z.object({
	takenAt: z.iso.datetime(),
	keyCheck: z.string(),
	/** The sha256 of each migration that the database had been through, by name. */
	migrations: z.record(z.string(), z.string())
})

const encryptedDump = z.object({ wrappedKey: z.base64(), objectKey: z.guid(), size: z.number(), sha256: z.string() })

const manifestSchema = z.discriminatedUnion("format", [
	everyFormat.extend({ format: z.literal(1), databaseSha256: z.string() }),
	everyFormat.extend({
		format: z.literal(2),
		database: encryptedDump,
		/** The keys of objects that did not read back right. A later backup does not link to them. */
		damaged: z.array(z.string())
	})
])

export type EncryptedDump = z.infer<typeof encryptedDump>
export type Manifest = z.infer<typeof manifestSchema>

export async function readManifest(folder: string): Promise<Manifest> {
	if (!existsSync(join(folder, MANIFEST))) {
		throw new OperatorError(`${folder} is not a finished backup: it has no ${MANIFEST}.`)
	}

	try {
		return manifestSchema.parse(JSON.parse(await readFile(join(folder, MANIFEST), "utf8")))
	} catch {
		throw new OperatorError(`${join(folder, MANIFEST)} is damaged, or was written by a newer release.`)
	}
}

export function requireSameKey(manifest: Manifest, masterKey: Buffer): void {
	if (manifest.keyCheck !== keyCheckOf(masterKey)) {
		throw new OperatorError("This is not the master key that the backup was made with. Put that one in MASTER_KEY or master.key.")
	}
}
