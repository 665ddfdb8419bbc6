import type { Entry, FileEntry } from "@bcs/shared/api/files"
import { type ReactNode, useState } from "react"
import { useEntries, useFolder } from "@/features/browse/browse.queries"
import { Breadcrumbs } from "@/features/browse/components/breadcrumbs"
import { EntryRow } from "@/features/browse/components/entryRow"
import { t } from "@/lib/i18n/i18n"
import { useMe } from "@/lib/session/me"
import { SearchBar } from "@/ui/controls/searchBar"
import { noResults } from "@/ui/feedback/emptyState"
import { PagedList } from "@/ui/lists/pagedList"
import { type Close, openOverlay } from "@/ui/overlay/overlay.store"
import { Sheet } from "@/ui/overlay/sheet"

/** Offers only what the member can read, as the lists hold nothing else. */
export function pickFile({ title }: { title: string }): Promise<FileEntry | undefined> {
	return openOverlay<FileEntry>(close => (
		<FilePicker
			title={title}
			close={close}
		/>
	))
}

function FilePicker({ title, close }: { title: string; close: Close<FileEntry> }): ReactNode {
	const [folderId, setFolderId] = useState(useMe().rootFolderId)
	const [search, setSearch] = useState("")
	const { data: folder } = useFolder(folderId)
	const entries = useEntries(folderId, { search, kind: search ? "file" : undefined })

	function open(entry: Entry): void {
		return entry.kind === "file" ? close(entry) : setFolderId(entry.id)
	}

	return (
		<Sheet
			tall
			title={title}
			onClose={() => close()}
		>
			<SearchBar
				label={t("files.searchAll")}
				onSearch={setSearch}
			/>
			{!search && (
				<Breadcrumbs
					path={folder ? [...folder.path, folder] : []}
					onOpen={setFolderId}
				/>
			)}
			<PagedList
				key={search || folderId}
				list={entries}
				keyOf={entry => entry.id}
				renderItem={entry => (
					<EntryRow
						entry={entry}
						onPress={open}
					/>
				)}
				empty={search ? noResults() : { icon: "folder-open-outline", title: t("files.empty") }}
			/>
		</Sheet>
	)
}
