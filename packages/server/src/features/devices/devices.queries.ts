import { id, instant, type Page } from "@bcs/shared/api/common"
import type { Device, DevicesQuery } from "@bcs/shared/api/devices"
import { ApiError } from "@bcs/shared/errors"
import { sql, type SelectQueryBuilder } from "kysely"
import { z } from "zod"
import type { Context } from "@/platform/context"
import type { Tables } from "@/platform/database/db"
import { beyond, readCursor, toPage } from "@/platform/database/paging"

function selectDevices({ db, caller }: Context): SelectQueryBuilder<Tables, "devices" | "users", Device> {
	return db
		.selectFrom("devices")
		.innerJoin("users", "users.id", "devices.userId")
		.select(["devices.id", "userId", "name", "model", "os", "devices.status", "requestedAt", "decidedBy", "decidedAt", "lastIp"])
		.select(sql<Device["user"]>`json_build_object('id', users.id, 'displayName', users.display_name, 'email', users.email)`.as("user"))
		.where("devices.orgId", "=", caller.orgId)
}

export function requireDevice(context: Context, deviceId: string): Promise<Device> {
	return selectDevices(context)
		.where("devices.id", "=", deviceId)
		.executeTakeFirstOrThrow(() => new ApiError("not_found"))
}

export async function listDevices(context: Context, { status, cursor, limit }: DevicesQuery): Promise<Page<Device>> {
	const all = selectDevices(context)

	const rows = await (status ? all.where("devices.status", "in", status === "closed" ? ["rejected", "revoked"] : [status]) : all)
		.where(beyond(["requestedAt", "devices.id"], readCursor(cursor, z.tuple([instant, id])), "desc"))
		.orderBy("requestedAt", "desc")
		.orderBy("devices.id", "desc")
		.limit(limit + 1)
		.execute()

	return toPage(rows, limit, row => [row.requestedAt, row.id])
}
