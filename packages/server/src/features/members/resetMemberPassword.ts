import type { PasswordReset } from "@bcs/shared/api/members"
import { ApiError } from "@bcs/shared/errors"
import { recordAudit } from "@/core/audit/recordAudit"
import { changeAccess } from "@/core/gate/changeAccess"
import { endSessions } from "@/core/gate/sessions"
import { organisationOf } from "@/core/organisation"
import { issueLink } from "@/features/links/links"
import { WORDING } from "@/features/links/wording"
import type { Context, RequestContext } from "@/platform/context"
import { hashPassword } from "@/platform/hashPassword"
import { sendMailNow } from "@/platform/mail/sendMail"
import { newToken } from "@/platform/secrets"
import { requireMember } from "./members.queries"

export async function issueReset(change: Context, member: { id: string; email: string }): Promise<string> {
	const { url } = await issueLink(change, "reset", { orgId: change.caller.orgId, userId: member.id, issuedBy: change.caller.userId })

	await recordAudit(change, "password_reset", { type: "user", id: member.id }, { name: member.email })

	return url
}

/** The old password and every session end at once, since a reset is also the answer to a stolen password. */
export async function resetMemberPassword(context: RequestContext, id: string): Promise<PasswordReset> {
	// A password that nobody knows: the address stays reserved, and sign-in fails as for any wrong one.
	const passwordHash = await hashPassword(newToken())

	const { url, mail } = await changeAccess(context, async change => {
		const member = await requireMember(change, id)

		if (member.status !== "active") {
			throw new ApiError("wrong_state")
		}

		const organisation = await organisationOf(change)
		const url = await issueReset(change, member)

		await change.db.updateTable("users").set({ passwordHash, passwordEnded: true }).where("id", "=", id).execute()
		await endSessions(change.db, { userId: id })

		return { url, mail: { to: member.email, ...WORDING[organisation.language].reset(organisation.name, url) } }
	})

	const outcome = await sendMailNow(context, mail)

	return { ...outcome, resetUrl: outcome.mailed ? null : url }
}
