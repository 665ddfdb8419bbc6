import type { Me } from "@bcs/shared/api/accounts"
import { formatInJapan } from "@bcs/shared/rules/japanTime"
import { voucherListName } from "@bcs/shared/rules/vouchers"
import { range } from "es-toolkit/math/range"
import { saveExport } from "@/features/transfers/saveExport"
import { fetchVoucherTotals, setFiscalYearStart, voucherListUrl } from "@/features/vouchers/vouchers.queries"
import type { VoucherSearch } from "@/features/vouchers/voucherSearch"
import { t } from "@/lib/i18n/i18n"
import type { Entries } from "@/ui/controls/actions"
import { attempt, showError } from "@/ui/overlay/dialogs"
import { type MenuEntry, openMenu } from "@/ui/overlay/menu"

async function downloadList({ filter, order }: VoucherSearch): Promise<void> {
	const { complete } = await fetchVoucherTotals(filter)

	return saveExport({ path: voucherListUrl({ ...filter, ...order }), name: voucherListName(new Date(), complete), mime: "text/csv" })
}

export function monthEndEntries(search: VoucherSearch, { user, organisation }: Me): Entries<MenuEntry> {
	const months = range(1, 13).map(month => ({
		label: formatInJapan(new Date(Date.UTC(2000, month - 1)), t("monthEnd.monthPattern")),
		checked: month === organisation.fiscalYearStartMonth,
		onPress: () => attempt(() => setFiscalYearStart(month), t("common.saved"))
	}))

	return [
		{
			label: t("monthEnd.exportList"),
			hint: t("monthEnd.exportListHint"),
			icon: "grid-outline",
			needs: { online: true },
			onPress: () => downloadList(search).catch(showError)
		},
		user.role === "admin" && {
			label: t("monthEnd.fiscalYear"),
			hint: months.find(month => month.checked)?.label,
			icon: "calendar-outline",
			needs: { online: true },
			onPress: () => openMenu(t("monthEnd.fiscalYear"), months)
		}
	]
}
