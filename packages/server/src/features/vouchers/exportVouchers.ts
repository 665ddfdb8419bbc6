import type { Voucher, VoucherFilter, VoucherTotals } from "@bcs/shared/api/vouchers"
import { splitExtension } from "@bcs/shared/rules/names"
import { windowsName } from "@bcs/shared/rules/windowsNames"
import { groupBy } from "es-toolkit"
import mimeTypes from "mime"
import { LEFT_OUT_TEXT } from "@/core/access/leftOutNotice"
import { recordAudit } from "@/core/audit/recordAudit"
import type { RequestContext } from "@/platform/context"
import { csvLines, type CsvCell } from "@/platform/csv"
import { eachPage } from "@/platform/database/paging"
import { createSpool, type Spool } from "@/platform/spool"
import type { ZipEntry } from "@/platform/zip"
import { withBytes, type StoredEntry } from "@/platform/zipEntries"
import { HISTORY_HEADER, historyRow, INDEX_HEADER, indexRow, PARTIAL_NOTICE, type ExportedFile } from "./exportTables"
import { searchVouchers, totalVouchers } from "./searchVouchers"
import { selectEdits, toEdit } from "./voucherHistory"

const BATCH = 500

/** Such as files/000012_20270106_さくら商事_5500.pdf: short, and of characters that Windows takes. */
export function pathOf(serial: number, voucher: Voucher, version: { id: string; number: number; mime: string }): string {
	const own = splitExtension(voucher.name).extension
	const byType = version.mime === "application/octet-stream" ? null : mimeTypes.getExtension(version.mime)
	const extension = byType && mimeTypes.getType(own) !== version.mime ? `.${byType}` : own
	const counterparty = Array.from(voucher.counterparty ?? "")
		.slice(0, 40)
		.join("")
	const stem = [String(serial).padStart(6, "0"), voucher.txDate?.replaceAll("-", ""), counterparty, voucher.amountYen?.toString()]
		.filter(Boolean)
		.join("_")
	const [folder, ending] = version.id === voucher.currentVersionId ? ["files", ""] : ["earlier", `_v${version.number}`]

	return `${folder}/${windowsName(stem + ending + extension)}`
}

/** Vouchers with their versions and history, each batch as of one instant. No connection is held while bytes stream. */
function readBatch(context: RequestContext, filter: VoucherFilter, cursor: string | undefined) {
	return context.db
		.transaction()
		.setIsolationLevel("repeatable read")
		.execute(async db => {
			const page = await searchVouchers({ ...context, db }, { ...filter, cursor, limit: BATCH })

			const versions = await db
				.selectFrom("fileVersions")
				.selectAll()
				.where(eb => eb("fileId", "=", eb.fn.any(eb.val(page.items.map(voucher => voucher.fileId)))))
				.orderBy("number")
				.execute()

			const edits = await selectEdits(db)
				.where(eb => eb("edit.voucherId", "=", eb.fn.any(eb.val(page.items.map(voucher => voucher.id)))))
				.orderBy("edit.id")
				.execute()

			return { ...page, versions: groupBy(versions, version => version.fileId), edits: groupBy(edits, edit => edit.voucherId) }
		})
}

/** Yields the original files, and adds their lines to the index and history tables. */
async function* originals(context: RequestContext, filter: VoucherFilter, index: Spool, history: Spool): AsyncGenerator<StoredEntry> {
	let serial = 0

	for await (const batch of eachPage(cursor => readBatch(context, filter, cursor))) {
		const [indexRows, historyRows]: [CsvCell[][], CsvCell[][]] = [[], []]

		for (const voucher of batch.items) {
			const files = new Map<string | null, ExportedFile>()

			serial++

			for (const version of batch.versions[voucher.fileId] ?? []) {
				const file = { path: pathOf(serial, voucher, version), sha256: version.sha256 }

				files.set(String(version.number), file)

				if (version.id === voucher.currentVersionId) {
					indexRows.push(indexRow(serial, voucher, version.number, file))
				}

				yield { name: file.path, savedAt: version.createdAt, object: version }
			}

			for (const edit of batch.edits[voucher.id] ?? []) {
				historyRows.push(historyRow(serial, voucher, toEdit(edit), edit.field === "file" ? files.get(edit.oldValue) : undefined))
			}
		}

		await index.add(csvLines(indexRows))
		await history.add(csvLines(historyRows))
	}
}

/** The tables come last, so that they describe exactly the files that went before. */
async function* entriesOf(context: RequestContext, filter: VoucherFilter, totals: VoucherTotals): AsyncGenerator<ZipEntry> {
	const [index, history] = [createSpool(), createSpool()]

	try {
		await index.add(csvLines([INDEX_HEADER], { isHeader: true }))
		await history.add(csvLines([HISTORY_HEADER], { isHeader: true }))

		yield* withBytes(context, originals(context, filter, index, history))
		yield { name: "index.csv", savedAt: context.now(), body: index.read() }
		yield { name: "history.csv", savedAt: context.now(), body: history.read() }
	} finally {
		await Promise.all([index.close(), history.close()])
	}

	if (!totals.complete) {
		const text = PARTIAL_NOTICE.text + (totals.leavesOutMarked ? LEFT_OUT_TEXT : "")

		yield { name: PARTIAL_NOTICE.name, savedAt: context.now(), body: Buffer.from(text) }
	}
}

/** The inspector's download: every version of every match, with an index and the history. */
export async function exportVouchers(context: RequestContext, filter: VoucherFilter): Promise<AsyncIterable<ZipEntry>> {
	const totals = await totalVouchers(context, filter)

	await recordAudit(
		context,
		"export",
		{ type: "vouchers", id: context.caller.orgId },
		{ name: "vouchers.zip", filter, count: totals.count }
	)

	return entriesOf(context, filter, totals)
}
