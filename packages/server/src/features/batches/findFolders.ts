import { ApiError } from "@bcs/shared/errors"
import type { CheckedEntry } from "@bcs/shared/rules/batches"
import { MAX_FOLDER_DEPTH } from "@bcs/shared/rules/limits"
import { rankOf } from "@bcs/shared/rules/rights"
import type { Reader } from "@/core/access/access"
import type { Addition } from "@/core/tree/addMany"
import type { FoundItem } from "@/core/tree/items.queries"
import { depthOf } from "@/features/files/createFolder"
import { findNamesakes } from "./batches.queries"

/** What is at a folder's path: a folder, the reason why none can be, or nothing yet. */
export type Found = { id: string; rank: number; isNew: boolean } | ApiError | undefined

type PathNode = { name: string; modifiedAt?: string; children: Map<string, PathNode>; found?: Found }

/** Each folder costs about as much as a file, so the paths of a batch may not name many more than it has entries. */
const MOST_FOLDERS = 10_000

/** The folder, if the caller may add to it. */
export function forAdding(folder: Found): Found {
	return folder && !(folder instanceof ApiError) && folder.rank < rankOf("edit") ? new ApiError("forbidden") : folder
}

function foldersOf({ kind, folders, name }: CheckedEntry): string[] {
	return kind === "folder" ? [...folders, name] : folders
}

/** Returns a function that gives an entry's node: a folder's own, or that of the folder in which a file lies. */
function pathTree(top: PathNode): (entry: CheckedEntry) => PathNode {
	let count = 0

	function childOf({ children }: PathNode, name: string): PathNode {
		const child = children.get(name) ?? { name, children: new Map() }

		if (!children.has(name) && ++count > MOST_FOLDERS) {
			throw new ApiError("too_large", {}, `The paths of one batch can name up to ${MOST_FOLDERS} folders.`)
		}

		children.set(name, child)

		return child
	}

	return entry => foldersOf(entry).reduce(childOf, top)
}

/**
 * Follows the entries' paths down from `top`, with one look-up for each level, and returns a function that gives what was found for
 * an entry. With `add`, it makes the missing folders on the way.
 */
export async function findFolders(
	reader: Reader,
	top: FoundItem,
	entries: CheckedEntry[],
	add?: (folders: Addition[]) => Promise<(string | null)[]>
): Promise<(entry: CheckedEntry) => Found> {
	const root: PathNode = { name: top.name, children: new Map(), found: { id: top.id, rank: top.rank, isNew: false } }
	const nodeOf = pathTree(root)

	for (const entry of entries) {
		const node = nodeOf(entry)

		node.modifiedAt ??= entry.kind === "folder" ? entry.modifiedAt : undefined
	}

	for (let parents = [root], depth = depthOf(top) + 1; parents.length > 0; depth++) {
		const slots = parents.flatMap(({ children, found: parent }) =>
			[...children.values()].flatMap(node => {
				if (!parent || parent instanceof ApiError || depth > MAX_FOLDER_DEPTH) {
					node.found = depth > MAX_FOLDER_DEPTH ? new ApiError("too_deep") : parent

					return []
				}

				return { node, parentId: parent.id, name: node.name, modifiedAt: node.modifiedAt, mayAdd: parent.rank >= rankOf("edit") }
			})
		)

		const allowed = slots.filter(slot => slot.mayAdd)
		const added = new Set(allowed.length > 0 ? await add?.(allowed) : [])
		const namesakes = await findNamesakes(reader, slots)

		slots.forEach(({ node, mayAdd }, index) => {
			const namesake = namesakes[index]

			if (namesake?.kind === "folder" && namesake.rank === 0) {
				node.found = new ApiError("company_network_required")
			} else if (namesake?.kind === "folder") {
				node.found = { id: namesake.id, rank: namesake.rank, isNew: added.has(namesake.id) }
			} else if (!mayAdd || namesake) {
				node.found = new ApiError(mayAdd ? "name_taken" : "forbidden")
			}
		})

		parents = parents.flatMap(parent => [...parent.children.values()])
	}

	return entry => nodeOf(entry).found
}
