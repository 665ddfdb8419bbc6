import type { Entry } from "@bcs/shared/api/files"
import type { ReactNode } from "react"
import { formatDate, formatSize, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { Badge } from "@/ui/display/badge"
import { ItemIcon } from "@/ui/display/itemIcon"
import { ItemRow } from "@/ui/lists/itemRow"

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

export function EntryRow({ entry, selected, onPress, onLongPress, onMenu }: Props): ReactNode {
	const file = entry.kind === "file" && entry

	return (
		<ItemRow
			isFileName
			title={entry.name}
			subtitle={joinFacts(
				formatDate(dateOf(entry)),
				file && formatSize(file.size),
				file && file.owner.displayName,
				entry.keepsOldRights && t("files.keepsOldRightsShort")
			)}
			leading={
				<ItemIcon
					kind={entry.kind}
					name={entry.name}
				/>
			}
			trailing={file && file.voucherId && <Badge label={t("files.voucher")} />}
			selected={selected}
			onPress={() => onPress(entry)}
			onLongPress={onLongPress && (() => onLongPress(entry))}
			onMenu={onMenu && (() => onMenu(entry))}
		/>
	)
}
