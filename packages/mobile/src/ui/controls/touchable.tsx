import type { KeyboardEvent, ReactNode } from "react"
import { type GestureResponderEvent, Platform, Pressable, type PressableProps, type Role } from "react-native"
import { type Availability, useWhyUnavailable } from "@/ui/controls/actions"
import { isSecondTap, shieldTap, type TapPoint } from "@/ui/controls/secondTap"
import { showSnackbar } from "@/ui/feedback/snackbar.store"
import { classes } from "@/ui/theme"

type Props = Omit<PressableProps, "onPress"> &
	Availability & {
		onPress?: () => unknown
		/** Called instead of `onPress` while Shift is held, and while Ctrl or ⌘ is. */
		onShiftPress?: () => unknown
		onControlPress?: () => unknown
		/** Every tap counts, however quickly it follows the last: for Back, or the next page. */
		repeatable?: boolean
		"aria-current"?: boolean
	}

/** These stay in their place when tapped, so a quick second tap is meant. */
const TOGGLES: Role[] = ["checkbox", "radio", "switch", "tab"]

/** A press by keyboard or screen reader has no position. */
function pointOf(event?: Partial<GestureResponderEvent>): TapPoint | null {
	const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {}

	return pageX || pageY ? { x: pageX, y: pageY } : null
}

/** react-native-web's Pressable drops `aria-disabled` unless it also refuses presses, and answers Space only as a button. */
function browserAccessibility(role: Role, greyed: boolean, press: () => void): object {
	return {
		ref: (element: HTMLElement | null) => void (element && (element.ariaDisabled = greyed ? "true" : null)),
		onKeyDown(event: KeyboardEvent) {
			if (event.key === " " && role !== "button") {
				event.preventDefault()
				press()
			}
		}
	}
}

/** The base of every control: at least 44 by 44, shows the press, is greyed out by its needs, and takes a double tap as one. */
export function Touchable({ needs, blockedBecause, onPress, onShiftPress, onControlPress, ...rest }: Props): ReactNode {
	const { repeatable, className, role = "button", ...props } = rest
	const why = useWhyUnavailable({ needs, blockedBecause })
	const greyed = why !== null || props.disabled === true

	function press(event?: GestureResponderEvent): void {
		const tap = pointOf(event)

		if (props.disabled || (tap && isSecondTap(tap))) {
			return
		}

		if (why) {
			return showSnackbar(why)
		}

		const { shiftKey, ctrlKey, metaKey } = (event?.nativeEvent ?? {}) as Partial<MouseEvent>
		const withKey = (shiftKey && onShiftPress) || ((ctrlKey || metaKey) && onControlPress)

		if (withKey) {
			return void withKey()
		}

		if (tap && !repeatable && !TOGGLES.includes(role)) {
			shieldTap(tap)
		}

		onPress?.()
	}

	return (
		<Pressable
			{...props}
			{...(Platform.OS === "web" && browserAccessibility(role, greyed, press))}
			aria-disabled={greyed}
			role={role}
			className={classes("min-h-11 min-w-11", greyed ? "opacity-50" : "active:opacity-60", className)}
			onPress={press}
		/>
	)
}
