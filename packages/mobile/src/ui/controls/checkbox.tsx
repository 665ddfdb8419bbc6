import type { ReactNode } from "react"
import { View } from "react-native"
import type { Availability } from "@/ui/controls/actions"
import { Touchable } from "@/ui/controls/touchable"
import { Icon } from "@/ui/display/icon"
import { LabelWithHint } from "@/ui/display/labelWithHint"
import { classes } from "@/ui/theme"

export type ToggleProps = Availability & { label: string; hint?: string; value: boolean; onChange: (value: boolean) => unknown }

export function CheckMark({ checked }: { checked: boolean }): ReactNode {
	return (
		<View className={classes("size-5 items-center justify-center rounded-full", checked ? "bg-action-fill" : "border border-muted")}>
			{checked && (
				<Icon
					name="checkmark"
					size={14}
					tone="white"
				/>
			)}
		</View>
	)
}

export function Checkbox({ label, hint, value, onChange, ...availability }: ToggleProps): ReactNode {
	return (
		<Touchable
			{...availability}
			role="checkbox"
			aria-checked={value}
			className="flex-row items-center gap-3"
			onPress={() => onChange(!value)}
		>
			<CheckMark checked={value} />
			<LabelWithHint
				label={label}
				hint={hint}
				className="flex-1 py-1"
			/>
		</Touchable>
	)
}
