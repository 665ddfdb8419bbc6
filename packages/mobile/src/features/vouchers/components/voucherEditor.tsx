import type { VoucherDetail } from "@bcs/shared/api/vouchers"
import { type ReactNode, useRef } from "react"
import { needsEdit } from "@/components/actions"
import { Button } from "@/components/button"
import { inform, showError } from "@/components/dialogs"
import { FormBody } from "@/components/form/formScreen"
import { VoucherFields } from "@/features/vouchers/components/voucherFields"
import { duplicateText } from "@/features/vouchers/components/voucherNotices"
import { useVoucherForm } from "@/features/vouchers/hooks/useVoucherForm"
import { nextToConfirm } from "@/features/vouchers/vouchers.query"
import { useVoucherSearch } from "@/features/vouchers/voucherSearch.store"
import { t } from "@/lib/i18n"
import { goBack, replaceScreen } from "@/lib/navigation"
import { showToast } from "@/lib/toast"

async function openNext(): Promise<void> {
	const next = await nextToConfirm(useVoucherSearch.getState().filter)

	showToast(t(next ? "common.saved" : "vouchers.allConfirmed"))

	return next ? replaceScreen("Voucher", { voucherId: next.id }) : goBack()
}

/** A warning that the save itself brought about, which the member would miss by moving on. */
function newWarning(before: VoucherDetail, saved: VoucherDetail): [title: string, message: string] | undefined {
	if (saved.duplicates.length > 0 && before.duplicates.length === 0) {
		return [t("vouchers.duplicate.title"), duplicateText(saved.duplicates)]
	}

	const [reason] = saved.keepPaper

	return reason && before.keepPaper.length === 0 ? [t("vouchers.keepPaper.title"), t(`vouchers.keepPaper.${reason}`)] : undefined
}

export function VoucherEditor({ voucher }: { voucher: VoucherDetail }): ReactNode {
	const movingOn = useRef(false)
	const availability = { needs: needsEdit(voucher.level), blockedBecause: voucher.deleted && t("vouchers.isDeleted") }

	const form = useVoucherForm(voucher, async saved => {
		const warning = newWarning(voucher, saved)

		if (movingOn.current && !warning) {
			return openNext().catch(showError)
		}

		showToast(t("common.saved"))

		if (warning) {
			void inform(...warning)
		}
	})

	function saveAndNext(): Promise<void> {
		movingOn.current = true

		return form.submit().finally(() => {
			movingOn.current = false
		})
	}

	return (
		<>
			<FormBody
				form={form}
				{...availability}
			>
				<VoucherFields
					form={form}
					voucher={voucher}
					availability={availability}
				/>
			</FormBody>
			{!voucher.confirmed && (
				<Button
					{...availability}
					variant="secondary"
					className="-mt-2"
					label={t("vouchers.saveAndNext")}
					onPress={saveAndNext}
				/>
			)}
		</>
	)
}
