import { useWindowDimensions } from "react-native"
import { useCSSVariable } from "uniwind"

export type Tone = "ink" | "muted" | "action" | "danger" | "success" | "warning"
export type Color = Tone | "page" | "card" | "selected" | "separator" | "folder" | `${Exclude<Tone, "ink" | "muted">}-fill`

export const TEXT_COLORS = {
	ink: "text-ink",
	muted: "text-muted",
	action: "text-action",
	danger: "text-danger",
	success: "text-success",
	warning: "text-warning",
	folder: "text-folder",
	white: "text-white",
	black: "text-black"
}

export type TextColor = keyof typeof TEXT_COLORS

const WIDE_FROM = 900

/** A colour of the stylesheet, for props that take no class. */
export function useColor(color: Color): string {
	return String(useCSSVariable(`--color-${color}`))
}

export function useWideLayout(): boolean {
	return useWindowDimensions().width >= WIDE_FROM
}

export function classes(...names: (string | false | null | undefined)[]): string {
	return names.filter(Boolean).join(" ")
}
