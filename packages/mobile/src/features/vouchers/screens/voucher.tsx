import { reason } from "@bcs/shared/api/common"
import type { VoucherDetail } from "@bcs/shared/api/vouchers"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { DownloadControl } from "@/features/transfers/components/downloadControl"
import { uploadNewVersion } from "@/features/transfers/uploadNewVersion"
import { offerUndo } from "@/features/trash/offerUndo"
import { EditHistory } from "@/features/vouchers/components/editHistory"
import { SaveBar } from "@/features/vouchers/components/saveBar"
import { VoucherFields } from "@/features/vouchers/components/voucherFields"
import { readAgain, VoucherNotices } from "@/features/vouchers/components/voucherNotices"
import { useVoucherEditor } from "@/features/vouchers/hooks/useVoucherEditor"
import { printVoucher } from "@/features/vouchers/printVouchers"
import { deleteVoucher, useVoucher } from "@/features/vouchers/vouchers.queries"
import { isWithdrawn } from "@/lib/api/http"
import { canPrint } from "@/lib/device/print"
import { formatDateTime, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { goBack, openScreen, type ScreenProps } from "@/lib/navigation"
import { type Entries, needsEdit } from "@/ui/controls/actions"
import { Segments } from "@/ui/controls/segments"
import { Loaded } from "@/ui/feedback/loaded"
import { Facts } from "@/ui/lists/facts"
import { askForText } from "@/ui/overlay/askForText"
import { showError } from "@/ui/overlay/dialogs"
import type { MenuEntry } from "@/ui/overlay/menu"
import { VersionPreview } from "@/ui/preview/versionPreview"
import { ScreenHeader } from "@/ui/screen/screenHeader"
import { PreviewScreen } from "@/ui/screen/scrollScreen"

async function confirmDelete({ id, fileId, name }: VoucherDetail): Promise<void> {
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
		goBack()
	}
}

function menuFor(voucher: VoucherDetail): Entries<MenuEntry> {
	const { fileId, level, deleted } = voucher
	const needs = needsEdit(level)

	return [
		canPrint && {
			label: t("vouchers.print"),
			icon: "print-outline",
			needs: { online: true },
			onPress: () => printVoucher(voucher).catch(showError)
		},
		!deleted && !voucher.confirmed && readAgain(voucher),
		!deleted && { label: t("vouchers.showFile"), icon: "document-outline", onPress: () => openScreen("File", { fileId }) },
		!deleted && {
			label: t("vouchers.replace"),
			icon: "cloud-upload-outline",
			needs,
			onPress: () => uploadNewVersion({ id: fileId, name: voucher.name })
		},
		!deleted && { label: t("common.delete"), icon: "trash-outline", needs, destructive: true, onPress: () => confirmDelete(voucher) }
	]
}

export function VoucherScreen({ route }: ScreenProps<"Voucher">): ReactNode {
	const query = useVoucher(route.params.voucherId)

	return (
		<>
			<ScreenHeader menu={query.data && !isWithdrawn(query.error) ? menuFor(query.data) : undefined} />
			<Loaded query={query}>
				{voucher => (
					<Details
						key={voucher.id}
						voucher={voucher}
					/>
				)}
			</Loaded>
		</>
	)
}

function Details({ voucher }: { voucher: VoucherDetail }): ReactNode {
	const [tab, setTab] = useState<"details" | "history">("details")
	const editor = useVoucherEditor(voucher)
	const { currentVersionId: versionId, name, mime, size, sha256, confirmedBy, confirmedAt } = voucher

	return (
		<>
			<PreviewScreen
				preview={
					<VersionPreview
						versionId={versionId}
						mime={mime}
						name={name}
					/>
				}
			>
				<Segments
					options={(["details", "history"] as const).map(value => ({ value, label: t(`vouchers.${value}`) }))}
					value={tab}
					onChange={setTab}
				/>
				{/* Hidden and not unmounted, so that a look at the history loses nothing typed. */}
				<View className={tab === "details" ? "gap-4" : "hidden"}>
					<VoucherNotices voucher={voucher} />
					<VoucherFields {...editor} />
					<Facts
						facts={[
							{ label: t("vouchers.savedAt"), value: formatDateTime(voucher.savedAt) },
							{ label: t("vouchers.search.submittedBy"), value: voucher.submittedBy.displayName },
							{
								label: t("vouchers.confirmedBy"),
								value: joinFacts(confirmedBy?.displayName, confirmedAt && formatDateTime(confirmedAt))
							},
							{ label: t("vouchers.fileName"), value: name }
						]}
					/>
					<DownloadControl file={{ versionId, name, size, sha256, mime }} />
				</View>
				{tab === "history" && <EditHistory voucher={voucher} />}
			</PreviewScreen>
			{tab === "details" && !voucher.deleted && <SaveBar {...editor} />}
		</>
	)
}
