import type { BatchItem, BatchManifest } from "@bcs/shared/api/batches"
import { omit } from "es-toolkit/object/omit"
import { create } from "zustand"
import type { PickedEntry } from "@/lib/device/pickedEntry"
import type { TextKey } from "@/lib/i18n/i18n"
import { onSessionEnd } from "@/lib/session/session.store"

export type Failure = { entry: PickedEntry; reason: TextKey }

/** The member's answer about clashes, which holds for the whole move. */
export type ClashAnswer = Pick<BatchManifest, "onClash" | "reason">

export type Move = {
	id: string
	title: string
	folderId: string
	phase: "preparing" | "sending" | "ended"
	stop: AbortController
	answer?: ClashAnswer
	/** Of the present attempt. */
	progress: { filesDone: number; filesTotal: number; bytesDone: number; bytesTotal: number }
	/** Files only, over all attempts. */
	counts: Record<Exclude<BatchItem["outcome"], "failed">, number>
	litter: string[]
	failures: Failure[]
	/** What an attempt that was stopped or cut off did not reach. */
	unsent: PickedEntry[]
	cutOffBy?: TextKey
}

/** Not stored: access to the picked files ends with the app. Picking them again continues the move. */
export const useMoves = create<Record<string, Move>>(() => ({}))

export function findMove(id: string): Move | undefined {
	return useMoves.getState()[id]
}

export function changeMove(id: string, change: (move: Move) => Partial<Move>): void {
	const move = findMove(id)

	if (move) {
		useMoves.setState({ [id]: { ...move, ...change(move) } })
	}
}

export function removeMove(id: string): void {
	findMove(id)?.stop.abort()
	useMoves.setState(moves => omit(moves, [id]), true)
}

export function isIncomplete({ failures, unsent }: Move): boolean {
	return failures.length + unsent.length > 0
}

onSessionEnd(() => Object.keys(useMoves.getState()).forEach(removeMove))
