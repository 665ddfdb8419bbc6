import type { TrashEntry } from "@bcs/shared/api/trash"
import type { ReactNode } from "react"
import { View } from "react-native"
import { RestoreButton } from "@/features/trash/components/restoreButton"
import { TrashIcon } from "@/features/trash/components/trashIcon"
import { restoreEntries } from "@/features/trash/restoreItems"
import { ordinaryFilesLeftOf, placeOf, timeLeftOf } from "@/features/trash/trashText"
import { formatDateTime, formatSize, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { needsEdit } from "@/ui/controls/actions"
import { Text } from "@/ui/display/text"
import { ItemRow } from "@/ui/lists/itemRow"

const FEW_DAYS = 3

type Props = {
	entry: TrashEntry
	/** Inside a deleted folder, where the place and the deletion are those of the folder. */
	inside: boolean
	selected: boolean | undefined
	onToggle: () => void
}

export function TrashRow({ entry, inside, selected, onToggle }: Props): ReactNode {
	const { kind, id, name, level, content, daysLeft } = entry
	const selecting = selected !== undefined
	const ordinaryFilesLeft = ordinaryFilesLeftOf(entry)

	return (
		<ItemRow
			isFileName
			title={name}
			leading={<TrashIcon item={entry} />}
			selected={selected}
			needs={selecting ? needsEdit(level) : undefined}
			onPress={selecting ? onToggle : () => openScreen("TrashItem", { kind, id })}
			onLongPress={onToggle}
			control={
				!selecting && (
					<RestoreButton
						className="pr-3"
						label={t("trash.restoreNamed", { name })}
						held={level}
						onPress={() => restoreEntries([entry])}
					/>
				)
			}
		>
			<View className="flex-row gap-2">
				<Text
					variant="caption"
					tone="muted"
					numberOfLines={1}
					className="flex-1"
				>
					{inside ? (content ? formatSize(content.size) : t("trash.folder")) : placeOf(entry, 1)}
				</Text>
				<Text
					variant="caption"
					tone={daysLeft !== null && daysLeft <= FEW_DAYS ? "danger" : "muted"}
					className="font-medium"
				>
					{timeLeftOf(entry)}
				</Text>
			</View>
			{!inside && (
				<Text
					variant="caption"
					tone="muted"
					numberOfLines={1}
				>
					{joinFacts(formatDateTime(entry.deletedAt), entry.deletedBy.displayName)}
				</Text>
			)}
			{ordinaryFilesLeft && (
				<Text
					variant="caption"
					tone="warning"
				>
					{ordinaryFilesLeft}
				</Text>
			)}
		</ItemRow>
	)
}
