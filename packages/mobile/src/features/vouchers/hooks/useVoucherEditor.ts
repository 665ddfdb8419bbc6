import type { VoucherDetail } from "@bcs/shared/api/vouchers"
import { useRef } from "react"
import { useFormState } from "react-hook-form"
import { askBeforeSaving } from "@/features/vouchers/askBeforeSaving"
import { useVoucherForm, type VoucherForm } from "@/features/vouchers/hooks/useVoucherForm"
import { duplicateText } from "@/features/vouchers/voucherText"
import { showToast } from "@/lib/device/toast"
import { t } from "@/lib/i18n/i18n"
import { type Availability, needsEdit } from "@/ui/controls/actions"
import { useLeaveGuard } from "@/ui/form/useLeaveGuard"
import { confirmDiscard, inform } from "@/ui/overlay/dialogs"

export type VoucherEditor = {
	/** Its `submit` first asks about empty fields and about a reading that has not been seen. */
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
	const isSaving = useRef(false)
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

	async function save(andMoveOn: boolean): Promise<void> {
		if (isSaving.current) {
			return
		}

		isSaving.current = true
		movingOn.current = andMoveOn

		await submitIfSure().finally(() => {
			isSaving.current = false
		})
	}

	// This is the form as it was before the question. If a reading arrives meanwhile, the save is refused as stale, and the member sees it.
	async function submitIfSure(): Promise<void> {
		if (!(await form.trigger()) || (await askBeforeSaving(voucher, form.getValues()))) {
			await form.submit()
		}
	}

	async function saveAndNext(): Promise<void> {
		await (voucher.confirmed && !isDirty && voucher.differences.length === 0 ? moveOn(voucher) : save(true))
	}

	return {
		form: { ...form, submit: () => save(false) },
		voucher,
		availability,
		isDirty,
		saveAndNext,
		focus: () => form.setFocus("txDate"),
		mayLeave: async () => !isDirty || confirmDiscard()
	}
}
