import type { AuditEntry, AuditQuery } from "@bcs/shared/api/audit"
import { id, instant, type Page } from "@bcs/shared/api/common"
import { endOfJapanDay, startOfJapanDay } from "@bcs/shared/rules/japanTime"
import { sql, type RawBuilder } from "kysely"
import { z } from "zod"
import { shownDetail } from "@/core/audit/shownDetail"
import type { RequestContext } from "@/platform/context"
import { beyond, mapPage, readCursor, toPage } from "@/platform/database/paging"

/**
 * What a member or a device was called when `entry` was written. Entries hold only ids, but each renaming is an entry too, and says
 * what the name was before. So it is the one that the next renaming replaced, or else today's.
 */
function nameAtTheTime(idColumn: string, formerName: RawBuilder<unknown>, todaysName: string): RawBuilder<string | null> {
	return sql`coalesce((
		select ${formerName} from audit_entries renaming
		where renaming.action in ('device_rename', 'member_change') and renaming.target_id = ${sql.ref(idColumn)}::text
			and renaming.id > entry.id and ${formerName} is not null
		order by renaming.id limit 1
	), ${sql.ref(todaysName)})`
}

/** A voucher's entries are under its own id, and belong to its file's history too. */
async function targetIdsOf({ db, caller }: RequestContext, targetId: string): Promise<string[]> {
	const { data: itemId } = id.safeParse(targetId)

	if (!itemId) {
		return [targetId]
	}

	const file = await db
		.selectFrom("items")
		.select("voucherId")
		.where(eb => eb.and({ id: itemId, orgId: caller.orgId }))
		.executeTakeFirst()

	return file?.voucherId ? [itemId, file.voucherId] : [itemId]
}

export async function listAudit(
	context: RequestContext,
	{ userId, deviceId, targetId, action, dateFrom, dateTo, cursor, limit }: AuditQuery
): Promise<Page<AuditEntry>> {
	const { db, caller } = context
	const targetIds = targetId ? await targetIdsOf(context, targetId) : []

	const page = db
		.selectFrom("auditEntries")
		.select(["id", "userId", "deviceId", "ip", "action", "targetType", "targetId", shownDetail(caller).as("detail"), "at"])
		.where(eb => eb.and({ orgId: caller.orgId, userId, deviceId, action }))
		// A device's entries are all its member's, so the members' index finds them.
		.$if(deviceId !== undefined, all => all.where(sql<boolean>`user_id = (select user_id from devices where id = ${deviceId})`))
		.$if(targetIds.length > 0, all => all.where("targetId", "in", targetIds))
		.where(dateFrom ? sql<boolean>`at >= ${startOfJapanDay(dateFrom)}` : sql<boolean>`true`)
		.where(dateTo ? sql<boolean>`at < ${endOfJapanDay(dateTo)}` : sql<boolean>`true`)
		.where(beyond(["at", "id"], readCursor(cursor, z.tuple([instant, z.int()])), "desc"))
		.orderBy("at", "desc")
		.orderBy("id", "desc")
		.limit(limit + 1)

	const rows = await db
		.selectFrom(page.as("entry"))
		.leftJoin("users", "users.id", "entry.userId")
		.leftJoin("devices", "devices.id", "entry.deviceId")
		.selectAll("entry")
		.select([
			"users.email",
			nameAtTheTime("entry.userId", sql`renaming.detail #>> '{before,displayName}'`, "users.displayName").as("displayName"),
			nameAtTheTime("entry.deviceId", sql`renaming.detail ->> 'before'`, "devices.name").as("deviceName")
		])
		.orderBy("entry.at", "desc")
		.orderBy("entry.id", "desc")
		.execute()

	return mapPage(
		toPage(rows, limit, row => [row.at, row.id]),
		({ displayName, ...entry }) => ({ user: entry.userId && displayName !== null ? { id: entry.userId, displayName } : null, ...entry })
	)
}
