import { withVisibleSpaces } from "@bcs/shared/rules/names"
import type { ReactNode } from "react"
import { useWindowDimensions, View } from "react-native"
import type { ListedEntry } from "@/features/browse/browse.queries"
import { EntryBadge, EntryPicture, EntryPlace } from "@/features/browse/components/entryParts"
import { dateOf } from "@/features/browse/components/entryRow"
import type { Order } from "@/features/browse/sort.store"
import { formatDate, formatDateTime, formatSize } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { Badge } from "@/ui/display/badge"
import { LongName } from "@/ui/display/longName"
import type { Column } from "@/ui/table/column"

type EntryColumn = Column<ListedEntry, Order["sort"]>

/** In a narrower window, the owner and the time of day would leave no room for names. */
const ROOMY_FROM = 1200

function nameCell(entry: ListedEntry): ReactNode {
	return (
		<>
			<View className="size-9.5 items-center justify-center">
				<EntryPicture entry={entry} />
			</View>
			<View className="flex-1 pl-1">
				<LongName name={withVisibleSpaces(entry.name)} />
				{entry.path && <EntryPlace path={entry.path} />}
			</View>
			{entry.keepsOldRights && <Badge label={t("files.keepsOldRightsShort")} />}
			<EntryBadge entry={entry} />
		</>
	)
}

export function useEntryColumns(): EntryColumn[] {
	const isRoomy = useWindowDimensions().width >= ROOMY_FROM
	const owner: EntryColumn = { label: t("files.owner"), width: 140, cell: entry => entry.kind === "file" && entry.owner.displayName }

	return [
		{ label: t("files.name"), order: { sort: "name", direction: "asc" }, cell: nameCell },
		...(isRoomy ? [owner] : []),
		{
			label: t("files.updated"),
			width: isRoomy ? 164 : 116,
			order: { sort: "modifiedAt", direction: "desc" },
			cell: entry => (isRoomy ? formatDateTime : formatDate)(dateOf(entry))
		},
		{
			label: t("files.size"),
			width: 88,
			alignRight: true,
			order: { sort: "size", direction: "desc" },
			cell: entry => entry.kind === "file" && formatSize(entry.size)
		}
	]
}
