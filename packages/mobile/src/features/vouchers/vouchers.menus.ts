import type { Entry } from "@bcs/shared/api/files"
import { fileAsVoucher } from "@/features/vouchers/addVouchers"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { type Entries, needsEdit } from "@/ui/controls/actions"
import type { MenuEntry } from "@/ui/overlay/menu"

export function vouchersItemEntries(item: Entry): Entries<MenuEntry> {
	if (item.kind !== "file") {
		return []
	}

	const { voucherId } = item

	return [
		voucherId
			? { label: t("vouchers.add.open"), icon: "receipt-outline", onPress: () => openScreen("Voucher", { voucherId }) }
			: { label: t("vouchers.add.fileAs"), icon: "receipt-outline", needs: needsEdit(item.level), onPress: () => fileAsVoucher(item) }
	]
}
