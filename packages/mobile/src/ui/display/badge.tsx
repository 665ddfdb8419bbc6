import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "@/ui/display/text"
import { classes, type Tone } from "@/ui/theme"

const BORDERS: Record<Tone, string> = {
	ink: "border-separator",
	muted: "border-separator",
	action: "border-action/50",
	danger: "border-danger/50",
	success: "border-success/50",
	warning: "border-warning/50"
}

/** A state in a word or two. */
export function Badge({ label, tone = "muted", className }: { label: string; tone?: Tone; className?: string }): ReactNode {
	return (
		<View className={classes("rounded-full border px-2 py-0.5", BORDERS[tone], className)}>
			<Text
				variant="caption"
				tone={tone}
				className="font-medium"
				numberOfLines={1}
			>
				{label}
			</Text>
		</View>
	)
}

/** The red number of things that wait for the user. */
export function CountBadge({ count }: { count: number }): ReactNode {
	return (
		count > 0 && (
			<View className="min-w-5 items-center rounded-full bg-danger-fill px-1.5 py-0.5">
				<Text
					variant="caption"
					tone="white"
					className="font-semibold"
				>
					{count > 99 ? "99+" : count}
				</Text>
			</View>
		)
	)
}
