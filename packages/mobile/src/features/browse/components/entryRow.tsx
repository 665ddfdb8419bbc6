import type { Entry } from "@bcs/shared/api/files"
import { previewKindOf } from "@bcs/shared/api/previews"
import { withVisibleSpaces } from "@bcs/shared/rules/names"
import type { ReactNode } from "react"
import { View } from "react-native"
import { formatDate, formatSize, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { Badge } from "@/ui/display/badge"
import { Icon } from "@/ui/display/icon"
import { ItemIcon } from "@/ui/display/itemIcon"
import { ItemRow } from "@/ui/lists/itemRow"
import { Thumbnail } from "@/ui/preview/thumbnail"

type Props = {
	entry: Entry
	selected?: boolean
	onPress: (entry: Entry) => void
	onLongPress?: (entry: Entry) => void
	onMenu?: (entry: Entry) => void
}

/** A list cached by an earlier release has only the time of the upload. */
export function dateOf({ modifiedAt, updatedAt }: Pick<Entry, "updatedAt"> & { modifiedAt?: string }): string {
	return modifiedAt ?? updatedAt
}

function MarkBadge({ locked }: { locked: boolean }): ReactNode {
	return (
		<View className="flex-row items-center gap-1.5">
			{locked && (
				<Icon
					name="lock-closed"
					size={16}
					tone="muted"
				/>
			)}
			<View>
				<Badge label={t("networks.marks.badge")} />
			</View>
		</View>
	)
}

export function EntryRow({ entry, selected, onPress, onLongPress, onMenu }: Props): ReactNode {
	const file = entry.kind === "file" && entry

	return (
		<ItemRow
			isFileName
			title={withVisibleSpaces(entry.name)}
			subtitle={joinFacts(
				formatDate(dateOf(entry)),
				file && formatSize(file.size),
				file && file.owner.displayName,
				entry.keepsOldRights && t("files.keepsOldRightsShort")
			)}
			leading={
				file && previewKindOf(file.mime) === "image" ? (
					<Thumbnail
						versionId={file.currentVersionId}
						name={file.name}
					/>
				) : (
					<ItemIcon
						kind={entry.kind}
						name={entry.name}
					/>
				)
			}
			trailing={
				entry.kind === "file"
					? entry.voucherId && <Badge label={t("files.voucher")} />
					: entry.companyNetworksOnly && <MarkBadge locked={entry.locked} />
			}
			selected={selected}
			onPress={() => onPress(entry)}
			onLongPress={onLongPress && (() => onLongPress(entry))}
			onMenu={onMenu && !(entry.kind === "folder" && entry.locked) ? () => onMenu(entry) : undefined}
		/>
	)
}
