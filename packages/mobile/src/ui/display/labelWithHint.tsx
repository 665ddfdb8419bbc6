import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "@/ui/display/text"

type Props = { label: string; hint?: string; destructive?: boolean; className: string }

export function LabelWithHint({ label, hint, destructive, className }: Props): ReactNode {
	return (
		<View className={className}>
			<Text tone={destructive ? "danger" : "ink"}>{label}</Text>
			{hint && (
				<Text
					variant="caption"
					tone="muted"
				>
					{hint}
				</Text>
			)}
		</View>
	)
}
