import { useEffect, useEffectEvent } from "react"
import { useInFront } from "@/lib/api/queries"
import { type KeyPress, watchKeys } from "@/lib/device/keyboard"
import { useSession } from "@/lib/session/session.store"
import { useOverlays } from "@/ui/overlay/overlay.store"

/** A screen's shortcuts, which work only while nothing covers it. `actionFor` gives what a key does, if anything. */
export function useKeys(actionFor: (press: KeyPress) => (() => unknown) | false | undefined): void {
	const inFront = useInFront()

	const onKey = useEffectEvent((press: KeyPress): boolean => {
		const action = useOverlays.getState().overlays.length === 0 && !useSession.getState().hold && actionFor(press)

		if (action) {
			action()
		}

		return Boolean(action)
	})

	useEffect(() => (inFront ? watchKeys(press => onKey(press)) : undefined), [inFront])
}
