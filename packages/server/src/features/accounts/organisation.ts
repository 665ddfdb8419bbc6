import type { Me, Organisation, UpdateOrganisationBody } from "@bcs/shared/api/accounts"
import { ApiError } from "@bcs/shared/errors"
import { requireNoConflict } from "@bcs/shared/rules/conflicts"
import { pick } from "es-toolkit"
import { sql } from "kysely"
import { mayCheckVouchers } from "@/core/access/mayCheckVouchers"
import { recordAudit } from "@/core/audit/recordAudit"
import { hasHoldingAlert, mayBeHeld } from "@/core/gate/deviceHold"
import { countWaitingRequests } from "@/core/gate/networkRequests"
import { organisationOf } from "@/core/organisation"
import { changeTree } from "@/core/tree/changeTree"
import { awaitsApproval } from "@/features/devices/devices.queries"
import { applyTrashPeriod } from "@/features/trash/trashPeriod"
import type { RequestContext } from "@/platform/context"
import { lookUp } from "@/platform/database/batched"

function toOrganisation(row: Organisation): Organisation {
	return pick(row, ["id", "name", "ipEnforced", "trashDays", "holdOnAlert", "fiscalYearStartMonth", "createdAt"])
}

const findCaller = lookUp({ deviceId: "uuid" }, (db, { deviceId }: { deviceId: string }) =>
	db
		.selectFrom("devices")
		.innerJoin("users", "users.id", "devices.userId")
		.innerJoin("organisations", "organisations.id", "users.orgId")
		.select(["email", "displayName", "role", "users.status", "voucherFolderId", "devices.name as deviceName", "requestedAt"])
		.select(["organisations.id", "organisations.name", "ipEnforced", "trashDays", "holdOnAlert", "organisations.createdAt"])
		.select(["rootFolderId", "sharedFolderId", "vouchersFolderId", "everyoneGroupId", "accountingGroupId", "storageNearlyFull"])
		.select(["voucherReadersGroupId", "fiscalYearStartMonth"])
		.select(sql<number>`(select count(*) from devices where org_id = organisations.id and ${awaitsApproval})`.as("pendingDevices"))
		.select(sql<number>`(select count(*) from shares where to_user_id = users.id and not seen)`.as("newShares"))
		.select(sql<number>`(select count(*) from alerts where org_id = organisations.id and closed_at is null)`.as("openAlerts"))
		.select(hasHoldingAlert.as("hasHoldingAlert"))
		.where("devices.id", "=", deviceId)
)

export async function describeCaller(context: RequestContext): Promise<Me> {
	const { db, caller } = context
	const row = await findCaller(db, { deviceId: caller.deviceId })

	if (!row) {
		throw new ApiError("unauthenticated")
	}

	const held = row.hasHoldingAlert && (await mayBeHeld(context, caller))

	return {
		user: { id: caller.userId, ...pick(row, ["email", "displayName", "role", "status"]) },
		organisation: toOrganisation(row),
		device: { id: caller.deviceId, name: row.deviceName, status: "approved", requestedAt: row.requestedAt, held },
		ip: caller.ip,
		...pick(row, ["rootFolderId", "sharedFolderId", "everyoneGroupId", "accountingGroupId", "voucherReadersGroupId", "newShares"]),
		mayCheckVouchers: mayCheckVouchers(caller, row),
		voucherFolderId: row.voucherFolderId ?? row.vouchersFolderId,
		lastMarkedAt: caller.lastMarkedAt,
		networkRequests: caller.role === "admin" && row.ipEnforced ? await countWaitingRequests(context) : 0,
		pendingDevices: caller.role === "admin" ? row.pendingDevices : 0,
		storageNearlyFull: caller.role === "admin" && row.storageNearlyFull,
		openAlerts: caller.role === "admin" ? row.openAlerts : 0
	}
}

export function updateOrganisation(context: RequestContext, wanted: UpdateOrganisationBody): Promise<Organisation> {
	return changeTree(context, "exclusive", async change => {
		const current = toOrganisation(await organisationOf(change))

		requireNoConflict(current, wanted)

		const keys = (["name", "trashDays", "holdOnAlert", "fiscalYearStartMonth"] as const).filter(
			key => wanted[key] !== undefined && wanted[key] !== current[key]
		)
		const after = pick(wanted, keys)

		if (keys.length > 0) {
			await change.db.updateTable("organisations").set(after).where("id", "=", current.id).execute()
			await recordAudit(change, "setting_change", { type: "organisation", id: current.id }, { before: pick(current, keys), after })
		}

		if (after.trashDays) {
			await applyTrashPeriod(change, after.trashDays)
		}

		return { ...current, ...after }
	})
}
