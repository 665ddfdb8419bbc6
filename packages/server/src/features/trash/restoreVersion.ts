import type { StoredFile } from "@bcs/shared/api/files"
import { recordAudit } from "@/features/audit/recordAudit"
import { addVersion } from "@/features/files/addVersion"
import { changeTree } from "@/features/files/changeTree"
import { describeFile } from "@/features/files/describeItem"
import { requireVersion } from "@/features/files/versions.queries"
import type { RequestContext } from "@/platform/context"

/** Appends a version that points at the old one's bytes. */
export function restoreVersion(context: RequestContext, versionId: string, reason: string | undefined): Promise<StoredFile> {
	return changeTree(context, "shared", async change => {
		const { version, file } = await requireVersion(change, versionId, "edit")
		const number = await addVersion(change, file, { ...version, restoredFrom: version.number }, reason)
		const detail = { name: file.name, version: number, restoredFrom: version.number, reason }

		await recordAudit(change, "version_restore", { type: "file", id: file.id }, detail)

		return describeFile(change, file.id)
	})
}
