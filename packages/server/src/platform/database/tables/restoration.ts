import type { LeftReason, PlanLine } from "@bcs/shared/api/rewind"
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
		exceptIds: string[]
	}
	rewindItems: {
		itemId: string
		rewindId: string
		takenBack: boolean
		position: number | null
		changes: boolean | null
		leftReason: LeftReason | null
		searchText: string | null
		line: PlanLine | null
	}
}
