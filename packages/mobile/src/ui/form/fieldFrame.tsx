import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "@/ui/display/text"
import { classes } from "@/ui/theme"

export type FieldText = { label: string; hint?: string; error?: string; className?: string }

/** The label above a field, its box, and its error or hint below. */
export function FieldFrame({
	label,
	hint,
	error,
	className,
	focused,
	children
}: FieldText & { focused?: boolean; children: ReactNode }): ReactNode {
	return (
		<View className={classes("gap-1.5", className)}>
			<Text
				aria-hidden
				variant="label"
				tone="muted"
				className="px-1"
			>
				{label}
			</Text>
			<View
				className={classes(
					"min-h-12 flex-row items-center rounded-2xl border bg-field",
					error ? "border-danger" : focused ? "border-action" : "border-transparent"
				)}
			>
				{children}
			</View>
			{error ? (
				<Text
					role="alert"
					variant="small"
					tone="danger"
					className="px-1"
				>
					{error}
				</Text>
			) : (
				hint && (
					<Text
						variant="caption"
						tone="muted"
						className="px-1"
					>
						{hint}
					</Text>
				)
			)}
		</View>
	)
}
