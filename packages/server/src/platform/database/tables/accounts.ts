import type { Language, Role, UserStatus } from "@bcs/shared/api/accounts"
import type { AuditAction } from "@bcs/shared/api/audit"
import type { DeviceStatus } from "@bcs/shared/api/devices"
import type { Generated, GeneratedAlways } from "kysely"
import type { Instant, Json, OptionalInstant } from "./columns"

export type AccountTables = {
	organisations: {
		id: string
		name: string
		language: Language
		ipEnforced: Generated<boolean>
		trashDays: Generated<number>
		holdOnAlert: Generated<boolean>
		fiscalYearStartMonth: Generated<number>
		quotaBytes: number | null
		storageNearlyFull: Generated<boolean>
		wrappedKey: Buffer
		firstDeviceApproved: Generated<boolean>
		rootFolderId: string
		sharedFolderId: string
		vouchersFolderId: string
		cardsFolderId: string
		everyoneGroupId: string
		accountingGroupId: string
		voucherReadersGroupId: string
		createdAt: Instant
	}
	users: {
		id: Generated<string>
		orgId: string
		email: string
		displayName: string
		role: Role
		status: UserStatus
		passwordHash: string | null
		passwordEnded: Generated<boolean>
		voucherFolderId: string | null
		createdAt: Instant
	}
	groups: { id: Generated<string>; orgId: string; name: string; builtIn: "everyone" | "accounting" | "voucher_readers" | null }
	groupMembers: { orgId: string; groupId: string; userId: string }
	devices: {
		id: Generated<string>
		orgId: string
		userId: string
		installHash: Buffer
		name: string
		model: string
		os: string
		status: DeviceStatus
		requestedAt: Instant
		decidedBy: string | null
		decidedAt: OptionalInstant
		lastSeenAt: OptionalInstant
		announced: Generated<boolean>
		lastIp: string | null
	}
	sessions: { tokenHash: Buffer; orgId: string; deviceId: string; lastUsedAt: Instant; lastIp: string | null; ended: Generated<boolean> }
	links: {
		tokenHash: Buffer
		purpose: "setup" | "invitation" | "reset"
		orgId: string | null
		userId: string | null
		issuedBy: string | null
		expiresAt: Instant
	}
	throttles: { key: string; points: number; expire: number | null }
	auditEntries: {
		id: GeneratedAlways<number>
		orgId: string
		userId: string | null
		deviceId: string | null
		ip: string
		action: AuditAction
		targetType: string
		targetId: string
		detail: Json<Record<string, unknown>>
		at: Instant
	}
	supportRequests: { id: Generated<string>; orgId: string; userId: string; subject: string; message: string; createdAt: Instant }
}
