import { inTransaction } from "@/platform/context"
import { whileDeletionAllowed } from "@/platform/installation/deletionGuard"
import type { Job } from "@/platform/jobs/job"
import type { Services } from "@/platform/services"

/** Forgets an upload and removes its parts. A file that it has made stays. What a crash leaves in between, the orphan sweep takes. */
export async function discardUpload(services: Services, id: string): Promise<void> {
	const parts = await inTransaction(services, async ({ db }) => {
		// The lock waits for a part that is being committed, so that it is not missed.
		await db.selectFrom("uploads").select("id").where("id", "=", id).forUpdate().execute()

		const dropped = await db.deleteFrom("uploadParts").where("uploadId", "=", id).returning(["orgId", "objectKey"]).execute()

		await db.deleteFrom("uploads").where("id", "=", id).execute()

		return dropped
	})

	for (const { orgId, objectKey } of parts) {
		await services.contents.remove(orgId, objectKey)
	}
}

export async function sweepUploads(services: Services): Promise<void> {
	const expired = await services.db.selectFrom("uploads").select("id").where("expiresAt", "<=", services.now().toISOString()).execute()

	if (expired.length > 0) {
		await whileDeletionAllowed(services, async () => {
			for (const { id } of expired) {
				await discardUpload(services, id)
			}
		})
	}
}

export const sweepUploadsJob: Job<unknown> = {
	name: "sweep_uploads",
	workerPool: "general",
	maxAttempts: 1,
	schedule: "17 * * * *",
	run: sweepUploads
}
