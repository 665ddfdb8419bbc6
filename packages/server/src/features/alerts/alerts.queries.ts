import type { Role } from "@bcs/shared/api/accounts"
import type { Alert, AlertsQuery } from "@bcs/shared/api/alerts"
import { id, instant, type Page } from "@bcs/shared/api/common"
import { ApiError } from "@bcs/shared/errors"
import { sql, type Expression, type SqlBool } from "kysely"
import { z } from "zod"
import { hasHoldingAlert, mayBeHeld } from "@/core/gate/deviceHold"
import { personWithId } from "@/core/person"
import type { Context } from "@/platform/context"
import { beyond, readCursor, toPage } from "@/platform/database/paging"

const deviceOf = sql<Alert["device"]>`json_build_object(
	'id', devices.id, 'name', devices.name, 'model', model, 'os', os, 'status', devices.status, 'lastIp', last_ip
)`

/** The latest first. */
async function findAlerts(context: Context, condition: Expression<SqlBool>, limit: number): Promise<Alert[]> {
	const rows = await context.db
		.selectFrom("alerts")
		.innerJoin("devices", "devices.id", "alerts.deviceId")
		.innerJoin("organisations", "organisations.id", "alerts.orgId")
		.select(["alerts.id", "kind", "fileCount as count", "startedAt as from", "lastAt as to", "raisedAt", "outcome", "closedAt"])
		.select([personWithId("devices.userId").as("user"), personWithId("closedBy").as("closedBy"), deviceOf.as("device")])
		.select(sql<Role>`(select role from users where id = devices.user_id)`.as("role"))
		.select(sql<boolean>`holds and closed_at is null and devices.status = 'approved' and ${hasHoldingAlert}`.as("holds"))
		.where("alerts.orgId", "=", context.caller.orgId)
		.where(condition)
		.orderBy("raisedAt", "desc")
		.orderBy("alerts.id", "desc")
		.limit(limit)
		.execute()

	return Promise.all(
		rows.map(async ({ role, holds, ...alert }) => ({
			...alert,
			status: alert.closedAt ? "closed" : "open",
			held: holds && (await mayBeHeld(context, { userId: alert.user.id, role }))
		}))
	)
}

export async function requireAlert(context: Context, alertId: string): Promise<Alert> {
	const [alert] = await findAlerts(context, sql`alerts.id = ${alertId}`, 1)

	if (!alert) {
		throw new ApiError("not_found")
	}

	return alert
}

export async function listAlerts(context: Context, { status, cursor, limit }: AlertsQuery): Promise<Page<Alert>> {
	const hasStatus = { open: sql`closed_at is null`, closed: sql`closed_at is not null`, any: sql`true` }[status ?? "any"]
	const isLater = beyond(["raisedAt", "alerts.id"], readCursor(cursor, z.tuple([instant, id])), "desc")

	return toPage(await findAlerts(context, sql`${hasStatus} and ${isLater}`, limit + 1), limit, alert => [alert.raisedAt, alert.id])
}
