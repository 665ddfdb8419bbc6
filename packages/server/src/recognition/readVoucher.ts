import type { VoucherReading } from "@/platform/decoder/results"
import type { Pages } from "@/platform/previews/pages"
import { withPages } from "@/platform/previews/withPages"
import { findAmount } from "./fields/amount"
import { findDate } from "./fields/date"
import { voucherFieldsIn } from "./fields/voucherFields"
import type { Treatment } from "./layout/readPicture"
import { legibilityOf, type Row } from "./layout/rows"
import { readPage } from "./readPage"

async function rowsOfVoucher(pages: Pages, treatment: Treatment, today: string): Promise<Row[]> {
	const rows = await readPage(await pages.page(1), treatment)

	// An invoice states its total at the head. A long receipt, scanned in parts, has it at the foot.
	if (pages.count > 1 && (!findAmount(rows).isLabelled || findDate(rows, today).value === null)) {
		return [...rows, ...(await readPage(await pages.page(pages.count), treatment))]
	}

	return rows
}

export function readVoucher(bytes: Buffer, { today }: { today: string }): Promise<VoucherReading> {
	return withPages(bytes, async pages => {
		const plain = await rowsOfVoucher(pages, "plain", today)
		const isComplete = findAmount(plain).value !== null && findDate(plain, today).value !== null && legibilityOf(plain) > 0.8

		return voucherFieldsIn(isComplete ? [plain] : [plain, await rowsOfVoucher(pages, "restored", today)], today)
	})
}
