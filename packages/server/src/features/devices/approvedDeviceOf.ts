import type { Db } from "@/platform/database/db"
import { hashSecret } from "@/platform/secrets"

/** The id of this member's device on this install, if it is approved. */
export async function approvedDeviceOf(db: Db, userId: string, installId: string): Promise<string | null> {
	const device = await db
		.selectFrom("devices")
		.select("id")
		.where(eb => eb.and({ userId, installHash: hashSecret(installId), status: "approved" }))
		.executeTakeFirst()

	return device?.id ?? null
}
