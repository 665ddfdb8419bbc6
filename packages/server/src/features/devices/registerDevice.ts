import type { Role, SignInBody } from "@bcs/shared/api/accounts"
import type { DeviceStatus } from "@bcs/shared/api/devices"
import { sql } from "kysely"
import { recordAudit } from "@/core/audit/recordAudit"
import { hashSecret } from "@/platform/secrets"
import type { Services } from "@/platform/services"

/** True once in an organisation's life, so that its first administrator is not locked out. */
async function claimAutomaticApproval({ db }: Services, orgId: string): Promise<boolean> {
	const claimed = await db
		.updateTable("organisations")
		.set({ firstDeviceApproved: true })
		.where(eb => eb.and({ id: orgId, firstDeviceApproved: false }))
		.executeTakeFirst()

	return claimed.numUpdatedRows > 0
}

/** The device of this member and install. A new one waits for approval. */
export async function registerDevice(
	transaction: Services,
	user: { id: string; orgId: string; role: Role },
	{ installId, deviceName: name, model, os }: SignInBody,
	ip: string | null
): Promise<{ id: string; name: string; status: DeviceStatus }> {
	const isFirst = user.role === "admin" && (await claimAutomaticApproval(transaction, user.orgId))
	const now = transaction.now()

	const device = await transaction.db
		.insertInto("devices")
		.values({
			orgId: user.orgId,
			userId: user.id,
			installHash: hashSecret(installId),
			name,
			model,
			os,
			status: isFirst ? "approved" : "pending",
			requestedAt: now,
			decidedAt: isFirst ? now : null,
			lastIp: ip
		})
		.onConflict(conflict => conflict.columns(["userId", "installHash"]).doUpdateSet({ os, lastIp: ip }))
		.returning(["id", "name", "status", sql<boolean>`xmax = 0`.as("isNew")])
		.executeTakeFirstOrThrow()

	if (device.isNew) {
		await recordAudit(
			{ ...transaction, caller: { orgId: user.orgId, userId: user.id, deviceId: device.id, ip } },
			isFirst ? "device_approve" : "device_request",
			{ type: "device", id: device.id },
			{ name, model, os, automatic: isFirst || undefined }
		)
	}

	return device
}
