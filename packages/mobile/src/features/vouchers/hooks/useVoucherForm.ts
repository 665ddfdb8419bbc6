import { withReason } from "@bcs/shared/api/common"
import { type Difference, voucherAttributes, type VoucherDetail, voucherField, type VoucherField } from "@bcs/shared/api/vouchers"
import { mapValues } from "es-toolkit/object/mapValues"
import { z } from "zod"
import { fetchVoucher, saveVoucher, showVoucher } from "@/features/vouchers/vouchers.queries"
import { attributeText } from "@/features/vouchers/voucherText"
import { ExplainedError } from "@/lib/api/errorText"
import { isApiError } from "@/lib/api/http"
import { formatNumber } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import type { ApiForm } from "@/ui/form/useApiForm"
import { useEditForm } from "@/ui/form/useEditForm"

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

export function readValueOf({ field, newValue }: Difference): string | number {
	return field === "amountYen" ? Number(newValue) : (newValue ?? "")
}

/** The differences that are offered, in fields that the member has not changed. */
export function differencesOpenIn(voucher: VoucherDetail, draft: Partial<VoucherDraft>): Difference[] {
	return voucher.differences.filter(({ field, applied }) => !applied && draft[field] === draftText(voucher[field]))
}

function draftOf(voucher: VoucherDetail): VoucherDraft {
	return { ...mapValues(voucherAttributes.shape, (_, field) => draftText(voucher[field])), reason: "" }
}

export function useVoucherForm(voucher: VoucherDetail, onSaved: (saved: VoucherDetail) => Promise<unknown>): VoucherForm {
	const { id, revision } = voucher
	// The member is asked about these before a save.
	const dismiss = voucher.differences.map(difference => difference.field)

	async function explainRefusal(error: unknown): Promise<never> {
		// A colleague may just have confirmed it, after which the form has to ask for a reason.
		if (isApiError(error, "stale") || isApiError(error, "invalid")) {
			showVoucher(await fetchVoucher(id))
		}

		throw isApiError(error, "stale") && !error.details.conflicts ? new ExplainedError(t("vouchers.changedMeanwhile")) : error
	}

	return useEditForm({
		schema,
		saved: voucher,
		fields: voucherField.options,
		draftOf,
		proposedIn: ({ proposed }) => proposed,
		labelOf: field => t(`vouchers.fields.${field}`),
		textOf: (field, values) => attributeText(values, field),
		send: (body, { reason }) => saveVoucher(id, { ...body, reason, revision, dismiss }).catch(explainRefusal),
		onSaved(saved) {
			showVoucher(saved)

			return onSaved(saved)
		}
	})
}
