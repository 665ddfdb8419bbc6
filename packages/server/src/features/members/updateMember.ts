import type { Member, UpdateMemberBody } from "@bcs/shared/api/members"
import { pick } from "es-toolkit"
import { recordAudit } from "@/core/audit/recordAudit"
import { endSessions } from "@/core/gate/sessions"
import type { RequestContext } from "@/platform/context"
import { requireMember } from "./members.queries"

export async function updateMember(change: RequestContext, id: string, wanted: UpdateMemberBody): Promise<Member> {
	const { db } = change
	const before = await requireMember(change, id)
	const { passwordHash } = await db
		.selectFrom("users")
		.select("passwordHash")
		.where("id", "=", id)
		.forNoKeyUpdate()
		.executeTakeFirstOrThrow()
	const after: Member = { ...before, ...wanted }

	// Enabling someone who never accepted their invitation leaves them invited.
	if (after.status !== "disabled") {
		after.status = passwordHash ? "active" : "invited"
	}

	const keys = (["role", "status", "displayName"] as const).filter(key => before[key] !== after[key])

	if (keys.length === 0) {
		return before
	}

	await db.updateTable("users").set(pick(after, keys)).where("id", "=", id).execute()

	if (after.status === "disabled") {
		await endSessions(db, { userId: id })
		await db.deleteFrom("links").where("userId", "=", id).execute()
	}

	if (after.status === "disabled" || after.role !== "admin") {
		await db.deleteFrom("links").where("issuedBy", "=", id).execute()
	}

	await recordAudit(
		change,
		"member_change",
		{ type: "user", id },
		{ name: after.displayName, before: pick(before, keys), after: pick(after, keys) }
	)

	return after
}
