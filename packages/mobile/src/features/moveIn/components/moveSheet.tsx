import type { ReactNode } from "react"
import { View } from "react-native"
import { isIncomplete, type Move, useMoves } from "@/features/moveIn/moves.store"
import { formatSize } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { Text } from "@/ui/display/text"
import { Sheet } from "@/ui/overlay/sheet"
import { MoveBar, progressText } from "./moveProgress"
import { MoveSummary } from "./moveSummary"

type Props = { id: string; onRetry: (move: Move) => void; onClose: () => void }

function Running({ move }: { move: Move }): ReactNode {
	const { bytesDone, bytesTotal } = move.progress

	return (
		<View className="gap-2 px-4 py-2">
			<MoveBar
				move={move}
				height={8}
			/>
			<View className="flex-row flex-wrap justify-between gap-x-4">
				<Text
					variant="small"
					className="tabular-nums"
				>
					{progressText(move)}
				</Text>
				{move.phase === "sending" && (
					<Text
						variant="small"
						tone="muted"
						className="tabular-nums"
					>
						{t("transfers.bytes", { done: formatSize(bytesDone), total: formatSize(bytesTotal) })}
					</Text>
				)}
			</View>
			<Text
				variant="caption"
				tone="muted"
			>
				{t("moveIn.keepOpen")}
			</Text>
		</View>
	)
}

export function MoveSheet({ id, onRetry, onClose }: Props): ReactNode {
	const move = useMoves(moves => moves[id])

	if (!move) {
		return null
	}

	const isRunning = move.phase !== "ended"
	const canRetry = !isRunning && isIncomplete(move)

	return (
		<Sheet
			title={move.title}
			onClose={onClose}
			footer={
				<View className="flex-row flex-wrap-reverse gap-2">
					{isRunning && (
						<Button
							variant="secondary"
							className="min-w-32 grow"
							label={t("moveIn.stop")}
							onPress={() => move.stop.abort()}
						/>
					)}
					<Button
						variant={isRunning || canRetry ? "secondary" : "primary"}
						className="min-w-32 grow"
						label={t(isRunning ? "moveIn.hide" : "moveIn.done")}
						onPress={onClose}
					/>
					{canRetry && (
						<Button
							className="min-w-32 grow"
							label={t(move.unsent.length > 0 ? "moveIn.resume" : "transfers.retry")}
							needs={{ online: true }}
							onPress={() => onRetry(move)}
						/>
					)}
				</View>
			}
		>
			{isRunning ? <Running move={move} /> : <MoveSummary move={move} />}
		</Sheet>
	)
}
