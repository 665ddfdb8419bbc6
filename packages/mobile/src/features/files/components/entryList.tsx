import type { ComponentProps, ReactElement, ReactNode } from "react"
import type { ListedEntry } from "@/features/browse/browse.queries"
import { EntryRow, isLocked } from "@/features/browse/components/entryRow"
import { useSort } from "@/features/browse/sort.store"
import { useEntryColumns } from "@/features/files/components/entryColumns"
import { downloadEntries, itemEntries, selectionEntries } from "@/features/files/files.menus"
import type { PagedItems } from "@/lib/api/queries"
import { t } from "@/lib/i18n/i18n"
import type { TapPoint } from "@/ui/controls/secondTap"
import { PagedList } from "@/ui/lists/pagedList"
import type { Selection } from "@/ui/lists/useSelection"
import { openMenu } from "@/ui/overlay/menu"
import { TableHeader } from "@/ui/table/tableHeader"
import { TableRow } from "@/ui/table/tableRow"
import { useWideLayout } from "@/ui/theme"

type Props = Pick<ComponentProps<typeof PagedList>, "header" | "empty"> & {
	list: PagedItems<ListedEntry>
	/** The list follows the member's chosen order, which the table's headings then change. */
	sorted?: boolean
	selection?: Selection
	/** Where the folder picker opens. */
	folderId?: string
	onOpen: (entry: ListedEntry) => void
	onOpenFolder: (folderId: string) => void
}

/** Files and folders: rows on a phone, and a table on a wide screen. */
export function EntryList({ list, sorted, selection, folderId, onOpen, onOpenFolder, ...frame }: Props): ReactNode {
	const wide = useWideLayout()
	const columns = useEntryColumns()
	const order = useSort()
	const entries = list.items ?? []
	const chosen = entries.filter(({ id }) => selection?.ids?.has(id))
	const allChosen = chosen.length === entries.length && !list.hasMore

	function showMenu(entry: ListedEntry, at?: TapPoint): void {
		const place = entry.path?.at(-1)

		if (selection && !selection.loading && chosen.length > 1 && chosen.includes(entry)) {
			return openMenu(t("common.selected", { count: chosen.length }), selectionEntries(chosen, folderId, selection.stop), at)
		}

		openMenu(
			entry.name,
			[
				place && { label: t("files.openPlace"), icon: "folder-open-outline", onPress: () => onOpenFolder(place.id) },
				...downloadEntries([entry]),
				...itemEntries(entry, { folderId: place?.id ?? folderId })
			],
			at
		)
	}

	function renderRow(entry: ListedEntry): ReactElement {
		return wide ? (
			<TableRow
				item={entry}
				name={entry.name}
				columns={columns}
				onOpen={onOpen}
				selecting={selection && { selection, list: entries }}
				onMenu={isLocked(entry) ? null : showMenu}
			/>
		) : (
			<EntryRow
				entry={entry}
				selected={selection?.ids?.has(entry.id)}
				onPress={selection?.ids ? selection.toggle : onOpen}
				onLongPress={selection?.toggle}
				onMenu={showMenu}
			/>
		)
	}

	return (
		<PagedList
			{...frame}
			list={list}
			keyOf={entry => entry.id}
			renderItem={renderRow}
			tableHeader={
				wide && (
					<TableHeader
						hasMenus
						columns={columns}
						{...(sorted && { order, onSort: useSort.setState })}
						selectAll={
							selection && { checked: allChosen, onPress: allChosen ? selection.stop : () => selection.selectAll(list) }
						}
					/>
				)
			}
		/>
	)
}
