import { ApiError } from "@bcs/shared/errors"
import { recordAudit } from "@/core/audit/recordAudit"
import type { Context } from "@/platform/context"
import { dropGrants } from "./dropGrants"
import { requireMember } from "./members.queries"

/** Removes someone who never joined, with whatever was set up for them in advance. */
export async function withdrawInvitation(change: Context, id: string): Promise<void> {
	const { db } = change
	const { email } = await requireMember(change, id)

	// The link goes first, as it does when it is accepted, so that one of the two waits for the other.
	await db.deleteFrom("links").where("userId", "=", id).execute()
	await db
		.selectFrom("users")
		.select("id")
		.where("id", "=", id)
		.where("passwordHash", "is", null)
		.executeTakeFirstOrThrow(() => new ApiError("wrong_state"))

	await dropGrants(change, id, "everywhere")
	await db.deleteFrom("ipRules").where("userId", "=", id).execute()
	await db.deleteFrom("groupMembers").where("userId", "=", id).execute()
	await db.deleteFrom("users").where("id", "=", id).execute()
	await recordAudit(change, "invitation_withdraw", { type: "user", id }, { name: email })
}
