import type { ReactNode } from "react"
import { SaveBar } from "@/features/vouchers/components/saveBar"
import { VoucherPane } from "@/features/vouchers/components/voucherPane"
import { moveOnFrom } from "@/features/vouchers/review"
import { voucherMenu } from "@/features/vouchers/voucherMenu"
import { useVoucher } from "@/features/vouchers/vouchers.queries"
import { isWithdrawn } from "@/lib/api/http"
import { goBack, type ScreenProps } from "@/lib/navigation"
import { showError } from "@/ui/overlay/dialogs"
import { ScreenHeader } from "@/ui/screen/screenHeader"
import { useWideLayout } from "@/ui/theme"

export function VoucherScreen({ route }: ScreenProps<"Voucher">): ReactNode {
	const { voucherId } = route.params
	const { data, error } = useVoucher(voucherId)

	return (
		<>
			<ScreenHeader menu={data && !isWithdrawn(error) ? voucherMenu(data, goBack) : undefined} />
			<VoucherPane
				voucherId={voucherId}
				pictureBeside={useWideLayout()}
				onSaved={() => moveOnFrom(voucherId, "saved").catch(showError)}
				bar={editor => (
					<SaveBar
						{...editor}
						onSkip={() => moveOnFrom(voucherId, "skipped").catch(showError)}
					/>
				)}
			/>
		</>
	)
}
