import type { VoucherDetail } from "@bcs/shared/api/vouchers"
import { useRef } from "react"
import { useFormState } from "react-hook-form"
import { useVoucherForm, type VoucherForm } from "@/features/vouchers/hooks/useVoucherForm"
import { nextToConfirm } from "@/features/vouchers/vouchers.queries"
import { useVoucherSearch } from "@/features/vouchers/voucherSearch.store"
import { duplicateText } from "@/features/vouchers/voucherText"
import { showToast } from "@/lib/device/toast"
import { t } from "@/lib/i18n/i18n"
import { goBack, replaceScreen } from "@/lib/navigation"
import { type Availability, needsEdit } from "@/ui/controls/actions"
import { useLeaveGuard } from "@/ui/form/useLeaveGuard"
import { inform, showError } from "@/ui/overlay/dialogs"

export type VoucherEditor = { form: VoucherForm; voucher: VoucherDetail; availability: Availability; saveAndNext: () => Promise<void> }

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

/** The form, with what follows a save. */
export function useVoucherEditor(voucher: VoucherDetail): VoucherEditor {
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

	const { isDirty, isSubmitting } = useFormState({ control: form.control })

	// A save may itself leave the screen.
	useLeaveGuard(isDirty && !isSubmitting)

	function saveAndNext(): Promise<void> {
		movingOn.current = true

		return form.submit().finally(() => {
			movingOn.current = false
		})
	}

	return { form, voucher, availability, saveAndNext }
}
