import type { ReactNode } from "react"
import { useFormState } from "react-hook-form"
import { View } from "react-native"
import type { VoucherEditor } from "@/features/vouchers/hooks/useVoucherEditor"
import { isEditable } from "@/features/vouchers/list/checking"
import { isBeingRead } from "@/features/vouchers/vouchers.queries"
import { joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { Text } from "@/ui/display/text"
import { FormError } from "@/ui/form/submit"
import { BottomBar } from "@/ui/screen/bottomBar"

/** Always in reach, so that a voucher whose proposals are right takes one tap. */
export function SaveBar({ form, voucher, availability, saveAndNext, onSkip }: VoucherEditor & { onSkip?: () => unknown }): ReactNode {
	const { isSubmitting } = useFormState({ control: form.control })
	const { confirmed, duplicates, keepPaper, proposed, source } = voucher
	// The notices that explain these may lie below the fold.
	const marks = joinFacts(
		isBeingRead(voucher) && t("vouchers.status.queued"),
		proposed.includes("source") &&
			t("vouchers.differs.line", { title: t("vouchers.proposed"), change: t(`vouchers.source.${source}`) }),
		duplicates.length > 0 && t("vouchers.duplicate.title"),
		keepPaper.length > 0 && t("vouchers.keepPaper.title")
	)
	const shared = { ...availability, className: "grow" }

	return (
		<BottomBar>
			<FormError form={form} />
			{marks !== "" && (
				<Text
					aria-hidden
					variant="caption"
					tone="warning"
					className="-mt-1 text-center font-medium"
				>
					{marks}
				</Text>
			)}
			<View className="flex-row flex-wrap gap-2">
				{onSkip && !confirmed && isEditable(voucher) && (
					<Button
						variant="plain"
						label={t("vouchers.skip")}
						disabled={isSubmitting}
						onPress={onSkip}
					/>
				)}
				<Button
					{...shared}
					variant={confirmed ? "primary" : "secondary"}
					label={t("common.save")}
					busy={isSubmitting && confirmed}
					disabled={isSubmitting}
					onPress={form.submit}
				/>
				{!confirmed && (
					<Button
						{...shared}
						label={t("vouchers.saveAndNext")}
						busy={isSubmitting}
						onPress={saveAndNext}
					/>
				)}
			</View>
		</BottomBar>
	)
}
