import type { VoucherReading } from "@/platform/decoder/results"
import { withPages } from "@/platform/previews/withPages"
import { findAmount } from "./fields/amount"
import { findDate } from "./fields/date"
import { voucherFieldsIn } from "./fields/voucherFields"
import { readPage } from "./readPage"

export function readVoucher(bytes: Buffer, { today }: { today: string }): Promise<VoucherReading> {
	return withPages(bytes, async pages => {
		const rows = await readPage(await pages.page(1))

		// An invoice states its total at the head. A long receipt, scanned in parts, has it at the foot.
		if (pages.count > 1 && (!findAmount(rows).isLabelled || findDate(rows, today).value === null)) {
			rows.push(...(await readPage(await pages.page(pages.count))))
		}

		return voucherFieldsIn(rows, today)
	})
}
