import type { Device } from "@bcs/shared/api/devices"
import { ApiError } from "@bcs/shared/errors"
import { recordAudit } from "@/core/audit/recordAudit"
import { endSessions } from "@/core/gate/sessions"
import { inTransaction, type Context, type RequestContext } from "@/platform/context"
import { requireDevice } from "./devices.queries"

const DECISIONS = { approve: "approved", reject: "rejected", revoke: "revoked" } as const

export async function decideDevice(change: Context, id: string, decision: keyof typeof DECISIONS): Promise<Device> {
	const device = await requireDevice(change, id)
	const status = DECISIONS[decision]

	if (device.status === status) {
		return device
	}

	if (decision === "reject" && device.status !== "pending") {
		throw new ApiError("wrong_state")
	}

	await change.db
		.updateTable("devices")
		.set({ status, decidedBy: change.caller.userId, decidedAt: change.now() })
		.where("id", "=", id)
		.execute()

	if (decision === "revoke") {
		await endSessions(change.db, { id })
	}

	await recordAudit(
		change,
		`device_${decision}`,
		{ type: "device", id },
		{ name: device.name, member: device.user.displayName, before: device.status, after: status }
	)

	return requireDevice(change, id)
}

export function renameOwnDevice(context: RequestContext, name: string): Promise<Device> {
	return inTransaction(context, async change => {
		const device = await requireDevice(change, change.caller.deviceId)

		await change.db.updateTable("devices").set({ name }).where("id", "=", device.id).execute()
		await recordAudit(change, "device_rename", { type: "device", id: device.id }, { name, before: device.name, after: name })

		return { ...device, name }
	})
}
