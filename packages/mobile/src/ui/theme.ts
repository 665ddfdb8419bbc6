import { Platform, useWindowDimensions } from "react-native"
import { useCSSVariable } from "uniwind"

export type Tone = "ink" | "muted" | "action" | "danger" | "success" | "warning"
export type Color = Tone | "page" | "card" | "selected" | "separator" | "folder" | `${Exclude<Tone, "ink" | "muted">}-fill`

const WIDE_FROM = 900

function useColorValue(color: Color): string {
	return String(useCSSVariable(`--color-${color}`))
}

/** A colour of the stylesheet, for props that take no class. A browser is given its name, as reading the value restyles the page. */
export const useColor: (color: Color) => string = Platform.OS === "web" ? color => `var(--color-${color})` : useColorValue

export function useWideLayout(): boolean {
	return useWindowDimensions().width >= WIDE_FROM
}

export function classes(...names: (string | false | null | undefined)[]): string {
	return names.filter(Boolean).join(" ")
}
