import { formatInJapan } from "@bcs/shared/rules/japanTime"
import type { ReactNode } from "react"
import { WaitingScans } from "@/features/transfers/components/waitingScans"
import { saveExport } from "@/features/transfers/saveExport"
import { scanVouchers, uploadVouchers } from "@/features/vouchers/addVouchers"
import { ListSummary } from "@/features/vouchers/components/listSummary"
import { OtherSpellings } from "@/features/vouchers/components/otherSpellings"
import { openSearchPanel } from "@/features/vouchers/components/searchPanel"
import { VoucherRow } from "@/features/vouchers/components/voucherRow"
import { printList } from "@/features/vouchers/printVouchers"
import { reportMissingOriginals } from "@/features/vouchers/reportMissingOriginals"
import { isBeingRead, useVouchers, voucherExportUrl } from "@/features/vouchers/vouchers.queries"
import { conditionsOf } from "@/features/vouchers/voucherSearch"
import { NO_SEARCH, setVoucherSearch, useVoucherSearch } from "@/features/vouchers/voucherSearch.store"
import { canPrint } from "@/lib/device/print"
import { t } from "@/lib/i18n/i18n"
import { useMe } from "@/lib/session/me"
import type { Action } from "@/ui/controls/actions"
import { noResults } from "@/ui/feedback/emptyState"
import { PagedList } from "@/ui/lists/pagedList"
import { showError } from "@/ui/overlay/dialogs"
import { ScreenHeader } from "@/ui/screen/screenHeader"

const ONLINE = { online: true }

export function VouchersScreen(): ReactNode {
	const { user } = useMe()
	const search = useVoucherSearch()
	const vouchers = useVouchers(search.filter)
	const conditions = conditionsOf(search)
	const scan: Action = { label: t("vouchers.add.scan"), icon: "camera-outline", onPress: scanVouchers }

	function download(): Promise<void> {
		const name = `vouchers-${formatInJapan(new Date(), "yyyyMMdd-HHmm")}.zip`

		return saveExport({ path: voucherExportUrl(search.filter), name, mime: "application/zip" })
			.then(() => reportMissingOriginals(search.filter))
			.catch(showError)
	}

	return (
		<>
			<ScreenHeader
				actions={[
					{
						label: t("vouchers.search.title"),
						icon: "search-outline",
						onPress: () => openSearchPanel(search, user.role === "admin")
					},
					scan
				]}
				menu={[
					{
						label: t("vouchers.add.electronic"),
						hint: t("vouchers.add.electronicHint"),
						icon: "mail-outline",
						needs: ONLINE,
						onPress: () => uploadVouchers("electronic")
					},
					{
						label: t("vouchers.add.scanned"),
						hint: t("vouchers.add.scannedHint"),
						icon: "documents-outline",
						needs: ONLINE,
						onPress: () => uploadVouchers("scan")
					},
					{
						label: t("vouchers.export"),
						hint: t("vouchers.exportHint"),
						icon: "download-outline",
						needs: ONLINE,
						onPress: download
					},
					canPrint && {
						label: t("vouchers.printList"),
						icon: "print-outline",
						needs: ONLINE,
						onPress: () => printList(search).catch(showError)
					}
				]}
			/>
			<ListSummary
				filter={search.filter}
				conditions={conditions}
				beingRead={vouchers.items?.filter(isBeingRead).length ?? 0}
			/>
			<OtherSpellings />
			<PagedList
				list={vouchers}
				keyOf={voucher => voucher.id}
				renderItem={voucher => <VoucherRow voucher={voucher} />}
				header={<WaitingScans />}
				empty={
					conditions.length > 0
						? {
								...noResults(),
								message: t("vouchers.search.noResultsHint"),
								action: { label: t("vouchers.search.clear"), onPress: () => setVoucherSearch(NO_SEARCH) }
							}
						: { icon: "receipt-outline", title: t("vouchers.emptyTitle"), message: t("vouchers.emptyHint"), action: scan }
				}
			/>
		</>
	)
}
