import type { AuditAction } from "@bcs/shared/api/audit"
import type { Generated, GeneratedAlways } from "kysely"
import type { Instant, OptionalInstant } from "./columns"

type OfMember = { orgId: string; userId: string }

export type NetworkTables = {
	organisations: { rulesRevision: Generated<string> }
	ipRules: {
		id: Generated<string>
		position: GeneratedAlways<number>
		orgId: string
		cidr: string | null
		label: string
		enabled: Generated<boolean>
		expiresAt: OptionalInstant
		userId: string | null
		groupId: string | null
		deviceId: string | null
		principalId: GeneratedAlways<string | null>
		createdAt: Instant
		lastAdmittedAt: OptionalInstant
	}
	memberAddresses: OfMember & { ip: string; deviceId: string | null; lastSeenAt: Instant }
	/** `proof` is an index into PROOFS. */
	refusedAddresses: OfMember & {
		id: Generated<string>
		ip: string
		deviceId: string | null
		count: number
		proof: number
		lastAt: Instant
		requestedAt: OptionalInstant
		note: string | null
		/** Null once the request is allowed, or replaced by a later one. */
		requestState: "waiting" | "declined" | null
	}
	refusalBudgets: OfMember & { code: string; hour: Instant; used: number }
	refusalTallies: OfMember & {
		code: string
		minute: Instant
		count: number
		action: AuditAction
		deviceId: string | null
		ip: string | null
	}
	recoveryCodes: OfMember & { codeHash: Buffer }
}
