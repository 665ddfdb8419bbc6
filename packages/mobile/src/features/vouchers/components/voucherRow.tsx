import type { Voucher } from "@bcs/shared/api/vouchers"
import type { ReactNode } from "react"
import { View } from "react-native"
import { attributeText, statusOf } from "@/features/vouchers/voucherText"
import { joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { Badge } from "@/ui/display/badge"
import { Text } from "@/ui/display/text"
import { ItemRow } from "@/ui/lists/itemRow"

export function VoucherRow({ voucher }: { voucher: Voucher }): ReactNode {
	const { id, counterparty, name, amountYen, confirmed, deleted, keepPaper } = voucher

	return (
		<ItemRow
			title={counterparty ?? name}
			isFileName={counterparty === null}
			subtitle={joinFacts(attributeText(voucher, "txDate") || t("vouchers.noDate"), attributeText(voucher, "docType"))}
			onPress={() => openScreen("Voucher", { voucherId: id })}
			trailing={
				<View className="items-end gap-1">
					<Text
						variant={amountYen === null ? "small" : confirmed ? "strong" : "body"}
						tone={confirmed && amountYen !== null ? "ink" : "muted"}
						className="tabular-nums"
					>
						{attributeText(voucher, "amountYen") || t("vouchers.noAmount")}
					</Text>
					{(deleted || !confirmed) && <Badge {...statusOf(voucher)} />}
				</View>
			}
		>
			{keepPaper.length > 0 && (
				<Text
					variant="caption"
					tone="warning"
				>
					{t("vouchers.keepPaper.title")}
				</Text>
			)}
		</ItemRow>
	)
}
