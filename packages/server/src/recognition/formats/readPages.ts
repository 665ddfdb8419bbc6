import { range, uniq } from "es-toolkit"
import type { ReadingOptions, VoucherReading } from "@/platform/decoder/results"
import type { Page, Pages } from "@/platform/previews/pages"
import { withPages } from "@/platform/previews/withPages"
import { withoutAddedLines } from "@/recognition/fields/addedLines"
import { findAmount } from "@/recognition/fields/amount"
import { findDate } from "@/recognition/fields/date"
import { voucherFieldsIn } from "@/recognition/fields/voucherFields"
import { legibilityOf, type Row } from "@/recognition/layout/rows"
import { recognisedRowsOf, statedRowsOf } from "@/recognition/readPage"
import { isOnLargePicture } from "@/recognition/scannedImage"

type ReadPage = { page: Page; rows: Row[]; isStated: boolean }

const MAX_PAGES_READ = 50

// Recognising a dense page can take a sixth of the time limit. A page that is recognised twice counts twice.
const MAX_PAGES_RECOGNISED = 4

const CONTINUED = /次(ページ|頁|葉)|continued/i

/** One long page, so that nothing on one page seems to stand beside something on another. */
function joined(pages: ReadPage[]): Row[] {
	let top = 0

	return pages.flatMap(({ page, rows, isStated }) => {
		const lower = <Placed extends { middle: number }>(placed: Placed): Placed => ({ ...placed, middle: placed.middle + top })
		const moved = withoutAddedLines(rows, isStated ? page : undefined).map(row => ({ ...lower(row), pieces: row.pieces.map(lower) }))

		top += 100_000

		return moved
	})
}

function needsMore(pages: ReadPage[], today: string): boolean {
	const rows = joined(pages)
	const { label } = findAmount(rows)
	const withTotal = label === "total" ? pages.findLast(page => findAmount(page.rows).label !== null) : undefined
	const isTotalOfPage = withTotal?.rows.some(row => CONTINUED.test(row.text))

	return label === null || isTotalOfPage || findDate(rows, today).value === null
}

/** A total may be at the head, at the foot of a long receipt, or on a middle page with terms after it. */
async function readUntilTotal(pages: Pages, today: string): Promise<ReadPage[]> {
	const read: ReadPage[] = []

	for (const number of uniq([...range(1, Math.min(pages.count, MAX_PAGES_READ)), pages.count])) {
		const page = await pages.page(number)
		const stated = await statedRowsOf(page)
		const isOneLeft = read.filter(({ isStated }) => !isStated).length === MAX_PAGES_RECOGNISED - 1

		if (stated || !isOneLeft || number === pages.count) {
			read.push({ page, rows: stated ?? (await recognisedRowsOf(page, "plain")), isStated: stated !== null })
		}

		if (!needsMore(read, today)) {
			break
		}
	}

	return read
}

/** Faint print is darkened. A form whose labels are a picture behind its text is recognised whole. Empty when neither would help. */
async function readAgain(read: ReadPage[]): Promise<ReadPage[]> {
	const hasPicture = await Promise.all(read.map(({ page, isStated }) => !isStated || (page.pdf && isOnLargePicture(page.pdf))))
	const count = hasPicture.filter(Boolean).length
	const again: ReadPage[] = []

	for (const [index, first] of count > 0 && 2 * count <= MAX_PAGES_RECOGNISED ? read.entries() : []) {
		const { page, isStated } = first

		again.push(
			hasPicture[index] ? { page, rows: await recognisedRowsOf(page, isStated ? "plain" : "restored"), isStated: false } : first
		)
	}

	return again
}

/** A PDF or a picture. */
export function readPages(bytes: Buffer, options: ReadingOptions): Promise<VoucherReading> {
	return withPages(bytes, async pages => {
		const read = await readUntilTotal(pages, options.today)
		const rows = joined(read)
		const isComplete = findAmount(rows).value !== null && findDate(rows, options.today).value !== null && legibilityOf(rows) > 0.8
		const again = isComplete ? [] : await readAgain(read)

		return voucherFieldsIn(again.length > 0 ? [rows, joined(again)] : [rows], options)
	})
}
