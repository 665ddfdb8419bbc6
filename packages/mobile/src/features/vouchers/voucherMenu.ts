import { reason } from "@bcs/shared/api/common"
import type { VoucherDetail } from "@bcs/shared/api/vouchers"
import { uploadNewVersion } from "@/features/transfers/uploadNewVersion"
import { offerUndo } from "@/features/trash/offerUndo"
import { readAgain } from "@/features/vouchers/components/voucherNotices"
import { checkEntries } from "@/features/vouchers/list/checking"
import { printVoucher } from "@/features/vouchers/printVouchers"
import { deleteVoucher } from "@/features/vouchers/vouchers.queries"
import { queryClient } from "@/lib/api/queryClient"
import { canPrint } from "@/lib/device/print"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { meQuery } from "@/lib/session/me"
import { type Entries, needsEdit } from "@/ui/controls/actions"
import { askForText } from "@/ui/overlay/askForText"
import { showError } from "@/ui/overlay/dialogs"
import type { MenuEntry } from "@/ui/overlay/menu"

async function confirmDelete({ id, fileId, name }: VoucherDetail, onDeleted: () => void): Promise<void> {
	const given = await askForText({
		title: t("vouchers.deleteTitle"),
		message: t("vouchers.deleteHint"),
		label: t("vouchers.deleteReason"),
		confirmLabel: t("common.delete"),
		destructive: true,
		schema: reason.min(1, "reason_required"),
		save: text => deleteVoucher(id, text)
	})

	if (given) {
		offerUndo([{ kind: "file", id: fileId, name }])
		onDeleted()
	}
}

export function voucherMenu(voucher: VoucherDetail, onDeleted: () => void): Entries<MenuEntry> {
	const { fileId, level, deleted } = voucher
	const needs = needsEdit(level)

	return [
		...(queryClient.getQueryData(meQuery.queryKey)?.mayCheckVouchers && !deleted ? checkEntries([voucher]) : []),
		canPrint && {
			label: t("vouchers.print"),
			icon: "print-outline",
			needs: { online: true },
			onPress: () => printVoucher(voucher).catch(showError)
		},
		!deleted && readAgain(voucher),
		!deleted && { label: t("vouchers.showFile"), icon: "document-outline", onPress: () => openScreen("File", { fileId }) },
		!deleted && {
			label: t("vouchers.replace"),
			icon: "cloud-upload-outline",
			needs,
			onPress: () => uploadNewVersion({ id: fileId, name: voucher.name, voucherId: voucher.id })
		},
		!deleted && {
			label: t("common.delete"),
			icon: "trash-outline",
			needs,
			destructive: true,
			onPress: () => confirmDelete(voucher, onDeleted)
		}
	]
}
