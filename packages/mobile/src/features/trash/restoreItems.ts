import type { TrashEntry, TrashRef } from "@bcs/shared/api/trash"
import { uniqBy } from "es-toolkit/array/uniqBy"
import { askAboutFolders } from "@/features/trash/components/folderQuestion"
import { showRestored } from "@/features/trash/components/restoredSheet"
import { restoreFromTrash } from "@/features/trash/trash.queries"
import { attempt } from "@/ui/overlay/dialogs"

/** Restores, and says where everything went. Resolves with whether it worked. */
export function restoreItems(items: TrashRef[]): Promise<boolean> {
	return attempt(async () => showRestored((await restoreFromTrash(items)).items))
}

/** Where an entry's folder is in the trash too, first offers to bring that back with it. */
export async function restoreEntries(entries: TrashEntry[]): Promise<boolean> {
	const chosen = new Set(entries.map(entry => entry.id))

	const folders = uniqBy(
		entries.flatMap(entry => entry.foldersToRestore).filter(folder => !chosen.has(folder.id)),
		folder => folder.id
	)

	const answer = folders.length > 0 ? await askAboutFolders(folders.map(folder => folder.name)) : "alone"

	if (!answer) {
		return false
	}

	return restoreItems([...entries, ...(answer === "together" ? folders.map(({ id }) => ({ kind: "folder" as const, id })) : [])])
}
