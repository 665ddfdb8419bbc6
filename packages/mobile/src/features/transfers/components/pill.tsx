import type { ReactNode } from "react"
import { View } from "react-native"
import { Touchable } from "@/ui/controls/touchable"
import { Icon, type IconName } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"
import type { Tone } from "@/ui/theme"

type Props = { icon: IconName; tone?: Tone; label: string; detail?: string | false; bar?: ReactNode; onPress: () => unknown }

/** Floats above the tabs while bytes are moving. */
export function Pill({ icon, tone = "ink", label, detail, bar, onPress }: Props): ReactNode {
	return (
		<Touchable
			aria-label={label}
			onPress={onPress}
			className="w-72 max-w-full justify-center gap-1 self-center rounded-full border border-separator bg-card px-5 py-1.5"
		>
			<View className="flex-row items-center gap-2">
				<Icon
					name={icon}
					size={18}
					tone={tone}
				/>
				<Text
					variant="label"
					numberOfLines={1}
					className="flex-1"
				>
					{label}
				</Text>
				{detail && (
					<Text
						variant="caption"
						tone="muted"
						className="tabular-nums"
					>
						{detail}
					</Text>
				)}
			</View>
			{bar && <View aria-hidden>{bar}</View>}
		</Touchable>
	)
}
