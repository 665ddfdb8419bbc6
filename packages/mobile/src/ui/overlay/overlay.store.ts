import { mapValues } from "es-toolkit/object/mapValues"
import { createContext, type ReactNode } from "react"
import { Keyboard } from "react-native"
import { create } from "zustand"
import { useSession } from "@/lib/session/session.store"

export type Close<Result> = (result?: Result) => void

type Overlay = { id: number; content: ReactNode; close: () => void }

/** `setAside` are those that were open when the network was blocked. They keep their state, and come back when the block lifts. */
export const useOverlays = create<{ overlays: Overlay[]; setAside: Overlay[] }>(() => ({ overlays: [], setAside: [] }))

export const IsSetAside = createContext(false)

let lastId = 0

/** Shows a `Sheet` or a `Dialog` above everything, and resolves with what it is closed with: undefined when dismissed. */
export function openOverlay<Result = undefined>(render: (close: Close<Result>) => ReactNode): Promise<Result | undefined> {
	const id = ++lastId

	Keyboard.dismiss()

	return new Promise(resolve => {
		function close(result?: Result): void {
			useOverlays.setState(lists => mapValues(lists, list => list.filter(overlay => overlay.id !== id)))
			resolve(result)
		}

		useOverlays.setState(({ overlays }) => ({ overlays: [...overlays, { id, content: render(close), close }] }))
	})
}

// Nothing that was open may stay above the sign-in, pending or blocked screen.
useSession.subscribe((now, before) => {
	const { overlays, setAside } = useOverlays.getState()

	if (now.session === before.session && now.hold?.code === before.hold?.code) {
		return
	}

	if (!now.session || now.session !== before.session || now.hold?.code === "device_not_approved") {
		return [...overlays, ...setAside].forEach(overlay => overlay.close())
	}

	if (now.hold && !before.hold) {
		return useOverlays.setState({ overlays: [], setAside: overlays })
	}

	overlays.forEach(overlay => overlay.close())

	if (!now.hold) {
		useOverlays.setState({ overlays: setAside, setAside: [] })
	}
})
