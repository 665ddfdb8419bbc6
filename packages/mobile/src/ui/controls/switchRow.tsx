import type { ReactNode } from "react"
import { View } from "react-native"
import type { ToggleProps } from "@/ui/controls/checkbox"
import { Touchable } from "@/ui/controls/touchable"
import { LabelWithHint } from "@/ui/display/labelWithHint"
import { classes } from "@/ui/theme"

/** The whole row is the switch, so it has one label and one large target. It moves only when `value` does. */
export function SwitchRow({ label, hint, value, onChange, className, ...availability }: ToggleProps & { className?: string }): ReactNode {
	return (
		<Touchable
			{...availability}
			role="switch"
			aria-label={label}
			aria-checked={value}
			className={classes("flex-row items-center gap-4", className)}
			onPress={() => onChange(!value)}
		>
			<LabelWithHint
				label={label}
				hint={hint}
				className="flex-1 py-2"
			/>
			<View className={classes("w-13 rounded-full p-0.5", value ? "items-end bg-success-fill" : "items-start bg-separator")}>
				<View className="size-7 rounded-full bg-white shadow-sm" />
			</View>
		</Touchable>
	)
}
