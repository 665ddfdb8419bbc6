import type { RestoredItem, TrashEntry, TrashRef } from "@bcs/shared/api/trash"
import { MAX_PAGE_SIZE } from "@bcs/shared/rules/limits"
import { StackActions } from "@react-navigation/native"
import { chunk } from "es-toolkit/array/chunk"
import { sortBy } from "es-toolkit/array/sortBy"
import { takeRightWhile } from "es-toolkit/array/takeRightWhile"
import { uniqBy } from "es-toolkit/array/uniqBy"
import { askAboutFolders } from "@/features/trash/components/folderQuestion"
import { showRestored } from "@/features/trash/components/restoredSheet"
import { restoreFromTrash } from "@/features/trash/trash.queries"
import { navigationRef } from "@/lib/navigation"
import { attempt } from "@/ui/overlay/dialogs"

/**
 * Restores, and says where everything went. Resolves with whether it worked. More than one call takes are sent in several, so a folder
 * must be given before what lay in it.
 */
export function restoreItems(items: TrashRef[]): Promise<boolean> {
	return attempt(async () => {
		const restored: RestoredItem[] = []

		try {
			for (const batch of chunk(items, MAX_PAGE_SIZE)) {
				restored.push(...(await restoreFromTrash(batch)).items)
			}
		} finally {
			if (restored.length > 0) {
				showRestored(restored)
			}
		}
	})
}

/** Closes the screens of these items, and those opened from them, so that Back does not lead through what is no longer in the trash. */
function leaveScreensOf(items: { id: string }[]): void {
	const ids = new Set(items.map(item => item.id))
	const screens = takeRightWhile(navigationRef.getRootState()?.routes ?? [], route => route.name === "TrashItem")
	const first = screens.findIndex(({ params }) => ids.has((params as TrashRef).id))

	if (first >= 0) {
		navigationRef.dispatch(StackActions.pop(screens.length - first))
	}
}

/** Where an entry's folder is in the trash too, first offers to bring that back with it. */
export async function restoreEntries(entries: TrashEntry[]): Promise<boolean> {
	const chosen = new Set(entries.map(entry => entry.id))

	const folders = uniqBy(
		entries.flatMap(({ foldersToRestore, path }) =>
			foldersToRestore.map(({ id, name }) => ({ kind: "folder" as const, id, name, depth: path.findIndex(step => step.id === id) }))
		),
		folder => folder.id
	).filter(folder => !chosen.has(folder.id))

	const answer = folders.length > 0 ? await askAboutFolders(folders.map(folder => folder.name)) : "alone"

	if (!answer) {
		return false
	}

	const withFolders = answer === "together"
	const items = [...entries.map(entry => ({ ...entry, depth: entry.path.length })), ...(withFolders ? folders : [])]
	const isRestored = await restoreItems(sortBy(items, ["depth"]))

	if (isRestored) {
		leaveScreensOf([...entries, ...(withFolders ? entries.flatMap(entry => entry.path) : [])])
	}

	return isRestored
}
