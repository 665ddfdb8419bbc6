import type { Voucher, VoucherFilter, VoucherTotals } from "@bcs/shared/api/vouchers"
import { splitExtension } from "@bcs/shared/rules/names"
import { withConfirmation } from "@bcs/shared/rules/vouchers"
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
import { HISTORY_HEADER, historyRow, INDEX_HEADER, indexRow, MISSING, missingLine, PARTIAL_NOTICE, type ExportedFile } from "./exportTables"
import { readableOriginals } from "./missingOriginals"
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
				.orderBy("edit.id", "desc")
				.execute()

			return { ...page, versions: groupBy(versions, version => version.fileId), edits: groupBy(edits, edit => edit.voucherId) }
		})
}

type Spools = Record<"index" | "history" | "missing", Spool>

/** Yields the original files that can be read, and adds their lines to the tables. Returns how many could not. */
async function* originals(context: RequestContext, filter: VoucherFilter, spools: Spools): AsyncGenerator<ZipEntry, number> {
	let [counted, missingCount] = [0, 0]

	for await (const { items, versions, edits } of eachPage(cursor => readBatch(context, filter, cursor))) {
		const listed = items.map(voucher => {
			const serial = ++counted
			const files = (versions[voucher.fileId] ?? []).map(version => ({
				name: pathOf(serial, voucher, version),
				savedAt: version.createdAt,
				voucherId: voucher.id,
				object: version
			}))

			return { voucher, serial, files }
		})

		const missing = yield* readableOriginals(
			context,
			listed.flatMap(({ files }) => files)
		)
		const [indexRows, historyRows]: [CsvCell[][], CsvCell[][]] = [[], []]

		for (const { voucher, serial, files } of listed) {
			const byNumber = new Map<string | null, ExportedFile>()

			for (const original of files) {
				const { id, number, sha256 } = original.object
				const file = { path: original.name, sha256 }

				if (missing.has(original)) {
					await spools.missing.add(Buffer.from(missingLine(voucher, number, file)))
					await recordAudit(
						context,
						"export_incomplete",
						{ type: "voucher", id: voucher.id },
						{ name: voucher.name, version: number }
					)
					file.path = MISSING.path
				}

				byNumber.set(String(number), file)

				if (id === voucher.currentVersionId) {
					indexRows.push(indexRow(serial, voucher, number, file))
				}
			}

			for (const edit of withConfirmation((edits[voucher.id] ?? []).map(toEdit), voucher).toReversed()) {
				historyRows.push(historyRow(serial, voucher, edit, edit.field === "file" ? byNumber.get(edit.oldValue) : undefined))
			}
		}

		missingCount += missing.size

		await spools.index.add(csvLines(indexRows))
		await spools.history.add(csvLines(historyRows))
	}

	return missingCount
}

/** The tables come last, so that they describe exactly the files that went before. */
async function* entriesOf(context: RequestContext, filter: VoucherFilter, totals: VoucherTotals): AsyncGenerator<ZipEntry> {
	const spools = { index: createSpool(), history: createSpool(), missing: createSpool() }

	try {
		await spools.index.add(csvLines([INDEX_HEADER], { isHeader: true }))
		await spools.history.add(csvLines([HISTORY_HEADER], { isHeader: true }))
		await spools.missing.add(Buffer.from(MISSING.heading))

		const missingCount = yield* originals(context, filter, spools)

		yield { name: "index.csv", savedAt: context.now(), body: spools.index.read() }
		yield { name: "history.csv", savedAt: context.now(), body: spools.history.read() }

		if (missingCount > 0) {
			yield { name: MISSING.name, savedAt: context.now(), body: spools.missing.read() }
		}
	} finally {
		await Promise.all(Object.values(spools).map(spool => spool.close()))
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
