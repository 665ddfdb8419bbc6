import type { AuditEntry } from "@bcs/shared/api/audit"
import { dateInJapan } from "@bcs/shared/rules/japanTime"
import { useState, type ReactNode } from "react"
import { View } from "react-native"
import { auditExportUrl, useAuditEntries } from "@/features/audit/audit.queries"
import { detailText, fieldText, outcomeOf, sentenceOf, shownFields } from "@/features/audit/auditText"
import { chooseAuditFilter, EVERYTHING } from "@/features/audit/components/auditFilterSheet"
import { saveExport } from "@/features/transfers/saveExport"
import { formatDate, formatDateTime, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { Text } from "@/ui/display/text"
import { Notice } from "@/ui/feedback/notice"
import { Facts } from "@/ui/lists/facts"
import { ItemRow } from "@/ui/lists/itemRow"
import { PagedList } from "@/ui/lists/pagedList"
import { showError } from "@/ui/overlay/dialogs"
import { openOverlay } from "@/ui/overlay/overlay.store"
import { Sheet } from "@/ui/overlay/sheet"
import { ScreenHeader } from "@/ui/screen/screenHeader"

function showEntry(entry: AuditEntry): void {
	void openOverlay(close => (
		<Sheet
			title={t(`audit.actions.${entry.action}.label`)}
			onClose={close}
		>
			<View className="px-4">
				<Facts
					facts={[
						{ label: t("audit.time"), value: formatDateTime(entry.at) },
						{ label: t("audit.actor"), value: entry.user?.displayName ?? t("audit.system") },
						{ label: t("audit.device"), value: entry.deviceName },
						{ label: t("audit.address"), value: entry.ip },
						entry.targetType === "request" && { label: t("audit.request"), value: entry.targetId },
						...shownFields(entry.detail).map(field => ({ label: fieldText(field), value: detailText(entry, field) }))
					]}
				/>
			</View>
		</Sheet>
	))
}

function AuditRow({ entry }: { entry: AuditEntry }): ReactNode {
	const outcome = outcomeOf(entry)

	return (
		<ItemRow
			title={sentenceOf(entry)}
			subtitle={joinFacts(formatDateTime(entry.at), entry.deviceName, entry.ip)}
			onPress={() => showEntry(entry)}
		>
			{outcome !== "" && (
				<Text
					variant="small"
					tone={entry.action.endsWith("refused") ? "danger" : "ink"}
					numberOfLines={2}
				>
					{outcome}
				</Text>
			)}
		</ItemRow>
	)
}

export function AuditScreen(): ReactNode {
	const [choice, setChoice] = useState(EVERYTHING)
	const { member, action, dateFrom, dateTo } = choice
	const filter = { userId: member?.id, action: action || undefined, dateFrom: dateFrom || undefined, dateTo: dateTo || undefined }
	const entries = useAuditEntries(filter)

	const summary = joinFacts(
		member?.displayName,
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
