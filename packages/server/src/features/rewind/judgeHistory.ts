import { cancels, reaches, stampOf, takesBack, type AppliedRewind, type Reach, type Stamp } from "./reach"

export type Place = { parentId: string | null; rightsFromId: string | null }

/** What a rewind judges, each by itself. */
export type ItemState = Place & { name: string; version: Version | null; deleted: boolean }

type Version = { id: string; number: number; sha256: string }
type Aspect = "content" | "name" | "place" | "deletion"

/** A row of the journal: the item before it, and which aspects it changed. The row that made the item changes none. */
export type Change = Stamp & ItemState & Record<`${Aspect}Changed` | "made", boolean> & { userId: string | null; deviceId: string | null }

/** `own` is taken back by this rewind. `gone` was taken back by another, or was written by one. `stands` is someone's work, or the past. */
type Judged = { change: Change; verdict: "own" | "gone" | "stands"; isKeptWork: boolean }

export type Judgement = {
	/** The item as it would be without the changes that are taken back. One that they made has its first values. */
	target: ItemState
	/** The first change that this rewind takes back. */
	firstOwn: Change | undefined
	/** The change that made the item or brought it out of the trash, if that is taken back. */
	arrival: Change | undefined
	/** The changes that took it from its target name and place. */
	renaming: Change | undefined
	departure: Change | undefined
	/** Whether someone else has since given an aspect a value other than the one that it would have returned to. */
	overridden: boolean
	/** Its folder when the reach begins, whoever moved it since. */
	firstParentId: string | null
	/** Each is 0 where the reach has none: the last change, others' last, their last save or restore, and the deletion that stands. */
	lastChangeId: number
	lastKeptId: number
	lastSavedId: number
	deletionId: number
}

/** Both lists start with the latest, since only a later rewind can cancel an earlier one. */
function judgeChanges(reach: Reach, changes: Change[], rewinds: AppliedRewind[]): Judged[] {
	const inForce: Reach[] = [reach]
	const verdicts = new Map<AppliedRewind, Judged["verdict"]>()

	for (const rewind of rewinds) {
		if (inForce.some(later => cancels(later, rewind))) {
			verdicts.set(rewind, cancels(reach, rewind) ? "own" : "gone")
		} else if (inForce.some(later => reaches(later, stampOf(rewind)))) {
			verdicts.set(rewind, "gone")
			inForce.push(rewind)
		}
	}

	return changes.map(change => {
		const writer = rewinds.find(({ firstChangeId, lastChangeId }) => change.id >= firstChangeId && change.id <= lastChangeId)

		if (writer) {
			return { change, verdict: verdicts.get(writer) ?? "stands", isKeptWork: false }
		}

		const taker = inForce.find(later => takesBack(later, change))

		return { change, verdict: taker ? (taker === reach ? "own" : "gone") : "stands", isKeptWork: !taker && reaches(reach, change) }
	})
}

/** Walks back through one aspect's changes, as far as the last that stands. */
function walkBack(judged: Judged[], aspect: Aspect, passes: Judged["verdict"][]): { first?: Change; stop?: Change; hidden?: Change } {
	const changes = judged.filter(({ change }) => change[`${aspect}Changed`])
	const stop = changes.findIndex(({ verdict }) => !passes.includes(verdict))

	if (stop === -1) {
		return { first: changes.at(-1)?.change }
	}

	const hidden = stop === 0 ? changes.findLast(({ verdict }) => verdict === "own") : undefined

	return { first: changes[stop - 1]?.change, stop: changes[stop]?.change, hidden: hidden?.change }
}

/** Judges one item from its changes and the rewinds that took some of them back, both with the latest first. */
export function judgeHistory(reach: Reach, today: ItemState, changes: Change[], rewinds: AppliedRewind[]): Judgement {
	const judged = judgeChanges(reach, changes, rewinds)
	const firstOwn = judged.findLast(({ verdict }) => verdict === "own")?.change
	const making = judged.find(({ change }) => change.made)
	const passes: Judged["verdict"][] = firstOwn ? ["own", "gone"] : []

	const content = walkBack(judged, "content", passes)
	const name = walkBack(judged, "name", passes)
	const place = walkBack(judged, "place", passes)
	// Where another rewind took back the item's making, that rewind has decided whether it stays.
	const deletion = walkBack(judged, "deletion", making?.verdict === "gone" ? ["own"] : passes)

	const isUnmade = making?.verdict === "own" && !deletion.stop
	const { parentId, rightsFromId } = place.first ?? today
	const kept = judged.filter(({ isKeptWork }) => isKeptWork).map(({ change }) => change)
	const reached = changes.filter(change => reaches(reach, change))

	return {
		target: {
			parentId,
			rightsFromId,
			name: (name.first ?? today).name,
			version: (content.first ?? today).version,
			deleted: isUnmade || (deletion.first ?? today).deleted
		},
		firstOwn,
		arrival: isUnmade ? making.change : deletion.first?.deleted ? deletion.first : undefined,
		renaming: name.first,
		departure: place.first,
		overridden:
			(content.hidden ?? today).version?.sha256 !== today.version?.sha256 ||
			(name.hidden ?? today).name !== today.name ||
			(place.hidden ?? today).parentId !== today.parentId ||
			(deletion.hidden ?? today).deleted !== today.deleted,
		firstParentId: reached.at(-1)?.parentId ?? today.parentId,
		lastChangeId: reached[0]?.id ?? 0,
		lastKeptId: kept[0]?.id ?? 0,
		lastSavedId: kept.find(change => change.contentChanged || (change.deletionChanged && change.deleted))?.id ?? 0,
		deletionId: deletion.stop?.id ?? 0
	}
}
