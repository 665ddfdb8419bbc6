import type { ReactNode } from "react"
import { Box } from "@/ui/display/primitives"

// A reversed row starts scrolled to its end, with nothing to measure.
export function Trail({ children }: { children: ReactNode }): ReactNode {
	return (
		<Box className="flex-1 flex-row-reverse overflow-x-auto [scrollbar-width:none]">
			<Box className="grow flex-row items-center px-3">{children}</Box>
		</Box>
	)
}
