import type { VoucherDetail } from "@bcs/shared/api/vouchers"
import { useRef } from "react"
import { useFormState } from "react-hook-form"
import { useVoucherForm, type VoucherForm } from "@/features/vouchers/hooks/useVoucherForm"
import { duplicateText } from "@/features/vouchers/voucherText"
import { showToast } from "@/lib/device/toast"
import { t } from "@/lib/i18n/i18n"
import { type Availability, needsEdit } from "@/ui/controls/actions"
import { useLeaveGuard } from "@/ui/form/useLeaveGuard"
import { confirmDiscard, inform } from "@/ui/overlay/dialogs"

export type VoucherEditor = {
	form: VoucherForm
	voucher: VoucherDetail
	availability: Availability
	isDirty: boolean
	saveAndNext: () => Promise<void>
	/** Puts the cursor in the first field. */
	focus: () => void
	/** Asks first, if something typed would be lost. */
	mayLeave: () => Promise<boolean>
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
export function useVoucherEditor(voucher: VoucherDetail, moveOn: (saved: VoucherDetail) => unknown): VoucherEditor {
	const movingOn = useRef(false)
	const availability = { needs: needsEdit(voucher.level), blockedBecause: voucher.deleted && t("vouchers.isDeleted") }

	const form = useVoucherForm(voucher, async saved => {
		const warning = newWarning(voucher, saved)

		if (movingOn.current && !warning) {
			return moveOn(saved)
		}

		showToast(t("common.saved"))

		if (warning) {
			void inform(...warning)
		}
	})

	const { isDirty, isSubmitting } = useFormState({ control: form.control })

	// A save may itself leave the screen.
	useLeaveGuard(isDirty && !isSubmitting)

	async function saveAndNext(): Promise<void> {
		if (voucher.confirmed && !isDirty) {
			return void (await moveOn(voucher))
		}

		movingOn.current = true

		return form.submit().finally(() => {
			movingOn.current = false
		})
	}

	return {
		form,
		voucher,
		availability,
		isDirty,
		saveAndNext,
		focus: () => form.setFocus("txDate"),
		mayLeave: async () => !isDirty || confirmDiscard()
	}
}
