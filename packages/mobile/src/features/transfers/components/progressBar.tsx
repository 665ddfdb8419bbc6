import type { ReactNode } from "react"
import { View } from "react-native"
import Bar from "react-native-progress/Bar"
import { type Color, useColor } from "@/ui/theme"

type Props = { label: string; bytesDone: number; bytesTotal: number | null; height?: number; color?: Color }

export function percentOf(bytesDone: number, bytesTotal: number): number {
	return bytesDone >= bytesTotal ? 100 : Math.floor((100 * bytesDone) / bytesTotal)
}

export function ProgressBar({ label, bytesDone, bytesTotal, height = 4, color = "action" }: Props): ReactNode {
	const percent = bytesTotal === null ? undefined : percentOf(bytesDone, bytesTotal)

	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
		>
			<Bar
				progress={(percent ?? 0) / 100}
				indeterminate={percent === undefined && color === "action"}
				width={null}
				height={height}
				borderWidth={0}
				color={useColor(color)}
				unfilledColor={useColor("selected")}
				animationType="timing"
				animationConfig={{ duration: 200 }}
			/>
		</View>
	)
}
