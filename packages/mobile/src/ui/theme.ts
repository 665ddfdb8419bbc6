import { useWindowDimensions } from "react-native"
import { useCSSVariable } from "uniwind"

export type Tone = "ink" | "muted" | "action" | "danger" | "success" | "warning"
export type Color = Tone | "page" | "card" | "selected" | "separator" | "folder" | `${Exclude<Tone, "ink" | "muted">}-fill`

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
