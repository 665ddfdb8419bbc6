import Ionicons from "@expo/vector-icons/Ionicons"
import type { ReactNode } from "react"
import type { IconProps } from "@/ui/display/icon"
import { useColor } from "@/ui/theme"

// A slow load only delays the icons: the browser draws them whenever the font arrives.
Ionicons.loadFont().catch(() => undefined)

// A bare span, as a list has dozens.
export function Icon({ name, size = 22, tone = "ink" }: IconProps): ReactNode {
	const color = useColor(tone === "white" ? "ink" : tone)

	return (
		<span
			aria-hidden
			className="shrink-0 font-[ionicons] leading-none font-normal select-none"
			style={{ fontSize: size, color: tone === "white" ? "white" : color }}
		>
			{String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
		</span>
	)
}
