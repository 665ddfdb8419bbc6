import type { ReactNode } from "react"
import { Keyboard } from "react-native"
import { create } from "zustand"
import { useSession } from "@/lib/session/session.store"

export type Close<Result> = (result?: Result) => void

type Overlay = { id: number; content: ReactNode; close: () => void }

export const useOverlays = create<{ overlays: Overlay[] }>(() => ({ overlays: [] }))

let lastId = 0

/** Shows a `Sheet` or a `Dialog` above everything, and resolves with what it is closed with: undefined when dismissed. */
export function openOverlay<Result = undefined>(render: (close: Close<Result>) => ReactNode): Promise<Result | undefined> {
	const id = ++lastId

	Keyboard.dismiss()

	return new Promise(resolve => {
		function close(result?: Result): void {
			useOverlays.setState(({ overlays }) => ({ overlays: overlays.filter(overlay => overlay.id !== id) }))
			resolve(result)
		}

		useOverlays.setState(({ overlays }) => ({ overlays: [...overlays, { id, content: render(close), close }] }))
	})
}

// Nothing that was open may stay above the sign-in, pending or blocked screen.
useSession.subscribe((now, before) => {
	if (now.session !== before.session || now.hold?.code !== before.hold?.code) {
		useOverlays.getState().overlays.forEach(overlay => overlay.close())
	}
})
