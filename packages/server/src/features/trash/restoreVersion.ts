import type { StoredFile } from "@bcs/shared/api/files"
import { recordAudit } from "@/core/audit/recordAudit"
import { addVersion } from "@/core/tree/addVersion"
import { changeTree } from "@/core/tree/changeTree"
import { describeFile } from "@/core/tree/describeItem"
import { requireVersion } from "@/core/tree/versions.queries"
import type { RequestContext } from "@/platform/context"

/** Appends a version that points at the old one's bytes. */
export function restoreVersion(context: RequestContext, versionId: string, reason: string | undefined): Promise<StoredFile> {
	return changeTree(context, "shared", async change => {
		const { version, file } = await requireVersion(change, versionId, "edit")
		const content = { ...version, modifiedAt: version.modifiedAt ?? version.createdAt, restoredFrom: version.number }
		const number = await addVersion(change, file, content, reason)
		const detail = { name: file.name, version: number, restoredFrom: version.number, reason }

		await recordAudit(change, "version_restore", { type: "file", id: file.id }, detail)

		return describeFile(change, file.id)
	})
}
