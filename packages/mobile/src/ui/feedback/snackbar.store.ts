import { create } from "zustand"
import { onSessionEnd } from "@/lib/session/session.store"

type Snack = { message: string; action?: { label: string; onPress: () => unknown } }

export const useSnackbar = create<{ snack: Snack | null }>(() => ({ snack: null }))

/** A sentence at the foot of the screen, with at most one action, such as Undo. */
export function showSnackbar(message: string, action?: Snack["action"]): void {
	useSnackbar.setState({ snack: { message, action } })
}

export function hideSnackbar(): void {
	useSnackbar.setState({ snack: null })
}

onSessionEnd(hideSnackbar)
