import { id, instant, type Page } from "@bcs/shared/api/common"
import type { Device, DevicesQuery } from "@bcs/shared/api/devices"
import { ApiError } from "@bcs/shared/errors"
import { matcherFor } from "@bcs/shared/rules/text"
import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely"
import { z } from "zod"
import type { Context } from "@/platform/context"
import type { Tables } from "@/platform/database/db"
import { beyond, readCursor, toPage } from "@/platform/database/paging"

/** For a row of `devices`. A disabled member's device is offered to nobody until they are enabled again. */
export const awaitsApproval = sql<boolean>`(
	devices.status = 'pending' and exists (select from users where id = devices.user_id and status = 'active')
)`

const member = sql<Device["user"]>`json_build_object(
	'id', users.id, 'displayName', users.display_name, 'email', users.email, 'disabled', users.status = 'disabled'
)`

export function selectDevices({ db, caller }: Context): SelectQueryBuilder<Tables, "devices" | "users", Device> {
	return db
		.selectFrom("devices")
		.innerJoin("users", "users.id", "devices.userId")
		.select(["devices.id", "userId", "name", "model", "os", "devices.status", "requestedAt", "decidedBy", "decidedAt", "lastIp"])
		.select(["lastSeenAt", member.as("user")])
		.where("devices.orgId", "=", caller.orgId)
}

export function requireDevice(context: Context, deviceId: string): Promise<Device> {
	return selectDevices(context)
		.where("devices.id", "=", deviceId)
		.executeTakeFirstOrThrow(() => new ApiError("not_found"))
}

/** A company has few enough devices to fold their names here, by the rule of every other search. */
async function idsMatching(context: Context, typed: string): Promise<string[]> {
	const matches = matcherFor(typed)

	const devices = await selectDevices(context)
		.clearSelect()
		.select(["devices.id", sql<string>`concat_ws(chr(1), users.display_name, users.email, name, model, os)`.as("names")])
		.execute()

	return devices.filter(({ names }) => matches([names])).map(device => device.id)
}

function hasStatus(status: DevicesQuery["status"]): RawBuilder<boolean> {
	if (status === "pending") {
		return awaitsApproval
	}

	return status ? sql`devices.status = any(${status === "closed" ? ["rejected", "revoked"] : [status]})` : sql`true`
}

export async function listDevices(context: Context, { status, q, userId, cursor, limit }: DevicesQuery): Promise<Page<Device>> {
	const rows = await selectDevices(context)
		.where(eb => eb.and({ userId }))
		.where(hasStatus(status))
		.where(q ? sql<boolean>`devices.id = any(${await idsMatching(context, q)})` : sql<boolean>`true`)
		.where(beyond(["requestedAt", "devices.id"], readCursor(cursor, z.tuple([instant, id])), "desc"))
		.orderBy("requestedAt", "desc")
		.orderBy("devices.id", "desc")
		.limit(limit + 1)
		.execute()

	return toPage(rows, limit, row => [row.requestedAt, row.id])
}
