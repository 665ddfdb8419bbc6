import type { BlockedDetails } from "@bcs/shared/api/networks"
import { ApiError } from "@bcs/shared/errors"
import { indexRules, isCompanyNetwork, onDevice, rulesAdmitting, type RuleIndex } from "@bcs/shared/rules/networks"
import { sql } from "kysely"
import type pg from "pg"
import type { Services } from "@/platform/services"
import { requestOf } from "./networkRequests"
import { termsOf, type StoredTerms } from "./ruleTerms"

const ORGANISATIONS_KEPT = 500
const MAX_ADMINISTRATORS_NAMED = 5
const NOTE_EVERY_MS = 60_000

export type KeptRule = StoredTerms & { notedAt?: number }

/** Columns that the gate's query reads along with the member. */
type Applicant = { orgId: string; ipEnforced: boolean; rulesRevision: string; principalIds: string[] }

type Kept = { revision: string; index: Promise<RuleIndex<KeptRule>> }

const keptByServer = new WeakMap<pg.Pool, Map<string, Kept>>()

/** The rules are loaded after their revision was read, so they are never older than it. */
function rulesAt({ db, pool }: Services, { orgId, rulesRevision }: Applicant): Promise<RuleIndex<KeptRule>> {
	const kept = keptByServer.get(pool) ?? new Map<string, Kept>()
	const known = kept.get(orgId)

	if (known?.revision === rulesRevision) {
		return known.index
	}

	const index = termsOf(db, orgId).then(indexRules)
	const [oldest = ""] = kept.keys()

	index.catch(() => kept.delete(orgId))
	kept.delete(kept.size < ORGANISATIONS_KEPT || known ? orgId : oldest)
	kept.set(orgId, { revision: rulesRevision, index })
	keptByServer.set(pool, kept)

	return index
}

/** The third check. With enforcement on, `rule` is the narrowest that admits the caller. */
export async function checkNetwork(
	services: Services,
	applicant: Applicant,
	ip: string | null,
	deviceId: string | null
): Promise<{ allowed: boolean; rule?: KeptRule }> {
	if (!applicant.ipEnforced) {
		return { allowed: true }
	}

	const [rule] = rulesAdmitting(await rulesAt(services, applicant), onDevice(applicant.principalIds, deviceId), ip, services.now())

	return { allowed: rule !== undefined, rule }
}

export async function isOnCompanyNetwork(services: Services, applicant: Applicant, ip: string | null): Promise<boolean> {
	return isCompanyNetwork(await rulesAt(services, applicant), ip)
}

/** Writes once a minute for each rule, and never waits for an administrator who is editing it. */
export async function noteAdmission({ db, now }: Services, rule: KeptRule): Promise<void> {
	const at = now()

	if (Math.abs(at.getTime() - (rule.notedAt ?? 0)) >= NOTE_EVERY_MS) {
		rule.notedAt = at.getTime()

		await sql`update ip_rules set last_admitted_at = ${at} where id = (select id from ip_rules where id = ${rule.id} for update skip locked)`.execute(
			db
		)
	}
}

/** A caller with only a password, which may be stolen, is told nothing about the company or the account. */
export async function ipBlocked(
	{ db, config, now }: Services,
	ip: string | null,
	onApprovedDevice?: { orgId: string; userId: string; deviceId: string }
): Promise<ApiError> {
	const details: BlockedDetails = { ip, supportEmail: config.supportEmail, administrators: [], canRecover: false, request: null }

	if (onApprovedDevice) {
		const admins = await db
			.selectFrom("users")
			.select(["id", "displayName", "email"])
			.where(eb => eb.and({ orgId: onApprovedDevice.orgId, role: "admin", status: "active" }))
			.orderBy("createdAt")
			.execute()

		const others = admins.filter(admin => admin.id !== onApprovedDevice.userId)

		details.administrators = others.slice(0, MAX_ADMINISTRATORS_NAMED).map(({ displayName, email }) => ({ displayName, email }))
		details.canRecover = others.length < admins.length
		details.request = await requestOf(db, onApprovedDevice, now())
	}

	return new ApiError("ip_blocked", details)
}
