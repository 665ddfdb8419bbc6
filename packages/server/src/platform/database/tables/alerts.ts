import type { AlertKind, AlertOutcome } from "@bcs/shared/api/alerts"
import type { Generated } from "kysely"
import type { Instant, OptionalInstant } from "./columns"

type TouchedFile = { fileId: string; folderId: string } & Record<"overwritten" | "renamed" | "moved" | "deleted", Generated<boolean>>

export type AlertTables = {
	alerts: {
		id: Generated<string>
		orgId: string
		deviceId: string
		kind: AlertKind
		fileCount: number
		startedAt: Instant
		lastAt: Instant
		raisedAt: Instant
		holds: boolean
		outcome: AlertOutcome | null
		closedBy: string | null
		closedAt: OptionalInstant
	}
	unreadActivity: { orgId: string; deviceId: string; kind: AlertKind; sourceId: number; at: Instant }
	recentFiles: TouchedFile & { deviceId: string; kind: AlertKind; at: Instant }
	alertFiles: TouchedFile & { alertId: string }
}
