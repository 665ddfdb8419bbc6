import type { BuiltIn, ItemKind } from "@bcs/shared/api/files"
import type { Generated, GeneratedAlways } from "kysely"
import type { Instant, OptionalInstant } from "./columns"

export type FileTables = {
	items: {
		id: string
		orgId: string
		kind: ItemKind
		parentId: string | null
		name: string
		searchName: string
		sortName: string
		builtIn: BuiltIn | null
		ownerId: string | null
		rightsFromId: string | null
		rightsFolderId: GeneratedAlways<string>
		currentVersionId: string | null
		size: Generated<number>
		mime: string | null
		voucherId: string | null
		updatedAt: Instant
		modifiedAt: OptionalInstant
		deletedAt: OptionalInstant
		deletedBy: string | null
		purgeAt: OptionalInstant
		purgedAt: OptionalInstant
	}
	folders: { id: string; orgId: string; lineage: string[]; scopeId: string; markedAt: OptionalInstant; markId: Generated<string | null> }
	folderGrants: {
		orgId: string
		folderId: string
		userId: string | null
		groupId: string | null
		principalId: GeneratedAlways<string>
		rank: number
	}
	fileVersions: {
		id: string
		orgId: string
		fileId: string
		number: number
		objectKey: string
		size: number
		mime: string
		sha256: string
		restoredFrom: number | null
		createdBy: string
		createdAt: Instant
		modifiedAt: OptionalInstant
	}
	changes: {
		id: GeneratedAlways<number>
		orgId: string
		itemId: string
		beforeName: string | null
		beforeParentId: string | null
		beforeRightsFromId: string | null
		beforeVersionId: string | null
		beforeDeleted: boolean | null
		afterName: string
		afterParentId: string | null
		afterRightsFromId: string | null
		afterVersionId: string | null
		afterDeleted: boolean
		userId: string | null
		deviceId: string | null
		at: Instant
	}
	idempotencyKeys: { orgId: string; userId: string; key: string; fingerprint: string; resultId: string | null; createdAt: Instant }
	shares: {
		id: Generated<string>
		orgId: string
		fileId: string
		fromUserId: string
		toUserId: string
		note: string | null
		sharedAt: Instant
		seen: boolean
	}
}
