import { partition } from "es-toolkit/array/partition"
import { uniq } from "es-toolkit/array/uniq"
import { failureOf } from "@/features/transfers/failure"
import { UnreachableError } from "@/lib/api/http"
import { refreshQueries } from "@/lib/api/queryClient"
import { holdPage } from "@/lib/device/holdPage"
import type { PickedEntry } from "@/lib/device/pickedEntry"
import { askAboutClashes } from "./askAboutClashes"
import { findDifferences } from "./findDifferences"
import { litterIn } from "./litter"
import { changeMove, findMove, type Move } from "./moves.store"
import { sendEntries } from "./sendEntries"
import { type Settle, tally, unreadable } from "./tally"

export const NO_PROGRESS: Move["progress"] = { filesDone: 0, filesTotal: 0, bytesDone: 0, bytesTotal: 0 }

async function sendDifferences(move: Move, entries: PickedEntry[], settle: Settle): Promise<void> {
	const [unread, readable] = partition(entries, entry => entry.kind === "unreadable")

	settle(unread.map(unreadable))

	const differences = await findDifferences(move.folderId, readable, move.stop.signal, settle)
	const { clashes } = differences
	const answer = move.answer ?? (clashes.length > 0 && !move.stop.signal.aborted ? await askAboutClashes(differences) : undefined)

	if (clashes.length > 0 && !answer) {
		return
	}

	changeMove(move.id, () => ({ answer }))

	if (answer?.onClash === "skip") {
		settle(clashes.map(entry => ({ entry, outcome: "skipped" })))
	}

	// Nobody was asked about a name that a colleague takes meanwhile, so both files are kept.
	await sendEntries(move, differences, answer ?? { onClash: "keepBoth" }, settle)
}

/** One attempt at a move. What it does not reach is kept for the next. */
export async function runMove(id: string, read: () => Promise<PickedEntry[]>): Promise<void> {
	const fresh = { stop: new AbortController(), progress: NO_PROGRESS, failures: [], unsent: [], cutOffBy: undefined }

	changeMove(id, () => ({ ...fresh, phase: "preparing" }))

	const releasePage = holdPage()
	const waiting = new Set<PickedEntry>()

	try {
		const litter: string[] = []

		for (const entry of await read()) {
			const path = litterIn(entry.path)

			if (path) {
				litter.push(path)
			} else {
				waiting.add(entry)
			}
		}

		changeMove(id, move => ({ litter: uniq([...move.litter, ...litter]) }))

		const move = findMove(id)

		if (move) {
			await sendDifferences(move, [...waiting], results => {
				results.forEach(({ entry }) => waiting.delete(entry))
				tally(id, results)
			})
		}
	} catch (error) {
		const cutOffBy = error instanceof UnreachableError ? "common.unreachable" : failureOf(error)

		changeMove(id, () => ({ cutOffBy: fresh.stop.signal.aborted ? undefined : cutOffBy }))
	}

	releasePage()
	changeMove(id, () => ({ phase: "ended", unsent: [...waiting] }))
	void refreshQueries()
}
