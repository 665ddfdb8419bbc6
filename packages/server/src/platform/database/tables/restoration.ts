import type { Generated } from "kysely"
import type { Instant, OptionalInstant } from "./columns"

export type RestorationTables = {
	purges: { itemId: string; orgId: string; fileCount: Generated<number> }
	purgedObjects: { orgId: string; objectKey: string }
	rewinds: {
		id: Generated<string>
		orgId: string
		folderId: string
		userId: string
		moment: OptionalInstant
		onlyUserId: string | null
		onlyDeviceId: string | null
		undoesId: string | null
		horizon: number
		fingerprint: string
		previewedAt: Instant
		appliedAt: OptionalInstant
		firstChangeId: number | null
		lastChangeId: number | null
	}
}
