import type { Entry, FileEntry } from "@bcs/shared/api/files"
import { type ReactNode, useState } from "react"
import { noResults } from "@/components/emptyState"
import { type Close, openOverlay } from "@/components/overlay/overlay.store"
import { Sheet } from "@/components/overlay/sheet"
import { PagedList } from "@/components/pagedList"
import { SearchBar } from "@/components/searchBar"
import { Breadcrumbs } from "@/features/files/components/breadcrumbs"
import { EntryRow } from "@/features/files/components/entryRow"
import { useEntries, useFolder } from "@/features/files/files.query"
import { t } from "@/lib/i18n"
import { useMe } from "@/lib/me"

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
	const entries = useEntries(folderId, search, search ? "file" : undefined)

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
