import type { User } from "@bcs/shared/api/accounts"
import type { Invitation, InviteBody } from "@bcs/shared/api/members"
import { ApiError } from "@bcs/shared/errors"
import { recordAudit } from "@/core/audit/recordAudit"
import { changeAccess } from "@/core/gate/changeAccess"
import { organisationOf } from "@/core/organisation"
import { issueLink, type IssuedLink } from "@/features/links/links"
import { WORDING } from "@/features/links/wording"
import type { Context, RequestContext } from "@/platform/context"
import { sendMailNow, type Mail } from "@/platform/mail/sendMail"
import { updateGroup } from "./groups"
import { requireMember } from "./members.queries"

type Written = { user: User; link: IssuedLink; mail: Mail }

/** Inviting the same address again replaces the earlier link. Whether another company has the address is not told. */
export async function writeInvitation(change: Context, { email, role, groupIds }: InviteBody): Promise<Written> {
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
	const link = await issueLink(change, "invitation", { orgId, userId: user.id, issuedBy })

	await recordAudit(change, "member_invite", { type: "user", id: user.id }, { name: email, role })

	// A member joins Everyone on accepting.
	for (const groupId of groupIds.filter(id => id !== organisation.everyoneGroupId)) {
		await updateGroup(change, groupId, { addMemberIds: [user.id] })
	}

	return { user, link, mail: { to: email, ...WORDING[organisation.language].invitation(organisation.name, link.url) } }
}

async function send(context: Context, { user, link, mail }: Written): Promise<Invitation> {
	return { ...user, invitationToken: link.token, invitationUrl: link.url, ...(await sendMailNow(context, mail)) }
}

export async function inviteMember(context: RequestContext, body: InviteBody): Promise<Invitation> {
	return send(context, await changeAccess(context, change => writeInvitation(change, body)))
}

export async function resendInvitation(context: RequestContext, id: string): Promise<Invitation> {
	const written = await changeAccess(context, async change => {
		const { email, role, status } = await requireMember(change, id)

		if (status !== "invited") {
			throw new ApiError("wrong_state")
		}

		return writeInvitation(change, { email, role, groupIds: [] })
	})

	return send(context, written)
}
