import type { ReactNode } from "react"
import type { Action } from "@/ui/controls/actions"
import { Touchable } from "@/ui/controls/touchable"
import { Icon, type IconName } from "@/ui/display/icon"
import { Spinner } from "@/ui/display/spinner"
import { Text } from "@/ui/display/text"
import { classes, type Tone } from "@/ui/theme"

type ButtonProps = Action & { variant?: "primary" | "secondary" | "plain"; busy?: boolean; disabled?: boolean; className?: string }

export function Button({
	label,
	icon,
	variant = "primary",
	destructive,
	busy,
	className,
	checked,
	onPress,
	...rest
}: ButtonProps): ReactNode {
	const filled = variant === "primary"
	const tone = filled ? "white" : destructive ? "danger" : "action"

	return (
		<Touchable
			{...rest}
			aria-label={label}
			aria-busy={busy}
			onPress={busy ? undefined : onPress}
			className={classes(
				"flex-row items-center justify-center gap-2 rounded-2xl px-4",
				variant !== "plain" && "py-3",
				variant === "secondary" && "bg-field",
				filled && (destructive ? "bg-danger-fill" : "bg-action-fill"),
				className
			)}
		>
			{busy ? (
				<Spinner white={filled} />
			) : (
				icon && (
					<Icon
						name={icon}
						size={20}
						tone={tone}
					/>
				)
			)}
			<Text
				variant="strong"
				tone={tone}
				className="shrink text-center"
			>
				{label}
			</Text>
		</Touchable>
	)
}

type IconButtonProps = Action & { icon: IconName; tone?: Tone; disabled?: boolean; repeatable?: boolean }

export function IconButton({ label, icon, tone = "ink", destructive, checked, ...rest }: IconButtonProps): ReactNode {
	return (
		<Touchable
			{...rest}
			aria-label={label}
			className="items-center justify-center"
		>
			<Icon
				name={icon}
				size={tone === "muted" ? 20 : 24}
				tone={destructive ? "danger" : tone}
			/>
		</Touchable>
	)
}
