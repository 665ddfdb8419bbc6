import type { ReactNode } from "react"
import { View } from "react-native"
import type { Action } from "@/ui/controls/actions"
import { Button } from "@/ui/controls/button"
import { Icon } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"
import { classes } from "@/ui/theme"

const KINDS = {
	info: { icon: "information-circle-outline", tone: "action", ground: "bg-action/10" },
	success: { icon: "checkmark-circle-outline", tone: "success", ground: "bg-success-fill/10" },
	warning: { icon: "warning-outline", tone: "warning", ground: "bg-warning-fill/10" },
	danger: { icon: "alert-circle-outline", tone: "danger", ground: "bg-danger/10" }
} as const

type Props = { kind?: keyof typeof KINDS; title?: string; message: string; action?: Action; className?: string }

export function Notice({ kind = "info", title, message, action, className }: Props): ReactNode {
	const { icon, tone, ground } = KINDS[kind]

	return (
		<View
			role={kind === "danger" ? "alert" : undefined}
			className={classes("flex-row gap-3 rounded-2xl p-3", ground, className)}
		>
			<Icon
				name={icon}
				size={20}
				tone={tone}
			/>
			<View className="flex-1 items-start gap-1">
				{title && (
					<Text
						variant="small"
						className="font-semibold"
					>
						{title}
					</Text>
				)}
				<Text variant="small">{message}</Text>
				{action && (
					<Button
						{...action}
						variant="plain"
						className="-mb-2 -ml-4"
					/>
				)}
			</View>
		</View>
	)
}
