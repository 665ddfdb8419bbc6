import type { ReactNode } from "react"
import { Text as NativeText, type TextProps } from "react-native"
import { breakableAtPhrases } from "@/lib/i18n/phrases"
import { classes, TEXT_COLORS, type TextColor } from "@/ui/theme"

const VARIANTS = {
	title: "text-3xl font-bold",
	heading: "text-lg font-bold",
	strong: "text-base font-semibold",
	body: "text-base",
	label: "text-sm font-medium",
	small: "text-sm",
	caption: "text-xs"
}

type Props = TextProps & { variant?: keyof typeof VARIANTS; tone?: TextColor }

/** Size comes from `variant` and colour from `tone`; `className` is for layout. */
export function Text({ variant = "body", tone = "ink", className, children, ...props }: Props): ReactNode {
	// Text that can be copied gets no invisible marks.
	const isHeading = props.role === "heading" && !props.selectable && typeof children === "string"

	return (
		<NativeText
			className={classes(VARIANTS[variant], TEXT_COLORS[tone], isHeading && "web:wrap-anywhere web:break-keep", className)}
			{...props}
		>
			{isHeading ? breakableAtPhrases(children) : children}
		</NativeText>
	)
}
