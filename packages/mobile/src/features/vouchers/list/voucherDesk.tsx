import type { Voucher } from "@bcs/shared/api/vouchers"
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react"
import { useWindowDimensions, View } from "react-native"
import { WaitingScans } from "@/features/transfers/components/waitingScans"
import { VoucherPane } from "@/features/vouchers/components/voucherPane"
import type { VoucherEditor } from "@/features/vouchers/hooks/useVoucherEditor"
import { AcceptBar } from "@/features/vouchers/list/acceptBar"
import { checkInBackground, isEditable } from "@/features/vouchers/list/checking"
import { useCurrentVoucher } from "@/features/vouchers/list/useCurrentVoucher"
import { voucherColumns } from "@/features/vouchers/list/voucherColumns"
import { useVoucherTotals } from "@/features/vouchers/vouchers.queries"
import { setVoucherOrder, useVoucherSearch } from "@/features/vouchers/voucherSearch.store"
import type { PagedItems } from "@/lib/api/queries"
import { t } from "@/lib/i18n/i18n"
import { useMe } from "@/lib/session/me"
import { useKeys } from "@/ui/controls/useKeys"
import { EmptyState, type EmptyStateProps } from "@/ui/feedback/emptyState"
import { PagedList } from "@/ui/lists/pagedList"
import type { Selection } from "@/ui/lists/useSelection"
import { ScreenHeader } from "@/ui/screen/screenHeader"
import { TableHeader } from "@/ui/table/tableHeader"
import { TableRow } from "@/ui/table/tableRow"
import { useWideLayout } from "@/ui/theme"

type Props = {
	list: PagedItems<Voucher>
	selection: Selection
	empty: EmptyStateProps
	/** Above the table only, as the picture and the three fields need the window's whole height. */
	summary: ReactNode
	onEdited: (isEdited: boolean) => void
}

/** Widths of the window, from which the picture stands beside the form, and the table has another column. */
const PICTURE_BESIDE_FROM = 1200
const ROOMY_FROM = 1680

function NothingChosen({ onStart }: { onStart: () => unknown }): ReactNode {
	const { mayCheckVouchers } = useMe()
	const { data: totals } = useVoucherTotals(useVoucherSearch().filter)
	const left = mayCheckVouchers ? totals?.unchecked : undefined

	return (
		<EmptyState
			icon={left === 0 ? "checkmark-circle-outline" : "receipt-outline"}
			title={t(left === 0 ? "monthEnd.allChecked" : "monthEnd.startTitle")}
			message={left ? t("monthEnd.leftToCheck", { count: left }) : undefined}
			action={{ label: t("monthEnd.start"), onPress: onStart }}
		/>
	)
}

/** On a wide screen: the table beside the chosen voucher's picture and form, worked through by keyboard. A narrow one has the form alone. */
export function VoucherDesk({ list, selection, empty, summary, onEdited }: Props): ReactNode {
	const { items = [] } = list
	const { mayCheckVouchers } = useMe()
	const { filter, order } = useVoucherSearch()
	const { width } = useWindowDimensions()
	const wide = useWideLayout()
	const current = useCurrentVoucher(list)
	const desk = useRef<View>(null)
	const editor = useRef<VoucherEditor>(null)
	const columns = voucherColumns(width >= ROOMY_FROM)
	const hasNoVouchers = list.items?.length === 0 && Object.keys(filter).length === 0 && !current.id
	const isAllSelected = !list.hasMore && items.every(({ id }) => selection.ids?.has(id))

	const closeUnlessEdited = useEffectEvent(() => editor.current?.isDirty || current.show(undefined))

	// In another search or order the voucher may have no row, and working on from its old place would pass over others.
	useEffect(() => void closeUnlessEdited(), [filter, order])

	/** Takes the keyboard from a row or a field, which would answer Enter itself. */
	function takeKeyboard(): void {
		desk.current?.focus()
	}

	async function open(voucher: Voucher | undefined): Promise<void> {
		if (voucher && (voucher.id === current.id || (await (editor.current?.mayLeave() ?? true)))) {
			current.show(voucher)
			takeKeyboard()
		}
	}

	function moveOn(): void {
		current.moveOn()
		takeKeyboard()
	}

	function finish(saved: Voucher): void {
		if (mayCheckVouchers && isEditable(saved) && !saved.checked) {
			checkInBackground(saved)
		}

		moveOn()
	}

	useKeys(({ key, on, repeat }) => {
		const row = items[current.index ?? -1]

		if (on === "field") {
			return key === "Escape" && takeKeyboard
		}

		switch (key) {
			case "ArrowDown":
				return () => open(current.next)
			case "ArrowUp":
				return () => open(current.previous)
			case "Enter":
				return on === "page" && !current.id && !repeat && (() => open(current.next))
			case "x":
				return mayCheckVouchers && row && (() => selection.toggle(row))
			case "Escape":
				return selection.ids !== null && selection.stop
		}
	})

	return (
		<View
			ref={desk}
			tabIndex={-1}
			className="flex-1 flex-row web:outline-none"
		>
			{wide ? (
				<View className={hasNoVouchers ? "flex-1" : "w-2/5 min-w-122 border-r border-separator/60"}>
					{summary}
					<PagedList
						list={list}
						keyOf={voucher => voucher.id}
						keepInView={current.index}
						header={<WaitingScans />}
						empty={empty}
						tableHeader={
							<TableHeader
								columns={columns}
								order={order}
								onSort={setVoucherOrder}
								selectAll={
									mayCheckVouchers
										? {
												checked: isAllSelected,
												onPress: isAllSelected ? selection.stop : () => selection.selectAll(list)
											}
										: undefined
								}
							/>
						}
						renderItem={voucher => (
							<TableRow
								item={voucher}
								name={voucher.counterparty ?? voucher.name}
								columns={columns}
								current={voucher.id === current.id}
								selecting={mayCheckVouchers ? { selection, list: items } : undefined}
								onOpen={open}
							/>
						)}
					/>
				</View>
			) : (
				<ScreenHeader
					title={t("vouchers.title")}
					onCancel={async () => (await editor.current?.mayLeave()) && current.show(undefined)}
				/>
			)}
			{current.id ? (
				<View className="flex-1">
					<VoucherPane
						ref={editor}
						voucherId={current.id}
						pictureBeside={width >= PICTURE_BESIDE_FROM}
						onSaved={finish}
						bar={shown => (
							<AcceptBar
								editor={shown}
								onNext={moveOn}
								onEdited={onEdited}
							/>
						)}
					/>
				</View>
			) : (
				items.length > 0 && <NothingChosen onStart={() => open(current.next)} />
			)}
		</View>
	)
}
