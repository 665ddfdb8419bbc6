import { VoucherScreen } from "@/features/vouchers/screens/voucher"
import type { Routes } from "@/lib/navigation"

export type VouchersParams = { Voucher: { voucherId: string } }

export const vouchersRoutes: Routes<VouchersParams> = {
	Voucher: { screen: VoucherScreen, path: "voucher/:voucherId", title: "vouchers.one" }
}
