import type { ApprovedDevices, Device } from "@bcs/shared/api/devices"
import { ApiError } from "@bcs/shared/errors"
import { partition, uniq } from "es-toolkit"
import { sql } from "kysely"
import { recordAudit } from "@/core/audit/recordAudit"
import { endSessions } from "@/core/gate/sessions"
import { inTransaction, type Context, type RequestContext } from "@/platform/context"
import { awaitsApproval, requireDevice, selectDevices } from "./devices.queries"

const DECISIONS = { approve: "approved", reject: "rejected", revoke: "revoked" } as const

type Decision = keyof typeof DECISIONS

async function writeDecision(change: Context, devices: Device[], decision: Decision): Promise<void> {
	const status = DECISIONS[decision]

	await change.db
		.updateTable("devices")
		.set({ status, decidedBy: change.caller.userId, decidedAt: change.now(), announced: false })
		.where(sql<boolean>`id = any(${devices.map(device => device.id)})`)
		.execute()

	await Promise.all(
		devices.map(({ id, name, user, status: before }) =>
			recordAudit(change, `device_${decision}`, { type: "device", id }, { name, member: user.displayName, before, after: status })
		)
	)
}

/** Only those that still wait: one that a colleague has just rejected is not let in along with the rest. */
export async function approveDevices(change: Context, wanted: string[]): Promise<ApprovedDevices> {
	const ids = uniq(wanted)
	const devices = await selectDevices(change)
		.select(awaitsApproval.as("waits"))
		.where(sql<boolean>`devices.id = any(${ids})`)
		.execute()

	if (devices.length < ids.length) {
		throw new ApiError("not_found")
	}

	const [waiting, skipped] = partition(devices, device => device.waits)

	await writeDecision(change, waiting, "approve")

	return { approvedIds: waiting.map(device => device.id), skippedIds: skipped.map(device => device.id) }
}

export async function decideDevice(change: Context, id: string, decision: Decision): Promise<Device> {
	const device = await requireDevice(change, id)
	const status = DECISIONS[decision]

	if (device.status === status) {
		return device
	}

	if (decision === "reject" && device.status !== "pending") {
		throw new ApiError("wrong_state")
	}

	if (decision === "approve" && device.user.disabled) {
		throw new ApiError("wrong_state", {}, "This device's member is disabled. Enable them first.")
	}

	await writeDecision(change, [device], decision)

	if (decision === "revoke") {
		await endSessions(change.db, { id })
	}

	return requireDevice(change, id)
}

export function renameOwnDevice(context: RequestContext, name: string): Promise<Device> {
	return inTransaction(context, async change => {
		// Earlier audit entries take their name from this one's `before`, so two renamings must not both read the same.
		await change.db.selectFrom("devices").select("id").where("id", "=", change.caller.deviceId).forNoKeyUpdate().execute()

		const device = await requireDevice(change, change.caller.deviceId)

		await change.db.updateTable("devices").set({ name }).where("id", "=", device.id).execute()
		await recordAudit(change, "device_rename", { type: "device", id: device.id }, { name, before: device.name, after: name })

		return { ...device, name }
	})
}
