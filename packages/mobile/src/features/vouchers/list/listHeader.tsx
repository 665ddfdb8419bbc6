import { formatInJapan } from "@bcs/shared/rules/japanTime"
import type { Voucher } from "@bcs/shared/api/vouchers"
import type { ReactNode } from "react"
import { saveExport } from "@/features/transfers/saveExport"
import { scanVouchers, uploadVouchers } from "@/features/vouchers/addVouchers"
import { openSearchPanel } from "@/features/vouchers/components/searchPanel"
import { checkEntries } from "@/features/vouchers/list/checking"
import { monthEndEntries } from "@/features/vouchers/list/listMenu"
import { printList } from "@/features/vouchers/printVouchers"
import { voucherExportUrl } from "@/features/vouchers/vouchers.queries"
import { useVoucherSearch } from "@/features/vouchers/voucherSearch.store"
import type { PagedItems } from "@/lib/api/queries"
import { canPrint } from "@/lib/device/print"
import { t } from "@/lib/i18n/i18n"
import { useMe } from "@/lib/session/me"
import type { Action } from "@/ui/controls/actions"
import type { Selection } from "@/ui/lists/useSelection"
import { showError } from "@/ui/overlay/dialogs"
import { ScreenHeader } from "@/ui/screen/screenHeader"
import { useWideLayout } from "@/ui/theme"

const ONLINE = { online: true }

export function scanAction(): Action {
	return { label: t("vouchers.add.scan"), icon: "camera-outline", onPress: scanVouchers }
}

export function ListHeader({ selection }: { selection: Selection }): ReactNode {
	const me = useMe()
	const wide = useWideLayout()
	const search = useVoucherSearch()

	function download(): Promise<void> {
		const name = `vouchers-${formatInJapan(new Date(), "yyyyMMdd-HHmm")}.zip`

		return saveExport({ path: voucherExportUrl(search.filter), name, mime: "application/zip", vouchers: search.filter }).catch(
			showError
		)
	}

	return (
		<ScreenHeader
			title={t("vouchers.title")}
			actions={[
				{
					label: t("vouchers.search.title"),
					icon: "search-outline",
					onPress: () => openSearchPanel(search, me.user.role === "admin")
				},
				scanAction()
			]}
			menu={[
				!wide &&
					me.mayCheckVouchers && {
						label: t("files.select"),
						icon: "checkmark-circle-outline",
						onPress: () => selection.select([])
					},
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
				...monthEndEntries(search, me),
				canPrint && {
					label: t("vouchers.printList"),
					icon: "print-outline",
					needs: ONLINE,
					onPress: () => printList(search).catch(showError)
				}
			]}
		/>
	)
}

export function SelectionHeader({ list, selection }: { list: PagedItems<Voucher>; selection: Selection }): ReactNode {
	const { ids, loading, selectAll, stop } = selection
	const wide = useWideLayout()
	const chosen = list.items?.filter(({ id }) => ids?.has(id)) ?? []
	const changes = loading ? [] : checkEntries(chosen, stop)

	return (
		<ScreenHeader
			title={loading ? t("files.selectingAll") : t("common.selected", { count: chosen.length })}
			onCancel={stop}
			actions={wide ? changes.map(change => ({ ...change, icon: undefined })) : []}
			menu={wide ? [] : [{ label: t("files.selectAll"), icon: "checkmark-done-outline", onPress: () => selectAll(list) }, ...changes]}
		/>
	)
}
