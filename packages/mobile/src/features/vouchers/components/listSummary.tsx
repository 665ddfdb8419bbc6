import type { VoucherFilter } from "@bcs/shared/api/vouchers"
import { type ReactNode, useEffect, useRef } from "react"
import { ScrollView, View } from "react-native"
import { Chip } from "@/features/vouchers/components/chip"
import { startReview } from "@/features/vouchers/review"
import { useVoucherTotals } from "@/features/vouchers/vouchers.queries"
import type { Condition } from "@/features/vouchers/voucherSearch"
import { setVoucherSearch } from "@/features/vouchers/voucherSearch.store"
import { totalsText } from "@/features/vouchers/voucherText"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { Text } from "@/ui/display/text"
import { showError } from "@/ui/overlay/dialogs"

type Props = { filter: VoucherFilter; conditions: Condition[]; beingRead: number }

/** The search's conditions, and its count and total. Those are fetched apart from the list, which need not wait for them. */
export function ListSummary({ filter, conditions, beingRead }: Props): ReactNode {
	const { data: totals, refetch } = useVoucherTotals(filter)
	const wereBeingRead = useRef(beingRead)
	const text = totals && totalsText(totals)

	// Each voucher that has been read may have brought an amount.
	useEffect(() => {
		if (beingRead < wereBeingRead.current) {
			void refetch()
		}

		wereBeingRead.current = beingRead
	}, [beingRead, refetch])

	return (
		<View>
			{conditions.length > 0 && (
				<ScrollView
					horizontal
					showsHorizontalScrollIndicator={false}
					contentContainerClassName="gap-2 px-4"
				>
					{conditions.map(({ label, without }) => (
						<Chip
							key={label}
							text={label}
							icon="close"
							label={t("vouchers.search.remove", { condition: label })}
							onPress={() => setVoucherSearch(without)}
						/>
					))}
				</ScrollView>
			)}
			{text && totals.count > 0 && (
				<View className="min-h-11 flex-row items-center border-b border-separator/60 py-1 pl-4">
					<View className="flex-1 gap-0.5">
						<Text variant="label">{text.figures}</Text>
						{text.caveats !== "" && (
							<Text
								variant="caption"
								tone="muted"
							>
								{text.caveats}
							</Text>
						)}
					</View>
					{totals.unconfirmed > 0 && filter.deleted !== "only" && (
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
