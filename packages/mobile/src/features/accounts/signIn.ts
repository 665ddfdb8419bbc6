import type { SignedIn } from "@bcs/shared/api/accounts"
import { api, isApiError } from "@/lib/api"
import { describeDevice } from "@/lib/device"
import { ExplainedError } from "@/lib/errorText"
import { t } from "@/lib/i18n"
import { installId } from "@/lib/installId"
import { preferences } from "@/lib/preferences"
import { holdSession, startSession } from "@/lib/session.store"

export function lastEmail(): string {
	return preferences.getString("email") ?? ""
}

/** The first `GET /me` then decides between Files and Device Pending. */
export async function signIn(email: string, password: string): Promise<void> {
	preferences.set("email", email)

	try {
		const { data } = await api.post<SignedIn>("/auth/sign-in", { email, password, installId: installId(), ...describeDevice() })

		startSession({ token: data.token, userId: data.userId })
	} catch (error) {
		if (isApiError(error, "ip_blocked")) {
			return holdSession({ code: "ip_blocked", details: error.details })
		}

		throw isApiError(error, "unauthenticated") ? new ExplainedError(t("accounts.wrongCredentials")) : error
	}
}
