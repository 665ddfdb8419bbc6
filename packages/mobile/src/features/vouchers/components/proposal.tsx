import type { Alternatives, VoucherDetail, VoucherField } from "@bcs/shared/api/vouchers"
import { uniq } from "es-toolkit/array/uniq"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Chip } from "@/features/vouchers/components/chip"
import { draftText, type VoucherForm } from "@/features/vouchers/hooks/useVoucherForm"
import { valueText } from "@/features/vouchers/voucherText"
import { t } from "@/lib/i18n/i18n"
import { needsEdit } from "@/ui/controls/actions"
import { Icon } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"
import { useField } from "@/ui/form/fields"

type Props = { form: VoucherForm; voucher: VoucherDetail; field: VoucherField; children: ReactNode }

/** Marks a field while it holds what recognition proposed, and offers the other readings under it. */
export function Proposal({ form, voucher, field, children }: Props): ReactNode {
	const { value, onChange } = useField(form, field)
	const stored = voucher[field]
	const proposed = voucher.proposed.includes(field) && stored !== null ? [stored] : []
	const others = voucher.alternatives[field as keyof Alternatives] as (string | number)[] | undefined
	const readings = others ? uniq([...proposed, ...others]).filter(reading => draftText(reading) !== value) : []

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
			{readings.length > 0 && (
				<View className="-mb-2 flex-row flex-wrap items-center gap-x-2 px-1">
					<Text
						variant="caption"
						tone="muted"
					>
						{t("vouchers.or")}
					</Text>
					{readings.map(reading => (
						<Chip
							key={reading}
							text={valueText(field, reading)}
							label={t("vouchers.useReading", { value: valueText(field, reading), field: t(`vouchers.fields.${field}`) })}
							needs={needsEdit(voucher.level)}
							onPress={() => onChange(draftText(reading))}
						/>
					))}
				</View>
			)}
		</View>
	)
}
