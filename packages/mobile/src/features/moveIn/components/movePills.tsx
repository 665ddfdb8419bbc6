import type { ReactNode } from "react"
import { showMove } from "@/features/moveIn/moveIn"
import { useMoves } from "@/features/moveIn/moves.store"
import { Pill } from "@/features/transfers/components/pill"
import { joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { MoveBar, progressText } from "./moveProgress"

/** The way back to each move whose sheet was closed. */
export function MovePills(): ReactNode {
	return Object.values(useMoves()).map(move => (
		<Pill
			key={move.id}
			icon="cloud-upload-outline"
			label={joinFacts(move.phase === "ended" ? t("moveIn.seeSummary") : progressText(move), move.title)}
			onPress={() => showMove(move.id)}
			bar={
				move.phase !== "ended" && (
					<MoveBar
						move={move}
						height={3}
					/>
				)
			}
		/>
	))
}
