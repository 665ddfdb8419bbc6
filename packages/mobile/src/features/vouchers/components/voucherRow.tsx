import type { Voucher } from "@bcs/shared/api/vouchers"
import type { ReactNode } from "react"
import { View } from "react-native"
import { warningsOf } from "@/features/vouchers/list/workMarks"
import { attributeText, statusOf } from "@/features/vouchers/voucherText"
import { joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { Badge } from "@/ui/display/badge"
import { Text } from "@/ui/display/text"
import { ItemRow } from "@/ui/lists/itemRow"
import type { Selection } from "@/ui/lists/useSelection"

/** With `selection`, a long press starts one. */
export function VoucherRow({ voucher, selection }: { voucher: Voucher; selection?: Selection }): ReactNode {
	const { id, counterparty, name, amountYen, confirmed, deleted, checked } = voucher
	const warnings = joinFacts(...warningsOf(voucher))

	return (
		<ItemRow
			title={counterparty ?? name}
			isFileName={counterparty === null}
			subtitle={joinFacts(attributeText(voucher, "txDate") || t("vouchers.noDate"), attributeText(voucher, "docType"))}
			selected={selection?.ids?.has(id)}
			onPress={() => (selection?.ids ? selection.toggle(voucher) : openScreen("Voucher", { voucherId: id }))}
			onLongPress={selection && (() => selection.toggle(voucher))}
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
					{checked && (
						<Badge
							label={t("monthEnd.checked")}
							tone="success"
						/>
					)}
				</View>
			}
		>
			{warnings !== "" && (
				<Text
					variant="caption"
					tone="warning"
				>
					{warnings}
				</Text>
			)}
		</ItemRow>
	)
}
