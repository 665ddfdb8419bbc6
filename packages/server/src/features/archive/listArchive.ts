import type { ArchiveItem } from "@bcs/shared/api/archive"
import type { ItemKind } from "@bcs/shared/api/files"
import { formatInJapan } from "@bcs/shared/rules/japanTime"
import { windowsName, windowsNamer } from "@bcs/shared/rules/windowsNames"
import { uniqBy } from "es-toolkit"
import { sql } from "kysely"
import { visibleItems, type Reader } from "@/core/access/access"
import { foldersUnderHiddenParents } from "@/core/access/hiddenParents"
import { idRows } from "@/core/tree/candidates"
import { requireItem } from "@/core/tree/items.queries"
import type { RequestContext } from "@/platform/context"

/** An item and its path in the ZIP. A folder's path ends in "/". */
export type Listed = { id: string; kind: ItemKind; size: number; path: string }

type Named = { id: string; kind: ItemKind; size: number; name: string }
type Namer = ReturnType<typeof windowsNamer>

const PAGE = 2000

function placed({ id, kind, size, name }: Named, parentPath: string, nameOf: Namer): Listed {
	return { id, kind, size, path: parentPath + nameOf(name, kind) + (kind === "folder" ? "/" : "") }
}

/** A page of what these folders hold, one folder after another, from a name in the first. They are known not to be deleted. */
async function childrenOf(reader: Reader, folders: Listed[], after: string): Promise<(Named & { turn: number })[]> {
	const children = visibleItems(reader, { inTrash: true })
		.select(["item.id", "item.kind", "item.name", "item.size"])
		.where(sql<boolean>`item.parent_id = parent.id and item.name > case when parent.turn = 1 then ${after} else '' end`)
		.where("item.deletedAt", "is", null)
		.orderBy("item.name")
		.limit(PAGE)

	const { rows } = await sql<Named & { turn: number }>`
		select parent.turn, child.* from ${idRows(folders.map(folder => folder.id))} with ordinality parent(id, turn), lateral ${children} child
		order by parent.turn, child.name limit ${PAGE}`.execute(reader.db)

	return rows
}

/** The root also holds the folders that a member may view under a hidden parent, as it does in the app. */
async function adoptedByRoot(reader: Reader): Promise<Named[]> {
	const adopted = await foldersUnderHiddenParents(reader, "live")

	return Promise.all(adopted.map(id => requireItem(reader, "folder", id, "view")))
}

/** The page, then all that lies under its folders. Memory holds a page for each level, and the names of one folder. */
async function* withDescendants(reader: Reader, page: Listed[]): AsyncGenerator<Listed[]> {
	const folders = page.filter(item => item.kind === "folder")
	const root = folders.find(folder => folder.id === reader.caller.rootFolderId)
	const rootNamer = windowsNamer()
	let [parent, nameOf, after] = [folders[0], folders[0] === root ? rootNamer : windowsNamer(), ""]

	yield page

	while (parent) {
		const remaining = folders.slice(folders.indexOf(parent))
		const rows = await childrenOf(reader, remaining, after)
		const children: Listed[] = []

		for (const row of rows) {
			if (remaining[row.turn - 1] !== parent) {
				parent = remaining[row.turn - 1]
				nameOf = parent === root ? rootNamer : windowsNamer()
			}

			after = row.name
			children.push(placed(row, parent?.path ?? "", nameOf))
		}

		yield* withDescendants(reader, children)

		if (rows.length < PAGE) {
			break
		}
	}

	if (root) {
		yield* withDescendants(
			reader,
			(await adoptedByRoot(reader)).map(folder => placed(folder, root.path, rootNamer))
		)
	}
}

/**
 * Hands `take` all that the caller may view of a selection, a page at a time, and returns the ZIP's name. It reads one instant's tree,
 * so an item that a colleague renames or moves during a long download is neither missed nor sent twice.
 */
export function listArchive(context: RequestContext, wanted: ArchiveItem[], take: (page: Listed[]) => unknown): Promise<string> {
	return context.db
		.transaction()
		.setIsolationLevel("repeatable read")
		.execute(async db => {
			const reader = { db, caller: context.caller }
			const found = await Promise.all(wanted.map(({ kind, id }) => requireItem(reader, kind, id, "view")))
			const items = uniqBy(found, item => item.id)
			const nameOf = windowsNamer()
			const tops = items.map(item => placed(item, "", nameOf))

			for await (const page of withDescendants(reader, tops)) {
				await take(page)
			}

			return windowsName(`${items.length === 1 ? items[0]?.name : `files-${formatInJapan(context.now(), "yyyyMMdd-HHmm")}`}.zip`)
		})
}
