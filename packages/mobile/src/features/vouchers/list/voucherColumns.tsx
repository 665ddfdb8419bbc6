import type { Voucher, VoucherSort } from "@bcs/shared/api/vouchers"
import { compact } from "es-toolkit/array/compact"
import type { ReactNode } from "react"
import { View } from "react-native"
import { warningsOf } from "@/features/vouchers/list/workMarks"
import { attributeText, statusOf } from "@/features/vouchers/voucherText"
import { t } from "@/lib/i18n/i18n"
import { Icon } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"
import type { Column } from "@/ui/table/column"

function Counterparty({ voucher }: { voucher: Voucher }): ReactNode {
	const marks = compact([(voucher.deleted || !voucher.confirmed) && statusOf(voucher).label, ...warningsOf(voucher)])

	return (
		<View className="flex-1">
			<Text
				variant="small"
				tone={voucher.counterparty === null ? "muted" : "ink"}
				numberOfLines={2}
			>
				{voucher.counterparty ?? voucher.name}
			</Text>
			{/* Each is a text of its own, since Japanese would break in the middle of one. */}
			<View className="flex-row flex-wrap gap-x-2">
				{marks.map(mark => (
					<Text
						key={mark}
						variant="caption"
						tone="warning"
					>
						{mark}
					</Text>
				))}
			</View>
		</View>
	)
}

function Amount({ voucher }: { voucher: Voucher }): ReactNode {
	return (
		<Text
			variant="small"
			tone={voucher.amountYen === null ? "muted" : "ink"}
			className="tabular-nums"
		>
			{attributeText(voucher, "amountYen") || t("vouchers.noAmount")}
		</Text>
	)
}

function CheckedMark(): ReactNode {
	return (
		<View
			role="img"
			aria-label={t("monthEnd.checked")}
		>
			<Icon
				name="checkmark-circle"
				tone="success"
			/>
		</View>
	)
}

/** With room to spare, the table also says who submitted each voucher. */
export function voucherColumns(isRoomy: boolean): Column<Voucher, VoucherSort>[] {
	const submitter = { label: t("vouchers.search.submittedBy"), width: 128, cell: (voucher: Voucher) => voucher.submittedBy.displayName }

	return [
		{
			label: t("monthEnd.dateColumn"),
			width: 116,
			order: { sort: "txDate", direction: "asc" },
			cell: voucher => attributeText(voucher, "txDate") || t("vouchers.noDate")
		},
		{
			label: t("vouchers.fields.counterparty"),
			order: { sort: "counterparty", direction: "asc" },
			cell: voucher => <Counterparty voucher={voucher} />
		},
		...(isRoomy ? [submitter] : []),
		{
			label: t("vouchers.fields.amountYen"),
			width: 108,
			alignRight: true,
			order: { sort: "amountYen", direction: "desc" },
			cell: voucher => <Amount voucher={voucher} />
		},
		{ label: t("monthEnd.checkColumn"), width: 60, cell: voucher => voucher.checked && <CheckedMark /> }
	]
}
