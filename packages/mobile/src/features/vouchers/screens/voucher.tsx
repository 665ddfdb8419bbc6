import type { ReactNode } from "react"
import { SaveBar } from "@/features/vouchers/components/saveBar"
import { VoucherPane } from "@/features/vouchers/components/voucherPane"
import { voucherMenu } from "@/features/vouchers/voucherMenu"
import { nextToConfirm, useVoucher } from "@/features/vouchers/vouchers.queries"
import { useVoucherSearch } from "@/features/vouchers/voucherSearch.store"
import { isWithdrawn } from "@/lib/api/http"
import { showToast } from "@/lib/device/toast"
import { t } from "@/lib/i18n/i18n"
import { goBack, replaceScreen, type ScreenProps } from "@/lib/navigation"
import { showError } from "@/ui/overlay/dialogs"
import { ScreenHeader } from "@/ui/screen/screenHeader"
import { useWideLayout } from "@/ui/theme"

async function openNext(): Promise<void> {
	const next = await nextToConfirm(useVoucherSearch.getState().filter)

	showToast(t(next ? "common.saved" : "vouchers.allConfirmed"))

	return next ? replaceScreen("Voucher", { voucherId: next.id }) : goBack()
}

export function VoucherScreen({ route }: ScreenProps<"Voucher">): ReactNode {
	const { voucherId } = route.params
	const { data, error } = useVoucher(voucherId)

	return (
		<>
			<ScreenHeader menu={data && !isWithdrawn(error) ? voucherMenu(data, goBack) : undefined} />
			<VoucherPane
				voucherId={voucherId}
				pictureBeside={useWideLayout()}
				onSaved={() => openNext().catch(showError)}
				bar={editor => <SaveBar {...editor} />}
			/>
		</>
	)
}
