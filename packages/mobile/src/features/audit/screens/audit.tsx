import { dateInJapan } from "@bcs/shared/rules/japanTime"
import { useState, type ReactNode } from "react"
import { auditExportUrl, useAuditEntries } from "@/features/audit/audit.queries"
import { type AuditChoice, chooseAuditFilter, EVERYTHING, type Subject } from "@/features/audit/components/auditFilterSheet"
import { AuditRow } from "@/features/audit/components/auditRow"
import { saveExport } from "@/features/transfers/saveExport"
import { formatDate, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import type { ScreenProps } from "@/lib/navigation"
import { Notice } from "@/ui/feedback/notice"
import { PagedList } from "@/ui/lists/pagedList"
import { showError } from "@/ui/overlay/dialogs"
import { ScreenHeader } from "@/ui/screen/screenHeader"

function firstChoice({ userId, deviceId, targetId, name }: ScreenProps<"Audit">["route"]["params"] = {}): AuditChoice {
	const subject = (id: string | undefined): Subject | null => (id ? { id, name: name ?? t("audit.unnamed") } : null)

	return { ...EVERYTHING, member: subject(userId), device: subject(deviceId), file: subject(targetId) }
}

export function AuditScreen({ route }: ScreenProps<"Audit">): ReactNode {
	const [choice, setChoice] = useState(() => firstChoice(route.params))
	const { member, device, file, action, dateFrom, dateTo } = choice
	const filter = {
		userId: member?.id,
		deviceId: device?.id,
		targetId: file?.id,
		action: action || undefined,
		dateFrom: dateFrom || undefined,
		dateTo: dateTo || undefined
	}
	const entries = useAuditEntries(filter)

	const summary = joinFacts(
		member?.name,
		device?.name,
		file?.name,
		action && t(`audit.actions.${action}.label`),
		(dateFrom || dateTo) && `${dateFrom && formatDate(dateFrom)} – ${dateTo && formatDate(dateTo)}`
	)

	function exportCsv(): Promise<void> {
		return saveExport({ path: auditExportUrl(filter), name: `audit-${dateInJapan(new Date())}.csv`, mime: "text/csv" }).catch(showError)
	}

	return (
		<>
			<ScreenHeader
				actions={[
					{
						label: t("audit.filter"),
						icon: "filter-outline",
						onPress: async () => setChoice((await chooseAuditFilter(choice)) ?? choice)
					},
					{ label: t("audit.export"), icon: "download-outline", needs: { online: true }, onPress: exportCsv }
				]}
			/>
			{summary !== "" && (
				<Notice
					className="mx-4 my-2"
					message={summary}
					action={{ label: t("audit.showAll"), onPress: () => setChoice(EVERYTHING) }}
				/>
			)}
			<PagedList
				list={entries}
				keyOf={entry => String(entry.id)}
				renderItem={entry => <AuditRow entry={entry} />}
				empty={{ icon: "reader-outline", title: t("audit.none"), message: t("audit.noneHint") }}
			/>
		</>
	)
}
