import type { ReactNode } from "react"
import { View } from "react-native"
import { Touchable } from "@/ui/controls/touchable"
import { CountBadge } from "@/ui/display/badge"
import { Text } from "@/ui/display/text"
import { classes } from "@/ui/theme"

type Props<Value> = {
	options: { value: Value; label: string; count?: number }[]
	value: Value
	onChange: (value: Value) => void
	className?: string
}

/** Two to four views of one screen. */
export function Segments<Value extends string>({ options, value, onChange, className }: Props<Value>): ReactNode {
	return (
		<View
			role="tablist"
			className={classes("flex-row rounded-2xl bg-field", className)}
		>
			{options.map(option => (
				<Touchable
					key={option.value}
					role="tab"
					aria-selected={option.value === value}
					className="flex-1 p-1"
					onPress={() => onChange(option.value)}
				>
					<View
						className={classes(
							"grow flex-row items-center justify-center gap-1 rounded-xl px-1",
							option.value === value && "bg-raised shadow-xs"
						)}
					>
						<Text
							variant="label"
							className="shrink text-center"
						>
							{option.label}
						</Text>
						<CountBadge count={option.count ?? 0} />
					</View>
				</Touchable>
			))}
		</View>
	)
}
