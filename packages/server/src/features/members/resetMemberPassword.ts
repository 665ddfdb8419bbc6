import type { PasswordReset } from "@bcs/shared/api/members"
import { ApiError } from "@bcs/shared/errors"
import { recordAudit } from "@/core/audit/recordAudit"
import { organisationOf } from "@/core/organisation"
import { issueLink } from "@/features/links/links"
import { WORDING } from "@/features/links/wording"
import type { Context } from "@/platform/context"
import { queueMail } from "@/platform/mail/sendMail"
import { requireMember } from "./members.queries"

export async function issueReset(change: Context, member: { id: string; email: string }): Promise<string> {
	const { url } = await issueLink(change, "reset", { orgId: change.caller.orgId, userId: member.id, issuedBy: change.caller.userId })

	await recordAudit(change, "password_reset", { type: "user", id: member.id }, { name: member.email })

	return url
}

export async function resetMemberPassword(change: Context, id: string): Promise<PasswordReset> {
	const member = await requireMember(change, id)

	if (member.status !== "active") {
		throw new ApiError("wrong_state")
	}

	const organisation = await organisationOf(change)
	const url = await issueReset(change, member)
	const mailed = await queueMail(change, { to: member.email, ...WORDING[organisation.language].reset(organisation.name, url) })

	return { mailed, resetUrl: mailed ? null : url }
}
