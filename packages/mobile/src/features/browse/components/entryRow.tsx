import type { Entry } from "@bcs/shared/api/files"
import { withVisibleSpaces } from "@bcs/shared/rules/names"
import type { ReactNode } from "react"
import type { ListedEntry } from "@/features/browse/browse.queries"
import { EntryBadge, EntryPicture, EntryPlace } from "@/features/browse/components/entryParts"
import { formatDate, formatSize, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { ItemRow } from "@/ui/lists/itemRow"

type Props = {
	entry: ListedEntry
	selected?: boolean
	onPress: (entry: Entry) => void
	onLongPress?: (entry: Entry) => void
	onMenu?: (entry: Entry) => void
}

/** A list cached by an earlier release has only the time of the upload. */
export function dateOf({ modifiedAt, updatedAt }: Pick<Entry, "updatedAt"> & { modifiedAt?: string }): string {
	return modifiedAt ?? updatedAt
}

export function isLocked(entry: Entry): boolean {
	return entry.kind === "folder" && entry.locked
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
			leading={<EntryPicture entry={entry} />}
			trailing={<EntryBadge entry={entry} />}
			selected={selected}
			onPress={() => onPress(entry)}
			onLongPress={onLongPress && (() => onLongPress(entry))}
			onMenu={onMenu && !isLocked(entry) ? () => onMenu(entry) : undefined}
		>
			{entry.path && <EntryPlace path={entry.path} />}
		</ItemRow>
	)
}
