import { withReason } from "@bcs/shared/api/common"
import { voucherAttributes, type VoucherDetail, type VoucherField } from "@bcs/shared/api/vouchers"
import { mapValues } from "es-toolkit/object/mapValues"
import { pickBy } from "es-toolkit/object/pickBy"
import { useEffect, useEffectEvent, useRef } from "react"
import { z } from "zod"
import { fetchVoucher, saveVoucher, showVoucher } from "@/features/vouchers/vouchers.queries"
import { ExplainedError } from "@/lib/api/errorText"
import { isApiError } from "@/lib/api/http"
import { formatNumber } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { type ApiForm, useApiForm } from "@/ui/form/useApiForm"

const values = voucherAttributes.extend(withReason.shape)

export type VoucherDraft = Record<VoucherField | "reason", string>
export type VoucherForm = ApiForm<VoucherDraft, z.output<typeof values>>

const schema = z
	.custom<VoucherDraft>()
	.transform((draft): unknown => ({ ...mapValues(draft, text => text.trim() || null), reason: draft.reason }))
	.pipe(values)

/** A value as its field holds it. */
export function draftText(value: string | number | null): string {
	return typeof value === "number" ? formatNumber(value) : (value ?? "")
}

function draftOf(voucher: VoucherDetail): VoucherDraft {
	return { ...mapValues(voucherAttributes.shape, (_, field) => draftText(voucher[field])), reason: "" }
}

/** Follows the voucher as it changes on the server, and never overwrites what the member has typed. */
export function useVoucherForm(voucher: VoucherDetail, onSaved: (saved: VoucherDetail) => Promise<void>): VoucherForm {
	"use no memo"

	// What the form was last filled from, and so what a save claims to have seen.
	const basis = useRef(voucher)

	const form: VoucherForm = useApiForm({
		schema,
		defaultValues: draftOf(voucher),
		async save(wanted) {
			const saved = await saveVoucher(voucher.id, { ...wanted, revision: basis.current.revision }).catch(explainStale)

			fill(saved, {})
			showVoucher(saved)
			await onSaved(saved)
		}
	})

	function typedOver(): Partial<VoucherDraft> {
		const before = draftOf(basis.current)

		return pickBy(form.getValues(), (text, field) => text !== before[field])
	}

	function fill(latest: VoucherDetail, typed: Partial<VoucherDraft>): void {
		basis.current = latest
		form.reset(draftOf(latest), { keepErrors: true, keepIsSubmitted: true })
		Object.entries(typed).forEach(([field, text]) => form.setValue(field as keyof VoucherDraft, text, { shouldDirty: true }))
	}

	async function explainStale(error: unknown): Promise<never> {
		if (!isApiError(error, "stale")) {
			throw error
		}

		const latest = await fetchVoucher(voucher.id)

		fill(latest, typedOver())
		showVoucher(latest)

		throw new ExplainedError(t("vouchers.changedMeanwhile"))
	}

	// Proposals slip in beside what is being typed. A colleague's save does not: the member hears of it when their own is refused.
	const follow = useEffectEvent(() => {
		const typed = typedOver()

		if (voucher.revision > basis.current.revision && (!voucher.confirmed || Object.keys(typed).length === 0)) {
			fill(voucher, typed)
		}
	})

	useEffect(() => follow(), [voucher.revision])

	return form
}
