import type { ReactNode } from "react"
import { Text as NativeText, type TextProps } from "react-native"
import { breakableAtPhrases } from "@/lib/i18n/phrases"
import { classes, type Tone } from "@/ui/theme"

const VARIANTS = {
	title: "text-3xl font-bold",
	heading: "text-lg font-bold",
	strong: "text-base font-semibold",
	body: "text-base",
	label: "text-sm font-medium",
	small: "text-sm",
	caption: "text-xs"
}

const TONES = {
	ink: "text-ink",
	muted: "text-muted",
	action: "text-action",
	danger: "text-danger",
	success: "text-success",
	warning: "text-warning",
	white: "text-white",
	black: "text-black"
}

type Props = TextProps & { variant?: keyof typeof VARIANTS; tone?: Tone | "white" | "black" }

/** Size comes from `variant` and colour from `tone`; `className` is for layout. */
export function Text({ variant = "body", tone = "ink", className, children, ...props }: Props): ReactNode {
	// Text that can be copied gets no invisible marks.
	const isHeading = props.role === "heading" && !props.selectable && typeof children === "string"

	return (
		<NativeText
			className={classes(VARIANTS[variant], TONES[tone], isHeading && "web:wrap-anywhere web:break-keep", className)}
			{...props}
		>
			{isHeading ? breakableAtPhrases(children) : children}
		</NativeText>
	)
}
