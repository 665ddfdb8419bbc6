import type { ComponentType, ReactNode } from "react"
import { type AccessibilityProps, type AccessibilityState, ActivityIndicator, Pressable, Text, View } from "react-native"

// What rows and controls are made of. The types admit only the props that the browser's twin honours too.
// There, a box that holds an absolute child must itself say "relative".

export type BoxProps = Pick<AccessibilityProps, "role" | "aria-label" | "aria-hidden"> & { className?: string; children?: ReactNode }

export type WordsProps = BoxProps & {
	numberOfLines?: 1 | 2
	selectable?: boolean
	style?: { maxWidth?: number | `${number}%`; fontFamily?: string }
	"aria-live"?: "polite"
	/** Only a phone can cut a line elsewhere than at its end. */
	ellipsizeMode?: "middle"
}

export type PressAreaProps = BoxProps &
	Pick<AccessibilityProps, "aria-busy" | "aria-checked" | "aria-disabled" | "aria-expanded" | "aria-selected"> & {
		/** Takes no press, whereas `aria-disabled` alone only announces it. */
		disabled?: boolean
		onPress: () => unknown
		onLongPress?: () => unknown
		"aria-current"?: boolean
		/** For a phone, which has no `aria-current`. */
		accessibilityState?: AccessibilityState
	}

export type WheelProps = { "aria-label": string; size: "small" | "large"; color: string }

export const Box: ComponentType<BoxProps> = View
export const Words = Text as ComponentType<WordsProps>
export const PressArea: ComponentType<PressAreaProps> = Pressable
export const Wheel = ActivityIndicator as ComponentType<WheelProps>
