import type { Me, Organisation, UpdateOrganisationBody } from "@bcs/shared/api/accounts"
import { ApiError } from "@bcs/shared/errors"
import { requireNoConflict } from "@bcs/shared/rules/conflicts"
import { pick } from "es-toolkit"
import { sql } from "kysely"
import { recordAudit } from "@/core/audit/recordAudit"
import { inTransaction, type RequestContext } from "@/platform/context"
import { lookUp } from "@/platform/database/batched"

function toOrganisation(row: Organisation): Organisation {
	return pick(row, ["id", "name", "ipEnforced", "trashDays", "createdAt"])
}

const findCaller = lookUp({ deviceId: "uuid" }, (db, { deviceId }: { deviceId: string }) =>
	db
		.selectFrom("devices")
		.innerJoin("users", "users.id", "devices.userId")
		.innerJoin("organisations as own", "own.id", "users.orgId")
		.select(["email", "displayName", "role", "users.status", "voucherFolderId", "devices.name as deviceName", "requestedAt"])
		.select(["own.id", "own.name", "ipEnforced", "trashDays", "own.createdAt"])
		.select(["rootFolderId", "sharedFolderId", "vouchersFolderId", "everyoneGroupId", "accountingGroupId"])
		.select(sql<number>`(select count(*) from devices where org_id = own.id and status = 'pending')`.as("pendingDevices"))
		.where("devices.id", "=", deviceId)
)

export async function describeCaller({ db, caller }: RequestContext): Promise<Me> {
	const row = await findCaller(db, { deviceId: caller.deviceId })

	if (!row) {
		throw new ApiError("unauthenticated")
	}

	return {
		user: { id: caller.userId, ...pick(row, ["email", "displayName", "role", "status"]) },
		organisation: toOrganisation(row),
		device: { id: caller.deviceId, name: row.deviceName, status: "approved", requestedAt: row.requestedAt },
		ip: caller.ip,
		...pick(row, ["rootFolderId", "sharedFolderId", "everyoneGroupId", "accountingGroupId"]),
		voucherFolderId: row.voucherFolderId ?? row.vouchersFolderId,
		pendingDevices: caller.role === "admin" ? row.pendingDevices : 0
	}
}

export function updateOrganisation(context: RequestContext, wanted: UpdateOrganisationBody): Promise<Organisation> {
	return inTransaction(context, async change => {
		const current = toOrganisation(
			await change.db
				.selectFrom("organisations")
				.selectAll()
				.where("id", "=", change.caller.orgId)
				.forNoKeyUpdate()
				.executeTakeFirstOrThrow()
		)

		requireNoConflict(current, wanted)

		const keys = (["name", "trashDays"] as const).filter(key => wanted[key] !== undefined && wanted[key] !== current[key])
		const after = pick(wanted, keys)

		if (keys.length > 0) {
			await change.db.updateTable("organisations").set(after).where("id", "=", current.id).execute()
			await recordAudit(change, "setting_change", { type: "organisation", id: current.id }, { before: pick(current, keys), after })
		}

		return { ...current, ...after }
	})
}
