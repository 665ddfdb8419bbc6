import type { Readable } from "node:stream"
import type { AuditEntry, AuditFilter, AuditQuery } from "@bcs/shared/api/audit"
import { instant, type Page } from "@bcs/shared/api/common"
import { endOfJapanDay, formatInJapan, startOfJapanDay } from "@bcs/shared/rules/japanTime"
import { MAX_PAGE_SIZE } from "@bcs/shared/rules/limits"
import { sql } from "kysely"
import { z } from "zod"
import { personWithId } from "@/features/members/person"
import type { RequestContext } from "@/platform/context"
import { csvStream, type CsvCell } from "@/platform/csv"
import { allPages, beyond, readCursor, toPage } from "@/platform/database/paging"
import { recordAudit } from "./recordAudit"

const HEADER = [
	"ID",
	"日時 (JST)",
	"メンバー",
	"メンバーID",
	"端末",
	"端末ID",
	"IPアドレス",
	"操作",
	"対象の種類",
	"対象の名前",
	"対象ID",
	"詳細"
]

export async function listAudit(
	{ db, caller }: RequestContext,
	{ userId, action, dateFrom, dateTo, cursor, limit }: AuditQuery
): Promise<Page<AuditEntry>> {
	const rows = await db
		.selectFrom("auditEntries")
		.select(["id", "userId", "deviceId", "ip", "action", "targetType", "targetId", "detail", "at"])
		.select(personWithId("auditEntries.userId").$castTo<AuditEntry["user"]>().as("user"))
		.select(sql<string | null>`(select name from devices where id = audit_entries.device_id)`.as("deviceName"))
		.where(eb => eb.and({ orgId: caller.orgId, userId, action }))
		.where(dateFrom ? sql<boolean>`at >= ${startOfJapanDay(dateFrom)}` : sql<boolean>`true`)
		.where(dateTo ? sql<boolean>`at < ${endOfJapanDay(dateTo)}` : sql<boolean>`true`)
		.where(beyond(["at", "id"], readCursor(cursor, z.tuple([instant, z.int()])), "desc"))
		.orderBy("at", "desc")
		.orderBy("id", "desc")
		.limit(limit + 1)
		.execute()

	return toPage(rows, limit, row => [row.at, row.id])
}

async function* csvRows(context: RequestContext, filter: AuditFilter): AsyncGenerator<CsvCell[]> {
	for await (const entry of allPages(cursor => listAudit(context, { ...filter, cursor, limit: MAX_PAGE_SIZE }))) {
		const { name, ...detail } = entry.detail

		yield [
			entry.id,
			formatInJapan(entry.at, "yyyy-MM-dd HH:mm:ss"),
			entry.user?.displayName ?? null,
			entry.userId,
			entry.deviceName,
			entry.deviceId,
			entry.ip,
			entry.action,
			entry.targetType,
			typeof name === "string" ? name : null,
			entry.targetId,
			JSON.stringify(detail)
		]
	}
}

export async function exportAudit(context: RequestContext, filter: AuditFilter): Promise<Readable> {
	await recordAudit(context, "export", { type: "audit", id: context.caller.orgId }, { filter })

	return csvStream(HEADER, csvRows(context, filter))
}
