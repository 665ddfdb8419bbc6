import type { AuditEntry } from "@bcs/shared/api/audit"
import { detailFacts } from "@bcs/shared/audit/describeEntry"
import type { ReactNode } from "react"
import { View } from "react-native"
import { currentReader, outcomeOf, rowTitleOf } from "@/features/audit/auditText"
import { formatDateTime, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { Text } from "@/ui/display/text"
import { Facts } from "@/ui/lists/facts"
import { ItemRow } from "@/ui/lists/itemRow"
import { RowGroup } from "@/ui/lists/rowGroup"
import { openOverlay } from "@/ui/overlay/overlay.store"
import { Sheet } from "@/ui/overlay/sheet"

function EntrySheet({ entry, close }: { entry: AuditEntry; close: () => void }): ReactNode {
	const { deviceId, deviceName, targetId, targetType, detail } = entry

	function showLogOf(subject: { deviceId: string } | { targetId: string }, name: unknown): void {
		close()
		openScreen("Audit", { ...subject, name: typeof name === "string" ? name : undefined })
	}

	return (
		<Sheet
			title={t(`audit.actions.${entry.action}.label`)}
			onClose={close}
		>
			<View className="gap-4 px-4 pb-2">
				<Facts
					facts={[
						{ label: t("audit.time"), value: formatDateTime(entry.at) },
						{ label: t("audit.actor"), value: joinFacts(entry.user?.displayName ?? t("audit.system"), entry.email) },
						{ label: t("audit.device"), value: deviceName },
						{ label: t("audit.address"), value: entry.ip },
						targetType === "request" && { label: t("audit.request"), value: targetId },
						...detailFacts(currentReader(), entry)
					]}
				/>
				<RowGroup
					rows={[
						deviceId !== null && { label: t("audit.ofDevice"), onPress: () => showLogOf({ deviceId }, deviceName) },
						// The only way to a deleted file's entries, as the picker offers none.
						["file", "folder", "voucher"].includes(targetType) && {
							label: t("audit.ofItem"),
							onPress: () => showLogOf({ targetId }, detail.name)
						}
					]}
				/>
			</View>
		</Sheet>
	)
}

export function AuditRow({ entry }: { entry: AuditEntry }): ReactNode {
	const outcome = outcomeOf(entry)

	return (
		<ItemRow
			title={rowTitleOf(entry)}
			subtitle={joinFacts(formatDateTime(entry.at), entry.deviceName, entry.ip)}
			onPress={() =>
				void openOverlay(close => (
					<EntrySheet
						entry={entry}
						close={close}
					/>
				))
			}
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
