import { ApiError } from "@bcs/shared/errors"
import type { Context } from "@/platform/context"
import { totalUse } from "./usage.queries"

/** Refuses a stated length before it is sent. The store and the commit check again, as other uploads may come between. */
export async function requireRoom(context: Context, bytes: number): Promise<void> {
	const [{ usedBytes, quotaBytes }, room] = await Promise.all([totalUse(context), context.room()])

	if (usedBytes + bytes > (quotaBytes ?? Infinity)) {
		throw new ApiError("storage_full", { overQuota: true })
	}

	if (bytes > room) {
		throw new ApiError("storage_full")
	}
}
