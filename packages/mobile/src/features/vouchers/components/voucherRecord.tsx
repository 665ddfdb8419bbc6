import type { VoucherDetail } from "@bcs/shared/api/vouchers"
import { type ReactNode, useState } from "react"
import { DownloadControl } from "@/features/transfers/components/downloadControl"
import { EditHistory } from "@/features/vouchers/components/editHistory"
import { formatDateTime, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { Segments } from "@/ui/controls/segments"
import { Facts } from "@/ui/lists/facts"

/** What the server has recorded of a voucher, which nobody can edit. */
export function VoucherRecord({ voucher }: { voucher: VoucherDetail }): ReactNode {
	const [tab, setTab] = useState<"details" | "history">("details")
	const { currentVersionId: versionId, name, mime, size, sha256, confirmedBy, confirmedAt } = voucher

	return (
		<>
			<Segments
				options={(["details", "history"] as const).map(value => ({ value, label: t(`vouchers.${value}`) }))}
				value={tab}
				onChange={setTab}
			/>
			{tab === "history" ? (
				<EditHistory voucher={voucher} />
			) : (
				<>
					<Facts
						facts={[
							{ label: t("vouchers.savedAt"), value: formatDateTime(voucher.savedAt) },
							{ label: t("vouchers.search.submittedBy"), value: voucher.submittedBy.displayName },
							{
								label: t("vouchers.confirmedBy"),
								value: joinFacts(confirmedBy?.displayName, confirmedAt && formatDateTime(confirmedAt))
							},
							{ label: t("monthEnd.checkedBy"), value: t(voucher.checked ? "monthEnd.checked" : "monthEnd.notYet") },
							{ label: t("vouchers.fileName"), value: name }
						]}
					/>
					<DownloadControl file={{ versionId, name, size, sha256, mime }} />
				</>
			)}
		</>
	)
}
