import type { Me, Organisation, UpdateOrganisationBody } from "@bcs/shared/api/accounts"
import { pick } from "es-toolkit"
import { sql, type Selectable } from "kysely"
import { recordAudit } from "@/features/audit/recordAudit"
import { inTransaction, type Context, type RequestContext } from "@/platform/context"
import type { Tables } from "@/platform/database/db"

export function organisationOf({ db, caller }: Context): Promise<Selectable<Tables["organisations"]>> {
	return db.selectFrom("organisations").selectAll().where("id", "=", caller.orgId).executeTakeFirstOrThrow()
}

function toOrganisation(row: Selectable<Tables["organisations"]>): Organisation {
	return pick(row, ["id", "name", "ipEnforced", "trashDays", "createdAt"])
}

export async function describeCaller(context: RequestContext): Promise<Me> {
	const { db, caller } = context
	const organisation = await organisationOf(context)

	const row = await db
		.selectFrom("devices")
		.innerJoin("users", "users.id", "devices.userId")
		.select(["email", "displayName", "role", "users.status", "voucherFolderId", "name", "requestedAt"])
		.select(sql<number>`(select count(*) from devices where org_id = ${caller.orgId} and status = 'pending')`.as("pendingDevices"))
		.where("devices.id", "=", caller.deviceId)
		.executeTakeFirstOrThrow()

	return {
		user: { id: caller.userId, ...pick(row, ["email", "displayName", "role", "status"]) },
		organisation: toOrganisation(organisation),
		device: { id: caller.deviceId, name: row.name, status: "approved", requestedAt: row.requestedAt },
		ip: caller.ip,
		...pick(organisation, ["rootFolderId", "sharedFolderId", "everyoneGroupId", "accountingGroupId"]),
		voucherFolderId: row.voucherFolderId ?? organisation.vouchersFolderId,
		pendingDevices: caller.role === "admin" ? row.pendingDevices : 0
	}
}

export function updateOrganisation(context: RequestContext, wanted: UpdateOrganisationBody): Promise<Organisation> {
	return inTransaction(context, async change => {
		const current = toOrganisation(await organisationOf(change))
		const keys = (["name", "trashDays"] as const).filter(key => wanted[key] !== undefined && wanted[key] !== current[key])
		const after = pick(wanted, keys)

		if (keys.length > 0) {
			await change.db.updateTable("organisations").set(after).where("id", "=", current.id).execute()
			await recordAudit(change, "setting_change", { type: "organisation", id: current.id }, { before: pick(current, keys), after })
		}

		return { ...current, ...after }
	})
}
