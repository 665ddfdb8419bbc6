import { queryBuilderOn } from "@/platform/database/connect"
import { isLockTimeout, withLock } from "@/platform/database/sessionLock"
import type { Services } from "@/platform/services"
import { clockHold } from "./clockJumps"
import { confirmPairing, MISMATCHES, readInstallation } from "./installation"

const LOCK = "deleting contents"

// After this long a job ends to free its worker, and its next run continues the work.
const WAIT_FOR_BACKUP_MS = 15_000

export const PAUSED = 'Purge is paused, as this installation was restored. Check the trash, then run "bcs purge resume".'

/** Why no bytes may be deleted at present, or null. */
export async function reasonToKeepBytes(services: Services): Promise<string | null> {
	const pairing = await confirmPairing(services)

	if (pairing !== "own") {
		return MISMATCHES[pairing]
	}

	return (await readInstallation(services)).purgePaused ? PAUSED : clockHold(queryBuilderOn(services.ownerPool))
}

/** Whatever deletes stored bytes runs inside this. Gives null, with the reason logged, where `work` may not run now. */
export async function whileDeletionAllowed<Result>(services: Services, work: () => Promise<Result>): Promise<Result | null> {
	function putOff(reason: string): null {
		services.log.warn({ reason }, "deleting stored bytes was put off")

		return null
	}

	return withLock(services.config.databaseUrl, { name: LOCK, shared: true, waitMs: WAIT_FOR_BACKUP_MS }, async () => {
		const reason = await reasonToKeepBytes(services)

		return reason ? putOff(reason) : work()
	}).catch((error: unknown) => (isLockTimeout(error) ? putOff("A backup is running.") : Promise.reject(error)))
}

/** Waits for deletions under way, and holds off new ones until `work` ends. */
export function whileNothingIsDeleted<Result>(services: Services, work: () => Promise<Result>): Promise<Result> {
	return withLock(services.config.databaseUrl, { name: LOCK }, work)
}
