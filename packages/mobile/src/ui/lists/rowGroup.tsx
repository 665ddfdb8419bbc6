import { compact } from "es-toolkit/array/compact"
import type { ReactNode } from "react"
import { View } from "react-native"
import type { Action, Entries } from "@/ui/controls/actions"
import { Touchable } from "@/ui/controls/touchable"
import { CountBadge } from "@/ui/display/badge"
import { Icon } from "@/ui/display/icon"
import { LabelWithHint } from "@/ui/display/labelWithHint"
import { Text } from "@/ui/display/text"
import { classes } from "@/ui/theme"

export type GroupRow = Action & { hint?: string; value?: string; count?: number }

type Props = { title?: string; footnote?: string; rows: Entries<GroupRow> }

/** A grey card of rows, as in the phone's own settings. */
export function RowGroup({ title, footnote, rows }: Props): ReactNode {
	const shown = compact(rows)

	if (shown.length === 0) {
		return null
	}

	return (
		<View className="gap-1.5">
			{title && (
				<Text
					role="heading"
					variant="label"
					tone="muted"
					className="px-4"
				>
					{title}
				</Text>
			)}
			<View className="overflow-hidden rounded-3xl bg-card">
				{shown.map(({ label, icon, hint, value, count, destructive, checked, ...pressing }, index) => (
					<Touchable
						{...pressing}
						key={`${index}-${label}`}
						className="flex-row items-center gap-4 pl-4"
					>
						{icon && (
							<Icon
								name={icon}
								tone={destructive ? "danger" : "ink"}
							/>
						)}
						<View
							className={classes(
								"min-h-12 flex-1 flex-row items-center gap-2 py-2 pr-3",
								index > 0 && "border-t border-separator/60"
							)}
						>
							<LabelWithHint
								label={label}
								hint={hint}
								destructive={destructive}
								className="shrink grow"
							/>
							{value && (
								<Text
									variant="small"
									tone="muted"
									numberOfLines={1}
									style={{ maxWidth: "50%" }}
								>
									{value}
								</Text>
							)}
							<CountBadge count={count ?? 0} />
							{checked && (
								<Icon
									name="checkmark"
									tone="action"
								/>
							)}
							{checked === undefined && !destructive && (
								<Icon
									name="chevron-forward"
									size={18}
									tone="muted"
								/>
							)}
						</View>
					</Touchable>
				))}
			</View>
			{footnote && (
				<Text
					variant="caption"
					tone="muted"
					className="px-4"
				>
					{footnote}
				</Text>
			)}
		</View>
	)
}
