import { randomUUID } from "expo-crypto"
import type { Picked, PickedEntry } from "@/lib/device/pickedEntry"
import { t } from "@/lib/i18n/i18n"
import { useSession } from "@/lib/session/session.store"
import { openOverlay } from "@/ui/overlay/overlay.store"
import { MoveSheet } from "./components/moveSheet"
import { findMove, type Move, removeMove, useMoves } from "./moves.store"
import { NO_PROGRESS, runMove } from "./runMove"

const shown = new Set<string>()

async function runAndReport(id: string, read: () => Promise<PickedEntry[]>): Promise<void> {
	await runMove(id, read)
	await showMove(id)
}

function retry({ id }: Move): void {
	const move = findMove(id)

	if (move?.phase === "ended") {
		void runAndReport(id, async () => [...move.failures.map(({ entry }) => entry), ...move.unsent])
	}
}

/** Shows a move's progress, and then its summary. Closing the first lets the move go on, and closing the second forgets it. */
export async function showMove(id: string): Promise<void> {
	if (shown.has(id) || !findMove(id) || useSession.getState().hold) {
		return
	}

	shown.add(id)

	const dismissed = await openOverlay<true>(close => (
		<MoveSheet
			id={id}
			onRetry={retry}
			onClose={() => close(true)}
		/>
	))

	shown.delete(id)

	if (dismissed && findMove(id)?.phase === "ended") {
		removeMove(id)
	}
}

/** Sends what was picked or dropped into a folder, leaving out what is there already. */
export function moveIn(folderId: string, { names, read }: Picked): void {
	const id = randomUUID()
	const [name = ""] = names

	const move: Move = {
		id,
		folderId,
		title: names.length > 1 ? t("moveIn.andOthers", { name, count: names.length - 1 }) : name,
		phase: "preparing",
		stop: new AbortController(),
		progress: NO_PROGRESS,
		counts: { created: 0, versioned: 0, unchanged: 0, skipped: 0 },
		litter: [],
		failures: [],
		unsent: []
	}

	// The session may have ended while the picker was open.
	if (names.length > 0 && useSession.getState().session) {
		useMoves.setState({ [id]: move })
		void showMove(id)
		void runAndReport(id, read)
	}
}
