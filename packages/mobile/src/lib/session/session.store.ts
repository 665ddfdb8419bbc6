import type { ErrorDetails } from "@bcs/shared/errors"
import { create } from "zustand"
import { preferences } from "@/lib/storage/preferences"
import { readSecret, removeSecret, writeSecret } from "@/lib/storage/secrets"

export type Session = { token: string; userId: string }

/** A refusal that leaves the token in place. Nothing of the company's is shown until `GET /me` succeeds. */
export type Hold = { code: "device_not_approved" | "ip_blocked"; details: ErrorDetails }

type SessionState = {
	session: Session | null
	hold: Hold | null
	/** Why the server ended the last session, for the sign-in screen to say. */
	endedBy: "unauthenticated" | "user_disabled" | null
}

const wipers = new Set<() => void>()

export const useSession = create<SessionState>(() => {
	const session: Session | null = JSON.parse(readSecret("session") ?? "null")

	return { session, hold: session && JSON.parse(preferences.getString("hold") ?? "null"), endedBy: null }
})

/** Runs on sign-out, expiry, disabling and revocation: whatever is kept of the company's data must go. */
export function onSessionEnd(wipe: () => void): () => void {
	wipers.add(wipe)

	return () => wipers.delete(wipe)
}

export function startSession(session: Session): void {
	writeSecret("session", JSON.stringify(session))
	preferences.remove("hold")
	useSession.setState({ session, hold: null, endedBy: null })
}

export function endSession(endedBy: SessionState["endedBy"] = null): void {
	removeSecret("session")
	preferences.remove("hold")
	useSession.setState({ session: null, hold: null, endedBy })
	wipers.forEach(wipe => wipe())
}

export function holdSession(hold: Hold): void {
	const isNew = useSession.getState().hold?.code !== hold.code

	preferences.set("hold", JSON.stringify(hold))
	useSession.setState({ hold })

	if (isNew && hold.code === "device_not_approved") {
		wipers.forEach(wipe => wipe())
	}
}

export function liftHold(): void {
	preferences.remove("hold")
	useSession.setState({ hold: null })
}
