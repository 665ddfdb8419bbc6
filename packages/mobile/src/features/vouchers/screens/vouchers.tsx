import { type ReactNode, useEffect, useState } from "react"
import { WaitingScans } from "@/features/transfers/components/waitingScans"
import { ListSummary } from "@/features/vouchers/components/listSummary"
import { OtherSpellings } from "@/features/vouchers/components/otherSpellings"
import { VoucherRow } from "@/features/vouchers/components/voucherRow"
import { isEditable } from "@/features/vouchers/list/checking"
import { ListHeader, scanAction, SelectionHeader } from "@/features/vouchers/list/listHeader"
import { VoucherDesk } from "@/features/vouchers/list/voucherDesk"
import { isBeingRead, useVouchers } from "@/features/vouchers/vouchers.queries"
import { conditionsOf } from "@/features/vouchers/voucherSearch"
import { NO_SEARCH, setVoucherSearch, useVoucherSearch } from "@/features/vouchers/voucherSearch.store"
import { t } from "@/lib/i18n/i18n"
import { useMe } from "@/lib/session/me"
import { type EmptyStateProps, noResults } from "@/ui/feedback/emptyState"
import { PagedList } from "@/ui/lists/pagedList"
import { useSelection } from "@/ui/lists/useSelection"
import { useWideLayout } from "@/ui/theme"

function emptyList(isSearch: boolean): EmptyStateProps {
	const clear = { label: t("vouchers.search.clear"), onPress: () => setVoucherSearch(NO_SEARCH) }

	return isSearch
		? { ...noResults(), message: t("vouchers.search.noResultsHint"), action: clear }
		: { icon: "receipt-outline", title: t("vouchers.emptyTitle"), message: t("vouchers.emptyHint"), action: scanAction() }
}

export function VouchersScreen(): ReactNode {
	const { mayCheckVouchers } = useMe()
	const search = useVoucherSearch()
	const list = useVouchers({ ...search.filter, ...search.order })
	const selection = useSelection()
	const wide = useWideLayout()
	// The form stays when a window is narrowed or a tablet turned, or what was typed in it would be lost.
	const [isEdited, setEdited] = useState(false)
	const conditions = conditionsOf(search)
	const empty = emptyList(conditions.length > 0)
	const { stop: stopSelecting } = selection

	// Another search or order loads other rows, and what was selected would be out of sight.
	useEffect(() => stopSelecting, [search, stopSelecting])

	const summary = (
		<>
			<ListSummary
				filter={search.filter}
				conditions={conditions}
				hasRows={Boolean(list.items?.length)}
				mayConfirm={list.items?.some(isEditable) ?? false}
				beingRead={list.items?.filter(isBeingRead).length ?? 0}
			/>
			<OtherSpellings />
		</>
	)

	const header = (wide ? selection.ids?.size || selection.loading : selection.ids) ? (
		<SelectionHeader
			list={list}
			selection={selection}
		/>
	) : (
		<ListHeader selection={selection} />
	)

	return (
		<>
			{(wide || !isEdited) && header}
			{!wide && !isEdited && summary}
			{wide || isEdited ? (
				<VoucherDesk
					list={list}
					selection={selection}
					summary={summary}
					onEdited={setEdited}
					empty={empty}
				/>
			) : (
				<PagedList
					list={list}
					keyOf={voucher => voucher.id}
					renderItem={voucher => (
						<VoucherRow
							voucher={voucher}
							selection={mayCheckVouchers ? selection : undefined}
						/>
					)}
					header={<WaitingScans />}
					empty={empty}
				/>
			)}
		</>
	)
}
