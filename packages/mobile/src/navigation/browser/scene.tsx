import type { ReactNode } from "react"
import { Box } from "@/ui/display/primitives"
import { classes } from "@/ui/theme"

// Unlike `display: none` this keeps the screen's layout, so coming back to it costs little more than a paint.
const OUT_OF_SIGHT = "[content-visibility:hidden] not-supports-[content-visibility:hidden]:invisible -z-1"

/** One of several screens that share a place. */
export function Scene({ inFront, children }: { inFront: boolean; children: ReactNode }): ReactNode {
	return (
		<Box
			aria-hidden={!inFront}
			className={classes("absolute inset-0 contain-strict", !inFront && OUT_OF_SIGHT)}
		>
			{children}
		</Box>
	)
}
