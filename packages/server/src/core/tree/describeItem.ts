import type { FileDetail, Folder, StoredFile } from "@bcs/shared/api/files"
import { takeRightWhile } from "es-toolkit"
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

/** The path from the root. An ancestor that the caller cannot view is left out, with everything above it. */
export async function pathTo(reader: Reader, item: Pick<FoundItem, "id" | "lineage">): Promise<Folder["path"]> {
	const above = item.lineage.filter(id => id !== item.id)
	const rows = await selectNames(reader, { ids: above })
	const names = new Map(rows.map(row => [row.id, row.name]))

	return [...above.slice(0, 1), ...takeRightWhile(above.slice(1), id => names.has(id))].map(id => ({ id, name: names.get(id) ?? "" }))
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
