import type { Duplicate, VoucherDetail } from "@bcs/shared/api/vouchers"
import { compact } from "es-toolkit"
import type { ReactNode } from "react"
import { needsEdit } from "@/components/actions"
import { attempt } from "@/components/dialogs"
import { Notice } from "@/components/notice"
import { Text } from "@/components/text"
import { api } from "@/lib/api"
import { formatDate } from "@/lib/format"
import { t } from "@/lib/i18n"
import { openScreen } from "@/lib/navigation"

export function duplicateText([first, second]: Duplicate[]): string {
	return compact([
		first && t(`vouchers.duplicate.${first.same}`, { person: first.submittedBy.displayName, date: formatDate(first.savedAt) }),
		second && t("vouchers.duplicate.more")
	]).join("\n")
}

function Recognition({ voucher: { id, level, ocrStatus, proposed } }: { voucher: VoucherDetail }): ReactNode {
	if (ocrStatus === "queued") {
		return <Notice message={t("vouchers.reading")} />
	}

	if (ocrStatus === "failed") {
		const retry = {
			label: t("vouchers.readAgain"),
			needs: needsEdit(level),
			onPress: () => attempt(() => api.post(`/vouchers/${id}/ocr`))
		}

		return (
			<Notice
				kind="warning"
				message={t("vouchers.readFailed")}
				action={retry}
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
	const { deleted, confirmed, keepPaper, receivedDate, duplicates } = voucher
	const [duplicate] = duplicates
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
			{keepPaper.length > 0 && (
				<Notice
					kind="warning"
					title={t("vouchers.keepPaper.title")}
					message={paperReasons.map(reason => t(`vouchers.keepPaper.${reason}`)).join("\n")}
				/>
			)}
			{!confirmed && !deleted && <Recognition voucher={voucher} />}
		</>
	)
}
