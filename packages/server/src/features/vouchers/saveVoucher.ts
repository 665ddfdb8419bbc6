import type { SaveVoucherBody, VoucherDetail } from "@bcs/shared/api/vouchers"
import { dateInJapan } from "@bcs/shared/rules/japanTime"
import { changesTo } from "@bcs/shared/rules/vouchers"
import { changeTree } from "@/core/tree/changeTree"
import type { RequestContext } from "@/platform/context"
import { describeVoucher } from "./describeVoucher"
import { lockVoucher, requireVoucher } from "./vouchers.queries"
import { writeAttributes } from "./writeAttributes"

/** Saving confirms, with or without a change. */
export function saveVoucher(context: RequestContext, id: string, save: SaveVoucherBody): Promise<VoucherDetail> {
	return changeTree(context, "shared", async change => {
		await lockVoucher(change, change.caller.orgId, id)

		const voucher = await requireVoucher(change, id, "edit")
		const changes = changesTo(voucher, save, dateInJapan(change.now()))

		if (changes.length > 0 || !voucher.confirmed) {
			await writeAttributes(change, {
				voucher,
				values: save,
				changes,
				reason: save.reason,
				also: voucher.confirmed
					? {}
					: { confirmedAt: change.now(), confirmedBy: change.caller.userId, proposed: [], alternatives: null }
			})
		}

		return describeVoucher(change, id)
	})
}
