import { type ReactNode, useEffect } from "react"
import { View } from "react-native"
import { create } from "zustand"

// A tap often puts something else under the finger: the next row's button, a dialog, Cancel. So for a moment the tapped
// spot takes no second tap, whatever is drawn there by then. The rest of the screen stays usable.

export type TapPoint = { x: number; y: number }

const SHIELD_MS = 800
/** Wider than a finger strays between two taps, and short of the middle of a neighbouring control. */
const SHIELD_RADIUS = 24

const useLastTap = create<{ tap: TapPoint | null }>(() => ({ tap: null }))

export function shieldTap(tap: TapPoint): void {
	useLastTap.setState({ tap })
}

/** For a tap that began before the shield was drawn. */
export function isSecondTap({ x, y }: TapPoint): boolean {
	const { tap } = useLastTap.getState()

	return tap !== null && Math.abs(x - tap.x) < SHIELD_RADIUS && Math.abs(y - tap.y) < SHIELD_RADIUS
}

/** An invisible square above everything, so that it also covers fields, tabs and the backdrop of a sheet. */
export function SecondTapShield(): ReactNode {
	const tap = useLastTap(state => state.tap)

	// Timed from the render, so that a slow device does not use the time up before the user sees any change.
	useEffect(() => {
		const timer = tap ? setTimeout(() => useLastTap.setState({ tap: null }), SHIELD_MS) : undefined

		return () => clearTimeout(timer)
	}, [tap])

	return (
		tap && (
			<View
				aria-hidden
				className="absolute select-none"
				style={{ left: tap.x - SHIELD_RADIUS, top: tap.y - SHIELD_RADIUS, width: 2 * SHIELD_RADIUS, height: 2 * SHIELD_RADIUS }}
				onStartShouldSetResponder={() => true}
			/>
		)
	)
}
