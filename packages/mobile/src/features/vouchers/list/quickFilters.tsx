import type { VoucherFilter } from "@bcs/shared/api/vouchers"
import { dateInJapan } from "@bcs/shared/rules/japanTime"
import { datesOf, type Period, PERIODS } from "@bcs/shared/rules/periods"
import { omit } from "es-toolkit/object/omit"
import type { ReactNode } from "react"
import { Chip, ChipRow } from "@/features/vouchers/components/chip"
import { asksFor, withoutWork, WORK, WORK_KINDS } from "@/features/vouchers/list/workMarks"
import { useVoucherTotals } from "@/features/vouchers/vouchers.queries"
import type { Condition } from "@/features/vouchers/voucherSearch"
import { setVoucherFilter, setVoucherSearch } from "@/features/vouchers/voucherSearch.store"
import { formatNumber } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { useMe } from "@/lib/session/me"

type Props = { filter: VoucherFilter }

function counted(label: string, count: number | undefined): string {
	return count === undefined ? label : t("monthEnd.counted", { label, number: formatNumber(count) })
}

function withoutPeriod(filter: VoucherFilter): VoucherFilter {
	return omit(filter, ["dateFrom", "dateTo"])
}

function usePeriods(filter: VoucherFilter): { period: Period; dates: ReturnType<typeof datesOf>; isOn: boolean }[] {
	const { fiscalYearStartMonth } = useMe().organisation

	return PERIODS.map(period => {
		const dates = datesOf(period, dateInJapan(new Date()), fiscalYearStartMonth)

		return { period, dates, isOn: filter.dateFrom === dates.dateFrom && filter.dateTo === dates.dateTo }
	})
}

/** The search's conditions, each of which a press takes away, and the periods. */
export function SearchChips({ filter, conditions }: Props & { conditions: Condition[] }): ReactNode {
	const periods = usePeriods(filter)
	const isPeriod = periods.some(({ isOn }) => isOn)
	const anyDate = filter.empty === "txDate" ? omit(filter, ["empty"]) : withoutPeriod(filter)
	const withoutChip = conditions.filter(({ kind }) => kind !== "work" && !(kind === "date" && isPeriod))

	return (
		<ChipRow>
			{withoutChip.map(({ label, without }) => (
				<Chip
					key={label}
					text={label}
					icon="close"
					label={t("vouchers.search.remove", { condition: label })}
					onPress={() => setVoucherSearch(without)}
				/>
			))}
			{periods.map(({ period, dates, isOn }) => (
				<Chip
					key={period}
					label={t(`monthEnd.periods.${period}`)}
					checked={isOn}
					onPress={() => setVoucherFilter(isOn ? anyDate : { ...anyDate, ...dates })}
				/>
			))}
		</ChipRow>
	)
}

/** A voucher with no date lies in no period, so a month could be closed without it. */
function UndatedChip({ filter }: Props): ReactNode {
	const undated: VoucherFilter = { ...withoutPeriod(filter), empty: "txDate" }
	const count = useVoucherTotals(undated).data?.count ?? 0

	return (
		count > 0 && (
			<Chip
				label={counted(t("monthEnd.undated"), count)}
				icon="chevron-forward"
				onPress={() => setVoucherFilter(undated)}
			/>
		)
	)
}

/** What needs work within the search. One is on at a time, so each count is what pressing it shows. */
export function WorkChips({ filter }: Props): ReactNode {
	const others = withoutWork(filter)
	const totals = useVoucherTotals(others).data

	return (
		<ChipRow>
			{WORK_KINDS.map(work => {
				const [parameter, value] = WORK[work]
				const isOn = asksFor(filter, work)

				return (
					<Chip
						key={work}
						label={counted(t(`monthEnd.marks.${work}`), totals?.[work])}
						checked={isOn}
						onPress={() => setVoucherFilter(isOn ? others : { ...others, [parameter]: value })}
					/>
				)
			})}
			{(filter.dateFrom ?? filter.dateTo) && <UndatedChip filter={others} />}
		</ChipRow>
	)
}
