import type { VoucherFilter } from "@bcs/shared/api/vouchers"
import { type ReactNode, useEffect, useRef } from "react"
import { View } from "react-native"
import { SearchChips, WorkChips } from "@/features/vouchers/list/quickFilters"
import { startReview } from "@/features/vouchers/review"
import { refreshVoucherTotals, useVoucherTotals } from "@/features/vouchers/vouchers.queries"
import type { Condition } from "@/features/vouchers/voucherSearch"
import { totalsText } from "@/features/vouchers/voucherText"
import { joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { Text } from "@/ui/display/text"
import { showError } from "@/ui/overlay/dialogs"
import { useWideLayout } from "@/ui/theme"

type Props = { filter: VoucherFilter; conditions: Condition[]; hasRows: boolean; mayConfirm: boolean; beingRead: number }

/** The search's conditions, and its count and total. Those are fetched apart from the list, which need not wait for them. */
export function ListSummary({ filter, conditions, hasRows, mayConfirm, beingRead }: Props): ReactNode {
	const totals = useVoucherTotals(filter).data
	const wide = useWideLayout()
	const wereBeingRead = useRef(beingRead)
	const text = totals && totalsText(totals)
	const caption = joinFacts(wide && conditions.find(({ kind }) => kind === "date")?.label, text?.caveats)

	// Each voucher that has been read may have brought an amount, a date or a duplicate.
	useEffect(() => {
		if (beingRead < wereBeingRead.current) {
			void refreshVoucherTotals()
		}

		wereBeingRead.current = beingRead
	}, [beingRead])

	return (
		<View>
			{(conditions.length > 0 || hasRows) && (
				<>
					<SearchChips
						filter={filter}
						conditions={conditions}
					/>
					<WorkChips filter={filter} />
				</>
			)}
			{text && totals.count > 0 && (
				<View className="min-h-11 flex-row items-center border-b border-separator/60 py-1 pl-4">
					<View className="flex-1 gap-0.5 pr-2">
						<Text variant="label">{text.figures}</Text>
						{caption !== "" && (
							<Text
								variant="caption"
								tone="muted"
							>
								{caption}
							</Text>
						)}
					</View>
					{!wide && totals.unconfirmed > 0 && mayConfirm && (
						<Button
							variant="plain"
							label={t("vouchers.review", { count: totals.unconfirmed })}
							needs={{ online: true }}
							onPress={() => startReview(filter).catch(showError)}
						/>
					)}
				</View>
			)}
		</View>
	)
}
