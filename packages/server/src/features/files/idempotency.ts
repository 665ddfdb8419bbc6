import { ApiError, invalidField } from "@bcs/shared/errors"
import type { RequestContext } from "@/platform/context"

/** Takes the key for this transaction, or gives the id of what an earlier send with it made. A concurrent send waits here. */
export async function claimKey({ db, caller, now }: RequestContext, key: string | undefined, fingerprint: string): Promise<string | null> {
	if (!key) {
		return null
	}

	if (key.length > 255) {
		throw invalidField("Idempotency-Key", "too_long")
	}

	const claim = await db
		.insertInto("idempotencyKeys")
		.values({ orgId: caller.orgId, userId: caller.userId, key, fingerprint, createdAt: now() })
		.onConflict(conflict => conflict.columns(["userId", "key"]).doUpdateSet({ key }))
		.returning(["fingerprint", "resultId"])
		.executeTakeFirstOrThrow()

	if (claim.fingerprint !== fingerprint) {
		throw new ApiError("key_reused")
	}

	return claim.resultId
}

export async function settleKey({ db, caller }: RequestContext, key: string | undefined, resultId: string): Promise<void> {
	if (key) {
		await db.updateTable("idempotencyKeys").set({ resultId }).where("userId", "=", caller.userId).where("key", "=", key).execute()
	}
}
