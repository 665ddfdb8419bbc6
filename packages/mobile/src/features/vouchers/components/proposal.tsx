import type { Alternatives, VoucherField } from "@bcs/shared/api/vouchers"
import { uniq } from "es-toolkit/array/uniq"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Chip, ChipRow } from "@/features/vouchers/components/chip"
import type { VoucherEditor } from "@/features/vouchers/hooks/useVoucherEditor"
import { draftText, readValueOf } from "@/features/vouchers/hooks/useVoucherForm"
import { valueText } from "@/features/vouchers/voucherText"
import { t } from "@/lib/i18n/i18n"
import { Icon } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"
import { useField } from "@/ui/form/fields"

type Props = { editor: VoucherEditor; field: VoucherField; suggested?: string[]; children: ReactNode }

/** Marks a field while it holds what recognition proposed, and offers other values under it. */
export function Proposal({ editor: { form, voucher, availability }, field, suggested = [], children }: Props): ReactNode {
	const { value, onChange } = useField(form, field)
	const stored = voucher[field]
	const proposed = voucher.proposed.includes(field) && stored !== null ? [stored] : []
	const read = voucher.differences.filter(difference => difference.field === field && !difference.applied).map(readValueOf)
	const others = voucher.confirmed && read.length === 0 ? [] : (voucher.alternatives[field as keyof Alternatives] ?? [])
	const choices = uniq([...read, ...suggested, ...proposed, ...others]).filter(choice => draftText(choice) !== value)

	return (
		<View>
			{children}
			{proposed.length > 0 && value === draftText(stored) && (
				<View
					pointerEvents="none"
					className="absolute top-0 right-1 flex-row items-center gap-1 rounded-full bg-warning-fill/15 px-2 py-0.5"
				>
					<Icon
						name="sparkles"
						size={12}
						tone="warning"
					/>
					<Text
						variant="caption"
						tone="warning"
						className="font-medium"
					>
						{t("vouchers.proposed")}
					</Text>
				</View>
			)}
			{choices.length > 0 && (
				<ChipRow className="-mx-3 -mb-3">
					<Text
						variant="caption"
						tone={choices[0] === read[0] ? "warning" : "muted"}
					>
						{t(choices[0] === read[0] ? "vouchers.differs.read" : "vouchers.or")}
					</Text>
					{choices.map(choice => (
						<Chip
							key={choice}
							text={valueText(field, choice)}
							label={t("vouchers.useReading", { value: valueText(field, choice), field: t(`vouchers.fields.${field}`) })}
							needs={availability.needs}
							onPress={() => onChange(draftText(choice))}
						/>
					))}
				</ChipRow>
			)}
		</View>
	)
}
