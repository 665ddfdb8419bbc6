import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"
import type { Action } from "@/ui/controls/actions"
import { Touchable } from "@/ui/controls/touchable"
import { Icon } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"
import { classes, useWideLayout } from "@/ui/theme"

/** A small pill inside a full-size target. `label` says what pressing it does. With `checked`, it is switched on and off. */
export function Chip({ label, text = label, icon, checked, onPress, needs }: Action & { text?: string }): ReactNode {
	return (
		<Touchable
			role={checked === undefined ? "button" : "switch"}
			aria-label={label}
			aria-checked={checked}
			needs={needs}
			className="max-w-full justify-center"
			onPress={onPress}
		>
			<View className={classes("flex-row items-center gap-1 rounded-full px-3 py-1.5", checked ? "bg-action-fill" : "bg-field")}>
				<Text
					variant="label"
					tone={checked ? "white" : "ink"}
					numberOfLines={1}
					className="shrink"
				>
					{text}
				</Text>
				{icon && (
					<Icon
						name={icon}
						size={16}
						tone="muted"
					/>
				)}
			</View>
		</Touchable>
	)
}

/** One line that scrolls sideways on a phone. With a mouse that is awkward, so a wide screen wraps it. */
export function ChipRow({ className, children }: { className?: string; children: ReactNode }): ReactNode {
	return useWideLayout() ? (
		<View className={classes("flex-row flex-wrap items-center gap-x-2 px-4", className)}>{children}</View>
	) : (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			className={className}
			contentContainerClassName="items-center gap-2 px-4"
		>
			{children}
		</ScrollView>
	)
}
