import type { FileDetail, Folder, StoredFile } from "@bcs/shared/api/files"
import { takeRightWhile, uniq, without } from "es-toolkit"
import { visibleItems, type Reader } from "@/core/access/access"
import { readerQuery } from "@/core/access/readerQuery"
import { recordView } from "@/core/audit/recordAudit"
import type { RequestContext } from "@/platform/context"
import { forEachItem } from "./candidates"
import { requireItem, toFileEntry, toFolderEntry, type FoundItem } from "./items.queries"
import { requireCurrentVersion, toVersion, type FileVersion } from "./versions.queries"

const selectNames = readerQuery((reader, { ids }: { ids: string[] }) =>
	forEachItem(ids, only => visibleItems(reader, { inTrash: true, only }).select(["item.id", "item.name"]))
)

type Placed = Pick<FoundItem, "id" | "lineage">

/** Gives each of these items' paths from the root. An ancestor that the caller cannot view is left out, with everything above it. */
export async function readPaths(reader: Reader, items: Placed[]): Promise<(item: Placed) => Folder["path"]> {
	const above = (item: Placed): string[] => without(item.lineage, item.id)
	const rows = await selectNames(reader, { ids: uniq(items.flatMap(above)) })
	const names = new Map(rows.map(row => [row.id, row.name]))

	return item => {
		const ids = above(item)

		return [...ids.slice(0, 1), ...takeRightWhile(ids.slice(1), id => names.has(id))].map(id => ({ id, name: names.get(id) ?? "" }))
	}
}

export async function pathTo(reader: Reader, item: Placed): Promise<Folder["path"]> {
	return (await readPaths(reader, [item]))(item)
}

export async function describeFolder(reader: Reader, id: string): Promise<Folder> {
	const folder = await requireItem(reader, "folder", id, "view", { withLocked: true })
	const path = await pathTo(reader, folder)

	return { ...toFolderEntry(folder), parentId: path.at(-1)?.id ?? null, path }
}

function toStoredFile({ file, version }: FileVersion): StoredFile {
	return { folderId: file.parentId ?? "", currentVersion: toVersion(version), ...toFileEntry(file) }
}

export async function describeFile(reader: Reader, id: string): Promise<StoredFile> {
	return toStoredFile(await requireCurrentVersion(reader, id))
}

export async function viewFile(context: RequestContext, id: string): Promise<FileDetail> {
	const current = await requireCurrentVersion(context, id)

	await recordView(context, { type: "file", id }, { name: current.file.name })

	return { ...toStoredFile(current), path: await pathTo(context, current.file) }
}
