import type { Burst } from "@bcs/shared/api/rewind"
import { NOTABLE_BURST_ITEMS } from "@bcs/shared/rules/restoration"
import type { ReactNode } from "react"
import { View } from "react-native"
import { burstActivities, burstState, burstTimes, burstTitle } from "@/features/rewind/rewindText"
import { joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { Touchable } from "@/ui/controls/touchable"
import { Badge } from "@/ui/display/badge"
import { Icon } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"
import { classes } from "@/ui/theme"

/** A run of changes on the timeline. A large burst is bold, and has a warning too unless it only added things or has been rewound. */
export function BurstRow({ burst, onPress }: { burst: Burst; onPress: () => void }): ReactNode {
	const isLarge = burst.itemCount >= NOTABLE_BURST_ITEMS
	const standsOut = burst.itemCount - burst.counts.added >= NOTABLE_BURST_ITEMS && !burst.rewindId && burst.rewoundCount < burst.itemCount
	const state = burstState(burst)

	return (
		<View className="flex-row px-4">
			<View className="w-6 items-center">
				<View className="absolute inset-y-0 w-px bg-separator" />
				<View className="mt-3 size-6 items-center justify-center rounded-full bg-page">
					<Icon
						name={burst.rewindId ? "play-back-circle" : standsOut ? "warning" : "ellipse"}
						size={burst.rewindId || standsOut ? 20 : 9}
						tone={burst.rewindId ? "action" : standsOut ? "warning" : "muted"}
					/>
				</View>
			</View>
			<Touchable
				className={classes("my-1 ml-1 flex-1 flex-row items-center gap-2 rounded-2xl px-3 py-2", standsOut && "bg-warning-fill/15")}
				needs={{ online: true }}
				onPress={onPress}
			>
				<View className="flex-1 gap-0.5">
					<Text
						variant={isLarge ? "strong" : "body"}
						numberOfLines={2}
					>
						{burstTitle(burst)}
					</Text>
					<Text
						variant="caption"
						numberOfLines={2}
					>
						{joinFacts(burstTimes(burst), burst.user.displayName, burst.device?.name)}
					</Text>
					{!burst.undone && (
						<Text
							variant="caption"
							tone={burst.rewindId ? "action" : "muted"}
						>
							{burst.rewindId ? t(burst.isUndo ? "trash.rewind.redo" : "trash.rewind.undo") : burstActivities(burst)}
						</Text>
					)}
					{state && (
						<Badge
							label={state}
							tone={burst.undone ? "muted" : "success"}
							className="mt-0.5 self-start"
						/>
					)}
				</View>
				<Icon
					name="chevron-forward"
					size={18}
					tone="muted"
				/>
			</Touchable>
		</View>
	)
}
