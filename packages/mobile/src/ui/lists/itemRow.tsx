import type { ReactNode } from "react"
import { View } from "react-native"
import { t } from "@/lib/i18n/i18n"
import type { Availability } from "@/ui/controls/actions"
import { IconButton } from "@/ui/controls/button"
import { CheckMark } from "@/ui/controls/checkbox"
import { Touchable } from "@/ui/controls/touchable"
import { Icon, type IconName } from "@/ui/display/icon"
import { LongName } from "@/ui/display/longName"
import { Text } from "@/ui/display/text"
import { classes } from "@/ui/theme"

type Props = Availability & {
	title: string
	/** A file's name loses its middle when it is too long. */
	isFileName?: boolean
	subtitle?: string
	/** More lines under the subtitle. */
	children?: ReactNode
	icon?: IconName
	leading?: ReactNode
	/** A badge or an amount, pressed with the row. */
	trailing?: ReactNode
	/** A control of its own, beside the row. */
	control?: ReactNode
	onPress?: () => unknown
	onLongPress?: () => unknown
	onMenu?: () => unknown
	/** Given only while selecting: the row becomes a checkbox. */
	selected?: boolean
}

export function ItemRow(props: Props): ReactNode {
	const { title, isFileName, subtitle, children, icon, leading, trailing, control, onMenu, selected, ...pressing } = props
	const selecting = selected !== undefined
	const hasControls = Boolean(control || (onMenu && !selecting))
	const layout = classes("flex-1 flex-row items-center gap-4 py-2.5 pl-4", !hasControls && "pr-4")
	const underText = classes(leading || icon ? "left-17.5" : "left-4", selecting && "ml-9")

	const content = (
		<>
			{selecting && <CheckMark checked={selected} />}
			{(leading || icon) && (
				<View className="w-9.5 items-center">
					{leading ??
						(icon && (
							<Icon
								name={icon}
								size={28}
								tone="muted"
							/>
						))}
				</View>
			)}
			<View className="flex-1 gap-0.5">
				{isFileName ? <LongName name={title} /> : <Text numberOfLines={2}>{title}</Text>}
				{subtitle ? (
					<Text
						variant="caption"
						tone="muted"
						numberOfLines={isFileName ? 1 : 2}
					>
						{subtitle}
					</Text>
				) : null}
				{children}
			</View>
			{trailing}
		</>
	)

	return (
		<View className={classes("min-h-15 flex-row items-center", hasControls && "pr-1", selected && "bg-selected")}>
			{pressing.onPress ? (
				<Touchable
					{...pressing}
					role={selecting ? "checkbox" : "button"}
					aria-checked={selected}
					className={classes(layout, "self-stretch")}
				>
					{content}
				</Touchable>
			) : (
				<View className={layout}>{content}</View>
			)}
			{control}
			{onMenu && !selecting && (
				<IconButton
					icon="ellipsis-horizontal"
					tone="muted"
					label={t("common.actionsFor", { name: title })}
					onPress={onMenu}
				/>
			)}
			<View className={classes("absolute right-0 bottom-0 h-px bg-separator/60", underText)} />
		</View>
	)
}
