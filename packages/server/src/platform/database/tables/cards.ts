import type { Card } from "@bcs/shared/api/cards"
import type { Generated } from "kysely"
import type { Instant, OptionalInstant } from "./columns"

export type CardTables = {
	cards: {
		id: Generated<string>
		orgId: string
		imageFileId: string | null
		personName: string
		company: string
		department: string | null
		title: string | null
		email: string | null
		phone: string | null
		searchText: string
		ocrStatus: "none" | "queued" | "done" | "failed"
		proposed: Generated<Card["proposed"]>
		isDraft: Generated<boolean>
		createdBy: string
		createdAt: Instant
		deletedAt: OptionalInstant
		deletedBy: string | null
		purgeAt: OptionalInstant
	}
	cardLinks: {
		id: Generated<string>
		orgId: string
		cardId: string
		fileId: string
		note: string | null
		notedBy: string | null
		addedBy: string
		addedAt: Instant
	}
}
