import type { ArchiveItem } from "@bcs/shared/api/archive"
import type { Generated } from "kysely"
import type { Instant, Json } from "./columns"

export type TransferTables = {
	archives: { id: Generated<string>; orgId: string; deviceId: string; items: Json<ArchiveItem[]>; createdAt: Instant }
	uploads: {
		id: Generated<string>
		orgId: string
		deviceId: string
		metadata: string
		size: number
		received: Generated<number>
		fileId: string | null
		expiresAt: Instant
	}
	uploadParts: { orgId: string; uploadId: string; start: number; size: number; objectKey: string }
}
