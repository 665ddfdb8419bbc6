import { createContext, createElement, type ReactNode, use } from "react"
import { useWindowDimensions } from "react-native"
import { useCSSVariable } from "uniwind"

const TONES = ["ink", "muted", "action", "danger", "success", "warning"] as const
const FILLS = ["action-fill", "danger-fill", "success-fill", "warning-fill"] as const
const COLORS = [...TONES, ...FILLS, "page", "card", "selected", "separator", "folder"] as const
const VARIABLES: string[] = COLORS.map(color => `--color-${color}`)

export type Tone = (typeof TONES)[number]
export type Color = (typeof COLORS)[number]

const WIDE_FROM = 900

const PaletteContext = createContext<unknown[]>([])

/** Reads the stylesheet's colours for the whole app. In a browser each reading makes it work out the page's styles again. */
export function Palette({ children }: { children: ReactNode }): ReactNode {
	return createElement(PaletteContext, { value: useCSSVariable(VARIABLES) }, children)
}

/** A colour of the stylesheet, for props that take no class. */
export function useColor(color: Color): string {
	return String(use(PaletteContext)[COLORS.indexOf(color)])
}

export function useWideLayout(): boolean {
	return useWindowDimensions().width >= WIDE_FROM
}

export function classes(...names: (string | false | null | undefined)[]): string {
	return names.filter(Boolean).join(" ")
}
