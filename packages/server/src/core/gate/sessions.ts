import { ApiError } from "@bcs/shared/errors"
import type { FastifyRequest } from "fastify"
import { recordAudit } from "@/core/audit/recordAudit"
import { inTransaction } from "@/platform/context"
import type { Db } from "@/platform/database/db"
import { hashSecret } from "@/platform/secrets"
import type { Services } from "@/platform/services"

export function bearerHash({ headers }: FastifyRequest): Buffer {
	const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? "")?.[1]

	if (!token) {
		throw new ApiError("unauthenticated")
	}

	return hashSecret(token)
}

export async function endSessions(db: Db, of: { userId: string } | { id: string }, except?: Buffer): Promise<void> {
	await db
		.updateTable("sessions")
		.set({ ended: true })
		.where(
			"deviceId",
			"in",
			db
				.selectFrom("devices")
				.select("id")
				.where(eb => eb.and(of))
		)
		.where("tokenHash", "is distinct from", except ?? null)
		.execute()
}

/** Works for any token, so that a pending, revoked or blocked device can leave too. */
export function signOut(services: Services, tokenHash: Buffer, ip: string | null): Promise<void> {
	return inTransaction(services, async change => {
		const session = await change.db
			.deleteFrom("sessions")
			.using("devices")
			.whereRef("devices.id", "=", "sessions.deviceId")
			.where("tokenHash", "=", tokenHash)
			.returning(["sessions.orgId", "sessions.deviceId", "devices.userId"])
			.executeTakeFirstOrThrow(() => new ApiError("unauthenticated"))

		await recordAudit({ ...change, caller: { ...session, ip } }, "sign_out", { type: "device", id: session.deviceId })
	})
}
