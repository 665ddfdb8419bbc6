import { Readable } from "node:stream"
import type { AuditEntry, AuditFilter, AuditQuery } from "@bcs/shared/api/audit"
import { instant, type Page } from "@bcs/shared/api/common"
import { endOfJapanDay, formatInJapan, startOfJapanDay } from "@bcs/shared/rules/japanTime"
import { sql } from "kysely"
import { z } from "zod"
import { recordAudit } from "@/core/audit/recordAudit"
import type { RequestContext } from "@/platform/context"
import { csvLines, type CsvCell } from "@/platform/csv"
import { beyond, eachPage, mapPage, readCursor, toPage } from "@/platform/database/paging"

// Kept small, since turning a page into text blocks the event loop.
const ROWS_AT_ONCE = 500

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
	const page = db
		.selectFrom("auditEntries")
		.select(["id", "userId", "deviceId", "ip", "action", "targetType", "targetId", "detail", "at"])
		.where(eb => eb.and({ orgId: caller.orgId, userId, action }))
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
		.select(["users.displayName", "devices.name as deviceName"])
		.orderBy("entry.at", "desc")
		.orderBy("entry.id", "desc")
		.execute()

	return mapPage(
		toPage(rows, limit, row => [row.at, row.id]),
		({ displayName, ...entry }) => ({ user: entry.userId && displayName !== null ? { id: entry.userId, displayName } : null, ...entry })
	)
}

function csvRow(entry: AuditEntry): CsvCell[] {
	const { name, ...detail } = entry.detail

	return [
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

async function* csvPages(context: RequestContext, filter: AuditFilter): AsyncGenerator<Buffer> {
	yield csvLines([HEADER], { isHeader: true })

	for await (const { items } of eachPage(cursor => listAudit(context, { ...filter, cursor, limit: ROWS_AT_ONCE }))) {
		yield csvLines(items.map(csvRow))
	}
}

export async function exportAudit(context: RequestContext, filter: AuditFilter): Promise<Readable> {
	await recordAudit(context, "export", { type: "audit", id: context.caller.orgId }, { filter })

	return Readable.from(csvPages(context, filter), { objectMode: false })
}
