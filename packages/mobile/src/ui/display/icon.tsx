import Ionicons from "@expo/vector-icons/Ionicons"
import type { ReactNode } from "react"
import { withUniwind } from "uniwind"
import { TEXT_COLORS, type TextColor } from "@/ui/theme"

export type IconName = keyof typeof Ionicons.glyphMap

const Glyph = withUniwind(Ionicons)

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, tone = "ink" }: { name: IconName; size?: number; tone?: TextColor }): ReactNode {
	return (
		<Glyph
			aria-hidden
			name={name}
			size={size}
			className={TEXT_COLORS[tone]}
		/>
	)
}
