import type { Invitation } from "@bcs/shared/api/members"
import { chunk } from "es-toolkit/array/chunk"
import { sendInvitation } from "@/features/members/members.queries"
import { isApiError } from "@/lib/api/http"

/** `invitation` is null for someone who is a member already. */
export type Invited = { email: string; invitation: Invitation | null }

// Each call waits for its mail.
const AT_ONCE = 4

/** Reports each invitation as it is made. After a failure it waits for those under way, so that none of their links is lost, and throws. */
export async function inviteMany(emails: string[], groupIds: string[], onInvited: (invited: Invited) => void): Promise<void> {
	async function invite(email: string): Promise<void> {
		const invitation = await sendInvitation({ email, role: "member", groupIds }).catch(error =>
			isApiError(error, "email_taken") ? null : Promise.reject(error)
		)

		onInvited({ email, invitation })
	}

	for (const some of chunk(emails, AT_ONCE)) {
		const failure = (await Promise.allSettled(some.map(invite))).find(result => result.status === "rejected")

		if (failure) {
			throw failure.reason
		}
	}
}
