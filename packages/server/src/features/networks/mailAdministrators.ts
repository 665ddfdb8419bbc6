import type { Context } from "@/platform/context"
import { queueMail, type Mail } from "@/platform/mail/sendMail"

export async function mailAdministrators(change: Context, mail: Omit<Mail, "to">): Promise<void> {
	const admins = await change.db
		.selectFrom("users")
		.select("email")
		.where(eb => eb.and({ orgId: change.caller.orgId, role: "admin", status: "active" }))
		.execute()

	for (const { email } of admins) {
		await queueMail(change, { ...mail, to: email })
	}
}
