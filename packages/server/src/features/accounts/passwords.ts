import type { ChangePasswordBody } from "@bcs/shared/api/accounts"
import { ApiError, invalidField } from "@bcs/shared/errors"
import { verify } from "@node-rs/argon2"
import { recordAudit } from "@/core/audit/recordAudit"
import { endSessions } from "@/core/gate/sessions"
import { inTransaction, type RequestContext } from "@/platform/context"
import { hashPassword } from "@/platform/hashPassword"
import { throttled } from "./throttle"

/** With no account to check against, it does the same work, so that the time taken tells nothing. */
export async function passwordMatches(passwordHash: string | null | undefined, password: string): Promise<boolean> {
	return passwordHash ? verify(passwordHash, password) : hashPassword(password).then(() => false)
}

/** Ends the member's other sessions, and invalidates any unused reset link. */
export async function changePassword(context: RequestContext, { currentPassword, newPassword }: ChangePasswordBody): Promise<void> {
	const { userId, ip, tokenHash } = context.caller
	const user = await context.db.selectFrom("users").select(["email", "passwordHash"]).where("id", "=", userId).executeTakeFirstOrThrow()

	await throttled(context, user.email, ip, async () => {
		if (!(await passwordMatches(user.passwordHash, currentPassword))) {
			throw invalidField("currentPassword", "password_wrong")
		}
	})

	const passwordHash = await hashPassword(newPassword)

	await inTransaction(context, async change => {
		// A reset that ran while the old password was being checked stands.
		await change.db
			.updateTable("users")
			.set({ passwordHash })
			.where(eb => eb.and({ id: userId, passwordHash: user.passwordHash }))
			.returning("id")
			.executeTakeFirstOrThrow(() => new ApiError("unauthenticated"))
		await change.db.deleteFrom("links").where("userId", "=", userId).execute()
		await endSessions(change.db, { userId }, tokenHash)
		await recordAudit(change, "password_change", { type: "user", id: userId }, { name: user.email })
	})
}
