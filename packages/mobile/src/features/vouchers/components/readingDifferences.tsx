import type { ReactNode } from "react"
import { useWatch } from "react-hook-form"
import type { VoucherEditor } from "@/features/vouchers/hooks/useVoucherEditor"
import { differencesOpenIn, draftText, readValueOf } from "@/features/vouchers/hooks/useVoucherForm"
import { differenceText } from "@/features/vouchers/voucherText"
import { t } from "@/lib/i18n/i18n"
import { Notice } from "@/ui/feedback/notice"

/** What a replaced file changed among the proposals, and what the document says where recognition may not write. */
export function ReadingDifferences({ form, voucher, availability }: VoucherEditor): ReactNode {
	const applied = voucher.differences.filter(difference => difference.applied)
	const open = differencesOpenIn(voucher, useWatch({ control: form.control }))

	function takeReading(): void {
		open.forEach(difference => form.setValue(difference.field, draftText(readValueOf(difference)), { shouldDirty: true }))

		if (voucher.confirmed && !form.getValues("reason")) {
			form.setValue("reason", t("vouchers.differs.reason"), { shouldDirty: true })
		}
	}

	return (
		<>
			{applied.length > 0 && (
				<Notice
					title={t("vouchers.differs.applied")}
					message={applied.map(differenceText).join("\n")}
				/>
			)}
			{open.length > 0 && (
				<Notice
					kind="warning"
					title={t("vouchers.differs.title")}
					message={open.map(differenceText).join("\n")}
					action={{ ...availability, label: t("vouchers.differs.use"), onPress: takeReading }}
				/>
			)}
		</>
	)
}
