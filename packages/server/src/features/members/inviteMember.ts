import type { Invitation, InviteBody } from "@bcs/shared/api/members"
import { ApiError } from "@bcs/shared/errors"
import { recordAudit } from "@/core/audit/recordAudit"
import { organisationOf } from "@/core/organisation"
import { issueLink } from "@/features/links/links"
import { WORDING } from "@/features/links/wording"
import type { Context } from "@/platform/context"
import { queueMail } from "@/platform/mail/sendMail"
import { requireMember } from "./members.queries"

/** Inviting the same address again replaces the earlier link. Whether another company has the address is not told. */
export async function inviteMember(change: Context, { email, role }: InviteBody): Promise<Invitation> {
	const { orgId, userId: issuedBy } = change.caller

	const user = await change.db
		.insertInto("users")
		.values({ orgId, email, displayName: email, role, status: "invited", createdAt: change.now() })
		.onConflict(conflict =>
			conflict.columns(["orgId", "email"]).doUpdateSet({ role, status: "invited" }).where("users.passwordHash", "is", null)
		)
		.returning(["id", "email", "displayName", "role", "status"])
		.executeTakeFirstOrThrow(() => new ApiError("email_taken"))

	const organisation = await organisationOf(change)
	const { token, url } = await issueLink(change, "invitation", { orgId, userId: user.id, issuedBy })
	const mailed = await queueMail(change, { to: email, ...WORDING[organisation.language].invitation(organisation.name, url) })

	await recordAudit(change, "member_invite", { type: "user", id: user.id }, { name: email, role })

	return { ...user, invitationToken: token, invitationUrl: url, mailed }
}

export async function resendInvitation(change: Context, id: string): Promise<Invitation> {
	const member = await requireMember(change, id)

	if (member.status !== "invited") {
		throw new ApiError("wrong_state")
	}

	return inviteMember(change, member)
}
