import type { ReactNode } from "react"
import { View } from "react-native"
import type { Action } from "@/ui/controls/actions"
import { Touchable } from "@/ui/controls/touchable"
import { Icon } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"

/** A small pill inside a full-size target. `label` says what pressing it does. */
export function Chip({ text, label, icon, onPress, needs }: Action & { text: string }): ReactNode {
	return (
		<Touchable
			aria-label={label}
			needs={needs}
			className="max-w-full justify-center"
			onPress={onPress}
		>
			<View className="flex-row items-center gap-1 rounded-full bg-field px-3 py-1.5">
				<Text
					variant="label"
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
