import type { ReactNode } from "react"
import { View } from "react-native"
import type { Action } from "@/components/actions"
import { Icon } from "@/components/icon"
import { Text } from "@/components/text"
import { Touchable } from "@/components/touchable"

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
