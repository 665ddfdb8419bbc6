import type { RewindCounts } from "@bcs/shared/api/rewind"
import type { ReactNode } from "react"
import { View } from "react-native"
import { EFFECTS } from "@/features/rewind/rewindText"
import { formatNumber } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { Text } from "@/ui/display/text"

export function PlanCounts({ counts }: { counts: RewindCounts }): ReactNode {
	const effects = EFFECTS.filter(effect => counts[effect] > 0)

	return (
		effects.length > 0 && (
			<View className="flex-row flex-wrap gap-y-3 rounded-2xl bg-card p-3">
				{effects.map(effect => (
					<View
						key={effect}
						accessible
						className="min-w-24 flex-1 items-center px-1"
					>
						<Text variant="heading">{formatNumber(counts[effect])}</Text>
						<Text
							variant="caption"
							tone="muted"
							className="text-center"
						>
							{t(`trash.rewind.effects.${effect}`)}
						</Text>
					</View>
				))}
			</View>
		)
	)
}
