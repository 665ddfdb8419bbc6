import { ApiError } from "@bcs/shared/errors"
import { createSession } from "@/features/accounts/accounts.queries"
import { ExplainedError } from "@/lib/api/errorText"
import { isApiError } from "@/lib/api/http"
import { describeDevice } from "@/lib/device/device"
import { t } from "@/lib/i18n/i18n"
import { installId } from "@/lib/session/installId"
import { checkAccess } from "@/lib/session/me"
import { holdSession, startSession, useSession } from "@/lib/session/session.store"
import { preferences } from "@/lib/storage/preferences"

/** A sign-in that its network refused. It is kept in memory only, and only while the blocked screen shows. */
let refused: { email: string; password: string } | null = null

useSession.subscribe(({ hold }) => {
	refused = hold && refused
})

export function lastEmail(): string {
	return preferences.getString("email") ?? ""
}

/** The first `GET /me` then decides between Files and Device Pending. */
export async function signIn(email: string, password: string): Promise<void> {
	preferences.set("email", email)

	try {
		const { token, userId } = await createSession({ email, password, installId: installId(), ...describeDevice() })

		startSession({ token, userId })
	} catch (error) {
		if (isApiError(error, "ip_blocked")) {
			refused = { email, password }

			return holdSession({ code: "ip_blocked", details: error.details })
		}

		throw isApiError(error, "unauthenticated") ? new ExplainedError(t("accounts.wrongCredentials")) : error
	}
}

/** Tries again whatever was refused, the session or the sign-in, and throws the refusal if it still stands. */
export async function retryAccess(): Promise<void> {
	if (!refused) {
		return useSession.getState().session ? checkAccess() : undefined
	}

	await signIn(refused.email, refused.password)

	if (!useSession.getState().session) {
		throw new ApiError("ip_blocked")
	}
}
