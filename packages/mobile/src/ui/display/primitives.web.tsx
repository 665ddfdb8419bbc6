import type { PointerEvent, ReactNode } from "react"
import type { BoxProps, PressAreaProps, WheelProps, WordsProps } from "@/ui/display/primitives"
import { classes } from "@/ui/theme"

// Bare elements, styled in global.css. react-native-web's own cost several times as much to render, and a list draws hundreds.

const LONG_PRESS_MS = 500
const SLIP_PIXELS = 10
const LINES = { 1: "max-w-full truncate", 2: "max-w-full line-clamp-2" }
const WHEELS = { small: "size-5 border-2", large: "size-9 border-4" }

export function Box({ className, ...props }: BoxProps): ReactNode {
	return (
		<div
			{...props}
			className={classes("as-view", className)}
		/>
	)
}

export function Words({ className, numberOfLines, selectable, ellipsizeMode, ...props }: WordsProps): ReactNode {
	const Tag = props.role === "heading" ? "h1" : "span"

	return (
		<Tag
			{...props}
			dir="auto"
			className={classes("as-text", numberOfLines && LINES[numberOfLines], selectable && "select-text", className)}
		/>
	)
}

export function Wheel({ size, color, ...props }: WheelProps): ReactNode {
	return (
		<div
			{...props}
			role="progressbar"
			className="as-view items-center justify-center"
			style={{ color }}
		>
			<div className={classes("animate-spin rounded-full border-current/20 border-t-current", WHEELS[size])} />
		</div>
	)
}

type Hold = { area: EventTarget; x: number; y: number; byTouch: boolean; timer?: number; wasLong?: boolean }

/** The latest press on an area that takes long ones. */
let hold: Hold | undefined

function startHold({ currentTarget, clientX, clientY, pointerType, button }: PointerEvent, onLongPress: (() => unknown) | undefined): void {
	stopHold()
	hold = undefined

	if (onLongPress && button === 0) {
		const started: Hold = { area: currentTarget, x: clientX, y: clientY, byTouch: pointerType !== "mouse" }

		started.timer = window.setTimeout(() => {
			started.wasLong = true
			onLongPress()
		}, LONG_PRESS_MS)
		hold = started
	}
}

function stopHold(): void {
	clearTimeout(hold?.timer)
}

function stopHoldIfSlipped({ clientX, clientY }: PointerEvent): void {
	if (hold && Math.hypot(clientX - hold.x, clientY - hold.y) > SLIP_PIXELS) {
		stopHold()
	}
}

export function PressArea({ className, onPress, onLongPress, accessibilityState, ...props }: PressAreaProps): ReactNode {
	return (
		<button
			{...props}
			type="button"
			className={classes("as-view touch-manipulation enabled:cursor-pointer", className)}
			onPointerDown={event => startHold(event, onLongPress)}
			onPointerMove={stopHoldIfSlipped}
			onPointerUp={stopHold}
			onPointerLeave={stopHold}
			onContextMenu={event => hold?.byTouch && event.preventDefault()}
			onClick={event => {
				// A key's click has no count, and ends no long press.
				const endsLongPress = event.detail > 0 && hold?.wasLong && hold.area === event.currentTarget

				event.stopPropagation()
				hold = undefined

				if (!endsLongPress) {
					onPress()
				}
			}}
		/>
	)
}
