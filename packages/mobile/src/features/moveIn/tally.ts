import type { BatchItem } from "@bcs/shared/api/batches"
import type { PickedEntry } from "@/lib/device/pickedEntry"
import type { TextKey } from "@/lib/i18n/i18n"
import { changeMove } from "./moves.store"

export type Result = { entry: PickedEntry } & (
	{ outcome: Exclude<BatchItem["outcome"], "failed"> } | { outcome: "failed"; reason: TextKey }
)

/** Notes what has become of some entries. */
export type Settle = (results: Result[]) => void

export function refused(entry: PickedEntry, { code = "internal", problem }: Pick<BatchItem, "code" | "problem">): Result {
	return { entry, outcome: "failed", reason: problem ? `problems.${problem}` : `errors.${code}` }
}

export function unreadable(entry: PickedEntry): Result {
	return { entry, outcome: "failed", reason: "transfers.sourceGone" }
}

export function tally(moveId: string, results: Result[]): void {
	changeMove(moveId, move => {
		const counts = { ...move.counts }

		for (const { entry, outcome } of results) {
			if (outcome !== "failed" && entry.kind === "file") {
				counts[outcome]++
			}
		}

		return { counts, failures: [...move.failures, ...results.filter(result => result.outcome === "failed")] }
	})
}
