import Ionicons from "@expo/vector-icons/Ionicons"
import type { ReactNode } from "react"
import { type Color, useColor } from "@/ui/theme"

export type IconName = keyof typeof Ionicons.glyphMap

type IconProps = { name: IconName; size?: number; tone?: Color | "white" }

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, tone = "ink" }: IconProps): ReactNode {
	const color = useColor(tone === "white" ? "ink" : tone)

	return (
		<Ionicons
			aria-hidden
			name={name}
			size={size}
			color={tone === "white" ? "white" : color}
		/>
	)
}
