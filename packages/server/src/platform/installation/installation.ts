import { randomUUID } from "node:crypto"
import type { Selectable } from "kysely"
import { queryBuilderOn } from "@/platform/database/connect"
import type { Tables } from "@/platform/database/db"
import { withLock } from "@/platform/database/sessionLock"
import type { Job } from "@/platform/jobs/job"
import { OperatorError } from "@/platform/operatorError"
import { deriveKey } from "@/platform/secrets"
import type { Services } from "@/platform/services"
import { holdsContents, readMarkers, replaceMarkers } from "./storeMarker"

export type Installation = Selectable<Tables["installation"]>

/** Whether the database belongs with the stored contents. */
export type Pairing = "own" | "older" | "foreign"

type Parts = Pick<Services, "config" | "ownerPool" | "store" | "log">

export const MISMATCHES: Record<Exclude<Pairing, "own">, string> = {
	older: "The database is older than the stored contents, and does not know their latest files.",
	foreign:
		"The database and the stored contents do not belong together. " +
		"Check DATABASE_URL, DATA_DIR and S3_BUCKET, and that the contents' volume is mounted."
}

export function keyCheckOf(masterKey: Buffer): string {
	return deriveKey(masterKey, "key check").toString("hex")
}

export function readInstallation({ ownerPool }: Parts): Promise<Installation> {
	return queryBuilderOn(ownerPool).selectFrom("installation").selectAll().executeTakeFirstOrThrow()
}

/** Binds a new database to this master key and to its empty store, and refuses any other key from then on. */
export async function enterInstallation(parts: Parts): Promise<void> {
	const keyCheck = keyCheckOf(parts.config.masterKey)

	await queryBuilderOn(parts.ownerPool)
		.insertInto("installation")
		.values({ id: randomUUID(), keyCheck })
		.onConflict(conflict => conflict.doNothing())
		.execute()

	const installation = await readInstallation(parts)

	if (installation.keyCheck !== keyCheck) {
		throw new OperatorError("This is not the master key that the data was stored with. Put the right one in MASTER_KEY or master.key.")
	}

	if (installation.generation === 0) {
		await confirmPairing(parts)
	}
}

async function pairingOf(parts: Parts): Promise<Pairing> {
	const { id, generation } = await readInstallation(parts)
	const markers = await readMarkers(parts.store)

	if (markers.length === 0) {
		const inUse = await queryBuilderOn(parts.ownerPool).selectFrom("fileVersions").select("id").limit(1).executeTakeFirst()

		return inUse || (await holdsContents(parts.store)) ? "foreign" : "own"
	}

	if (markers.some(marker => marker.id !== id)) {
		return "foreign"
	}

	return markers.some(marker => marker.generation > generation) ? "older" : "own"
}

/** The database's generation goes up first, so a crash between the two steps never makes it look older than the store. */
async function advance({ ownerPool, store }: Parts): Promise<void> {
	const marker = await queryBuilderOn(ownerPool)
		.updateTable("installation")
		.set(eb => ({ generation: eb("generation", "+", 1) }))
		.returning(["id", "generation"])
		.executeTakeFirstOrThrow()

	await replaceMarkers(store, marker)
}

/** Compares the database with the store's marker. If they match, both move to the next generation, so earlier copies become "older". */
export function confirmPairing(parts: Parts): Promise<Pairing> {
	return withLock(parts.config.databaseUrl, { name: "store mark" }, async () => {
		const pairing = await pairingOf(parts)

		if (pairing === "own") {
			// A full disk must not stop the purge that would free it.
			await advance(parts).catch((err: unknown) => parts.log.warn({ err }, "the contents' marker could not be renewed"))
		}

		return pairing
	})
}

/** The operator confirms that this database belongs with the stored contents. */
export function adoptContents(parts: Parts): Promise<void> {
	return withLock(parts.config.databaseUrl, { name: "store mark" }, async () => {
		// The new id makes the replaced database "foreign" to this store.
		await queryBuilderOn(parts.ownerPool).updateTable("installation").set({ id: randomUUID() }).execute()
		await advance(parts)
	})
}

export const confirmPairingJob: Job<unknown> = {
	name: "confirm_pairing",
	workerPool: "general",
	maxAttempts: 1,
	schedule: "* * * * *",
	async run(services) {
		await confirmPairing(services)
	}
}
