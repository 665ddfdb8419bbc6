import Ionicons from "@expo/vector-icons/Ionicons"
import type { ReactNode } from "react"
import type { IconProps } from "@/components/icon"

// A slow load only delays the icons: the browser draws them whenever the font arrives.
Ionicons.loadFont().catch(() => undefined)

// A bare span: a list has dozens, and reading each one's colour from the stylesheet would force a layout.
export function Icon({ name, size = 22, tone = "ink" }: IconProps): ReactNode {
	const color = tone === "white" ? "white" : `var(--color-${tone})`

	return (
		<span
			aria-hidden
			className="shrink-0 select-none"
			style={{ font: `${size}px/1 ionicons`, color }}
		>
			{String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
		</span>
	)
}
