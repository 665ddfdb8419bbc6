import type { LinkInfo } from "@bcs/shared/api/accounts"
import { ApiError } from "@bcs/shared/errors"
import { addHours } from "date-fns"
import { hashSecret, newToken } from "@/platform/secrets"
import type { Services } from "@/platform/services"

type Purpose = LinkInfo["purpose"]

export type IssuedLink = { token: string; url: string }

export const LINK_HOURS: Record<Purpose, number> = { setup: 24, invitation: 7 * 24, reset: 24 }

/** A new one-time link. It replaces the member's earlier one. */
export async function issueLink(
	{ db, config, now }: Services,
	purpose: Purpose,
	holder?: { orgId: string; userId: string; issuedBy: string | null }
): Promise<IssuedLink> {
	const token = newToken()

	await db
		.deleteFrom("links")
		.where("userId", holder ? "=" : "is", holder?.userId ?? null)
		.execute()
	await db
		.insertInto("links")
		.values({ tokenHash: hashSecret(token), purpose, expiresAt: addHours(now(), LINK_HOURS[purpose]), ...holder })
		.execute()

	return { token, url: `${config.publicUrl}/app/link#token=${token}` }
}

export function inspectLink({ db, now }: Services, token: string): Promise<LinkInfo> {
	return db
		.selectFrom("links")
		.leftJoin("users", "users.id", "links.userId")
		.leftJoin("organisations", "organisations.id", "links.orgId")
		.select(["purpose", "users.email", "organisations.name as organisationName"])
		.where("tokenHash", "=", hashSecret(token))
		.where("expiresAt", ">", now().toISOString())
		.executeTakeFirstOrThrow(() => new ApiError("link_expired"))
}

/** Uses a link up, within the transaction that acts on it. Returns its member's id, which a set-up link lacks. */
export async function spendLink({ db, now }: Services, purpose: Purpose, token: string): Promise<string | null> {
	const { userId } = await db
		.deleteFrom("links")
		.where(eb => eb.and({ tokenHash: hashSecret(token), purpose }))
		.where("expiresAt", ">", now().toISOString())
		.returning("userId")
		.executeTakeFirstOrThrow(() => new ApiError("link_expired"))

	return userId
}
