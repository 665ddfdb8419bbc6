import { ApiError, invalidField } from "@bcs/shared/errors"
import { sql } from "kysely"
import type { RequestContext } from "@/platform/context"
import { prepared } from "@/platform/database/prepared"

/** Runs `make` once for each key, and gives a resend the id that it returned. A concurrent send waits here. */
export async function onceForKey(
	{ db, caller, now }: RequestContext,
	{ key, fingerprint }: { key: string | undefined; fingerprint: string },
	make: () => Promise<string>
): Promise<string> {
	if (!key) {
		return make()
	}

	if (key.length > 255) {
		throw invalidField("Idempotency-Key", "too_long")
	}

	const upsertKey = (resultId: string | null) =>
		db
			.insertInto("idempotencyKeys")
			.values({ orgId: caller.orgId, userId: caller.userId, key, fingerprint, resultId, createdAt: now() })
			.onConflict(conflict =>
				conflict.columns(["userId", "key"]).doUpdateSet({ resultId: sql`coalesce(idempotency_keys.result_id, excluded.result_id)` })
			)
			.returning(["fingerprint", "resultId"])
			.modifyEnd(prepared)
			.executeTakeFirstOrThrow()

	const claim = await upsertKey(null)

	if (claim.fingerprint !== fingerprint) {
		throw new ApiError("key_reused")
	}

	if (claim.resultId) {
		return claim.resultId
	}

	const resultId = await make()

	await upsertKey(resultId)

	return resultId
}
