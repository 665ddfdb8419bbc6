import type { ReactNode } from "react"
import type { Move } from "@/features/moveIn/moves.store"
import { ProgressBar } from "@/features/transfers/components/progressBar"
import { formatNumber } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"

// A file takes about as long to store as this many bytes do, so that the bar also moves through many tiny files.
const BYTES_PER_FILE = 32_000

export function progressText({ phase, progress }: Move): string {
	return phase === "preparing"
		? t("moveIn.preparing")
		: t("moveIn.filesDone", { done: formatNumber(progress.filesDone), total: formatNumber(progress.filesTotal) })
}

export function MoveBar({ move: { title, phase, progress }, height }: { move: Move; height?: number }): ReactNode {
	return (
		<ProgressBar
			label={title}
			height={height}
			bytesDone={progress.bytesDone + progress.filesDone * BYTES_PER_FILE}
			bytesTotal={phase === "preparing" ? null : progress.bytesTotal + progress.filesTotal * BYTES_PER_FILE}
		/>
	)
}
