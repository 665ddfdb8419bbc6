import { ApiError, invalidField } from "@bcs/shared/errors"
import { sql, type Selectable } from "kysely"
import type { RequestContext } from "@/platform/context"
import type { Tables } from "@/platform/database/db"
import { precompiled } from "@/platform/database/prepared"
import { askedRows, together } from "@/platform/database/together"

type KeyRow = Selectable<Tables["idempotencyKeys"]>

const TYPES = { orgId: "uuid", userId: "uuid", key: "text", fingerprint: "text", resultId: "uuid", createdAt: "timestamptz" }

// A statement cannot take one key twice, so two sends that share a transaction fail here and are run again alone.
const upsertKeys = precompiled(
	(_db, { asks }: { asks: string }) => sql<KeyRow>`
		insert into idempotency_keys (org_id, user_id, key, fingerprint, result_id, created_at)
		select org_id, user_id, key, fingerprint, result_id, created_at from ${askedRows(asks, TYPES)} order by key
		on conflict (user_id, key) do update set result_id = coalesce(idempotency_keys.result_id, excluded.result_id)
		returning user_id, key, fingerprint, result_id`
)

const upsertKey = together(async (db, asks: KeyRow[]) => {
	const rows = await upsertKeys(db, { asks: JSON.stringify(asks) })

	return asks.map(({ userId, key }) => rows.find(row => row.userId === userId && row.key === key))
})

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

	const row = { orgId: caller.orgId, userId: caller.userId, key, fingerprint, createdAt: now().toISOString() }
	const claim = await upsertKey(db, { ...row, resultId: null })

	if (claim?.fingerprint !== fingerprint) {
		throw new ApiError("key_reused")
	}

	if (claim.resultId) {
		return claim.resultId
	}

	const resultId = await make()

	await upsertKey(db, { ...row, resultId })

	return resultId
}
