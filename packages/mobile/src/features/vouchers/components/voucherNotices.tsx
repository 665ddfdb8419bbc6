import type { VoucherDetail } from "@bcs/shared/api/vouchers"
import { compact } from "es-toolkit/array/compact"
import type { ReactNode } from "react"
import { issuerNoticeOf } from "@/features/vouchers/issuerNotice"
import { readVoucherAgain } from "@/features/vouchers/vouchers.queries"
import { duplicateText } from "@/features/vouchers/voucherText"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { type Action, needsEdit } from "@/ui/controls/actions"
import { Text } from "@/ui/display/text"
import { Notice } from "@/ui/feedback/notice"
import { attempt } from "@/ui/overlay/dialogs"

export function readAgain({ id, level }: VoucherDetail): Action {
	return {
		label: t("vouchers.readAgain"),
		icon: "refresh",
		needs: needsEdit(level),
		onPress: () => attempt(() => readVoucherAgain(id))
	}
}

function Recognition({ voucher }: { voucher: VoucherDetail }): ReactNode {
	const { ocrStatus, confirmed, proposed } = voucher

	if (ocrStatus === "queued") {
		return <Notice message={t(confirmed ? "vouchers.readingAfterSave" : "vouchers.reading")} />
	}

	if (ocrStatus === "failed" && !confirmed) {
		return (
			<Notice
				kind="warning"
				message={t("vouchers.readFailed")}
				action={readAgain(voucher)}
			/>
		)
	}

	return (
		proposed.length > 0 && (
			<Text
				variant="small"
				tone="muted"
				className="px-1"
			>
				{t("vouchers.proposedHint")}
			</Text>
		)
	)
}

export function VoucherNotices({ voucher }: { voucher: VoucherDetail }): ReactNode {
	const { deleted, keepPaper, receivedDate, duplicates } = voucher
	const [duplicate] = duplicates
	const issuerNotice = issuerNoticeOf(voucher)
	const paperReasons = compact([...keepPaper, keepPaper.includes("late") && !receivedDate && ("presumed" as const)])

	return (
		<>
			{deleted && <Notice message={t("vouchers.isDeleted")} />}
			{duplicate && !deleted && (
				<Notice
					kind="warning"
					title={t("vouchers.duplicate.title")}
					message={duplicateText(duplicates)}
					action={{ label: t("vouchers.duplicate.open"), onPress: () => openScreen("Voucher", { voucherId: duplicate.id }) }}
				/>
			)}
			{issuerNotice && !deleted && <Notice {...issuerNotice} />}
			{keepPaper.length > 0 && (
				<Notice
					kind="warning"
					title={t("vouchers.keepPaper.title")}
					message={paperReasons.map(reason => t(`vouchers.keepPaper.${reason}`)).join("\n")}
				/>
			)}
			{voucher.proposed.includes("source") && voucher.source === "scan" && <Notice message={t("vouchers.looksScanned")} />}
			{!deleted && <Recognition voucher={voucher} />}
		</>
	)
}
