import type { SupportBody, SupportRequest } from "@bcs/shared/api/support"
import { ApiError } from "@bcs/shared/errors"
import { subHours } from "date-fns"
import { recordAudit } from "@/core/audit/recordAudit"
import { organisationOf } from "@/core/organisation"
import { requireMember } from "@/features/members/members.queries"
import { inTransaction, type RequestContext } from "@/platform/context"
import { queueMail } from "@/platform/mail/sendMail"
import type { Services } from "@/platform/services"

const REQUESTS_PER_HOUR = 10

export type ListedSupportRequest = SupportRequest & { organisation: string; displayName: string; email: string }

export function askForSupport(context: RequestContext, { subject, message }: SupportBody): Promise<SupportRequest> {
	return inTransaction(context, async change => {
		const { db, config, caller, now } = change
		const recent = await db
			.selectFrom("supportRequests")
			.select("id")
			.where("userId", "=", caller.userId)
			.where("createdAt", ">", subHours(now(), 1).toISOString())
			.execute()

		if (recent.length >= REQUESTS_PER_HOUR) {
			throw new ApiError("rate_limited")
		}

		const request = await db
			.insertInto("supportRequests")
			.values({ orgId: caller.orgId, userId: caller.userId, subject, message, createdAt: now() })
			.returning(["id", "subject", "message", "createdAt"])
			.executeTakeFirstOrThrow()

		if (config.supportEmail) {
			const { email, displayName } = await requireMember(change, caller.userId)
			const { name } = await organisationOf(change)

			await queueMail(change, {
				to: config.supportEmail,
				replyTo: email,
				subject: `[${name}] ${subject}`,
				text: `${displayName} <${email}>\n\n${message}\n`
			})
		}

		await recordAudit(change, "support_request", { type: "support", id: request.id })

		return request
	})
}

/** Every organisation's requests, newest first, for the operator. */
export function listSupportRequests({ db }: Services, limit: number): Promise<ListedSupportRequest[]> {
	return db
		.selectFrom("supportRequests")
		.innerJoin("users", "users.id", "supportRequests.userId")
		.innerJoin("organisations", "organisations.id", "supportRequests.orgId")
		.select([
			"supportRequests.id",
			"subject",
			"message",
			"supportRequests.createdAt",
			"organisations.name as organisation",
			"displayName",
			"email"
		])
		.orderBy("supportRequests.createdAt", "desc")
		.limit(limit)
		.execute()
}
