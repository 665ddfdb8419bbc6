import { Readable } from "node:stream"
import type { AuditEntry, AuditExportQuery } from "@bcs/shared/api/audit"
import { detailFacts, sentenceOf, type AuditReader } from "@bcs/shared/audit/describeEntry"
import { AUDIT_WORDS } from "@bcs/shared/audit/words"
import { formatInJapan } from "@bcs/shared/rules/japanTime"
import { recordAudit } from "@/core/audit/recordAudit"
import type { RequestContext } from "@/platform/context"
import { csvLines, type CsvCell } from "@/platform/csv"
import { eachPage } from "@/platform/database/paging"
import { listAudit } from "./readAudit"

// Kept small, since turning a page into text blocks the event loop.
const ROWS_AT_ONCE = 500

type Column = { ja: string; en: string; cell: (entry: AuditEntry, reader: AuditReader) => CsvCell }

function formatTime(at: string): string {
	return formatInJapan(at, "yyyy-MM-dd HH:mm:ss")
}

function readableDetail(entry: AuditEntry, reader: AuditReader): string {
	return detailFacts(reader, entry)
		.filter(({ field }) => field !== "name")
		.map(({ label, value }) => `${label}: ${value}`)
		.join(" / ")
}

/** Programs read the first twelve by position, so a new one goes at the end. */
const COLUMNS: Column[] = [
	{ ja: "ID", en: "ID", cell: entry => entry.id },
	{ ja: "日時 (JST)", en: "Time (JST)", cell: entry => formatTime(entry.at) },
	{ ja: "メンバー", en: "Member", cell: entry => entry.user?.displayName ?? null },
	{ ja: "メンバーID", en: "Member ID", cell: entry => entry.userId },
	{ ja: "端末", en: "Device", cell: entry => entry.deviceName },
	{ ja: "端末ID", en: "Device ID", cell: entry => entry.deviceId },
	{ ja: "IPアドレス", en: "IP address", cell: entry => entry.ip },
	{ ja: "操作", en: "Action code", cell: entry => entry.action },
	{ ja: "対象の種類", en: "Target type", cell: entry => entry.targetType },
	{ ja: "対象の名前", en: "Target name", cell: ({ detail }) => (typeof detail.name === "string" ? detail.name : null) },
	{ ja: "対象ID", en: "Target ID", cell: entry => entry.targetId },
	{ ja: "詳細", en: "Detail (JSON)", cell: ({ detail }) => JSON.stringify({ ...detail, name: undefined }) },
	{ ja: "メールアドレス", en: "Email address", cell: entry => entry.email },
	{ ja: "操作名", en: "Action", cell: (entry, { words }) => words.actions[entry.action].label },
	{ ja: "内容", en: "Description", cell: (entry, reader) => sentenceOf(reader, entry) },
	{ ja: "補足", en: "Details", cell: readableDetail }
]

async function* csvPages(context: RequestContext, { language, ...filter }: AuditExportQuery): AsyncGenerator<Buffer> {
	const reader = { words: AUDIT_WORDS[language], formatTime }

	yield csvLines([COLUMNS.map(column => column[language])], { isHeader: true })

	for await (const { items } of eachPage(cursor => listAudit(context, { ...filter, cursor, limit: ROWS_AT_ONCE }))) {
		yield csvLines(items.map(entry => COLUMNS.map(({ cell }) => cell(entry, reader))))
	}
}

export async function exportAudit(context: RequestContext, query: AuditExportQuery): Promise<Readable> {
	await recordAudit(context, "export", { type: "audit", id: context.caller.orgId }, { filter: { ...query, language: undefined } })

	return Readable.from(csvPages(context, query), { objectMode: false })
}
