import { EXCEL_MIME, WORD_MIME } from "@bcs/shared/api/previews"
import type { ReadingOptions, VoucherReading } from "@/platform/decoder/results"
import { extractText } from "@/platform/previews/extractText"
import { findAmount } from "@/recognition/fields/amount"
import { voucherFieldsIn } from "@/recognition/fields/voucherFields"
import { rowsOfGrid, rowsOfText } from "@/recognition/layout/rowsOfText"

export async function readWord(bytes: Buffer, options: ReadingOptions): Promise<VoucherReading> {
	return voucherFieldsIn([rowsOfText((await extractText(bytes, WORD_MIME)).text)], options)
}

/** The voucher is the first sheet with a labelled total. The others hold its details, or lists for its formulas. */
export async function readExcel(bytes: Buffer, options: ReadingOptions): Promise<VoucherReading> {
	const { sheets = [] } = await extractText(bytes, EXCEL_MIME)

	// A formula saved without its result is previewed as the formula, whose numbers are no amounts.
	const grids = sheets.map(({ rows }) => rowsOfGrid(rows.map(({ cells }) => cells.map(cell => (cell.startsWith("=") ? "" : cell)))))
	const labels = grids.map(rows => findAmount(rows).label)
	const index = labels.includes("billed") ? labels.indexOf("billed") : Math.max(0, labels.indexOf("total"))

	return voucherFieldsIn([grids[index] ?? []], options)
}
