import type { ReactNode } from "react"
import { type Availability, useWhyUnavailable } from "@/ui/controls/actions"
import { PressArea, type PressAreaProps } from "@/ui/display/primitives"
import { showSnackbar } from "@/ui/feedback/snackbar.store"
import { classes } from "@/ui/theme"

type Props = Omit<PressAreaProps, "onPress"> & Availability & { onPress?: () => unknown }

/** The base of every control: at least 44 by 44, shows the press, and is greyed out by its needs. */
export function Touchable({ needs, blockedBecause, onPress, className, role = "button", ...props }: Props): ReactNode {
	const why = useWhyUnavailable({ needs, blockedBecause })

	return (
		<PressArea
			{...props}
			aria-disabled={why !== null || props.disabled === true}
			role={role}
			className={classes("min-h-11 min-w-11", why || props.disabled ? "opacity-50" : "active:opacity-60", className)}
			onPress={() => (why ? showSnackbar(why) : onPress?.())}
		/>
	)
}
