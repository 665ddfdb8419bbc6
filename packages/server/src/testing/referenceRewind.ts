export type Standing = { name: string; parent: string; content: string | null; deleted: boolean }
export type Tree = Record<string, Standing>

type Aspect = "name" | "parent" | "content" | "deleted"
type Entry = { step: number; device: string; id: string; values: Partial<Standing>; made: boolean }

const ASPECTS: Aspect[] = ["name", "parent", "content", "deleted"]

/** The item and the folders above it. It is null where they run in a circle. */
export function chainIn(tree: Tree, id: string, below: string[] = []): string[] | null {
	return below.includes(id) ? null : tree[id] ? chainIn(tree, tree[id].parent, [...below, id]) : below
}

export const isLiveIn = (tree: Tree, id: string) => chainIn(tree, id)?.every(link => !tree[link]?.deleted) ?? false

/**
 * The rule for rewinding a device, in its plainest form: strike the device's entries from a log of what everyone did, and play the log
 * from its start. A rewind and its undo are not in the log at all. It shares no code or method with the planner, which walks backwards.
 */
export class ReferenceLog {
	entries: Entry[] = []
	struck = new Set<Entry>()

	record(step: number, device: string, before: Tree, after: Tree) {
		for (const [id, now] of Object.entries(after)) {
			const changed = ASPECTS.filter(aspect => now[aspect] !== before[id]?.[aspect])
			const values = before[id] ? Object.fromEntries(changed.map(aspect => [aspect, now[aspect]])) : now

			if (changed.length > 0) {
				this.entries.push({ step, device, id, values, made: !before[id] })
			}
		}
	}

	/** Returns what puts the entries back. */
	strike(device: string, fromStep: number) {
		const entries = this.entries.filter(entry => entry.device === device && entry.step >= fromStep && !this.struck.has(entry))

		entries.forEach(entry => this.struck.add(entry))

		return () => entries.forEach(entry => this.struck.delete(entry))
	}

	/** The tree that the rule asks for, and the struck additions that go to the trash, of which it asks nothing else. */
	replay(): { tree: Tree; discarded: string[] } {
		const tree: Tree = {}
		const standing = this.entries.filter(entry => !this.struck.has(entry))

		for (const { id, values } of this.entries.filter(entry => entry.made || !this.struck.has(entry))) {
			// Whoever saves to a file also says that it is not deleted.
			tree[id] = { ...tree[id], ...(values.content && { deleted: false }), ...values } as Standing
		}

		const isSavedTo = (id: string) =>
			standing.some(entry => entry.id === id && (entry.values.content || entry.values.deleted === false))
		const added = [...this.struck].filter(({ id, made }) => made && !isSavedTo(id)).map(({ id }) => id)

		const holdsWork = (folder: string) =>
			Object.keys(tree).some(id => {
				const chain = chainIn(tree, id) ?? []

				return (
					!added.includes(id) &&
					chain.includes(folder) &&
					chain.slice(0, chain.indexOf(folder)).every(link => !tree[link]?.deleted)
				)
			})

		// A folder that was brought out of the trash is like one that was added: others' later work in it keeps it.
		const restores = [...this.struck].filter(
			({ id, step, values, made }) =>
				!made && values.deleted === false && !standing.some(entry => entry.id === id && entry.values.deleted && entry.step > step)
		)

		for (const { id, step } of standing.filter(entry => !added.includes(entry.id) && !tree[entry.id]?.deleted)) {
			for (const folder of (chainIn(tree, id) ?? []).filter(link => tree[link]?.deleted)) {
				if (!restores.some(restore => restore.id === folder && restore.step < step)) {
					break
				}

				tree[folder] = { ...tree[folder], deleted: false } as Standing
			}
		}

		const discarded = added.filter(id => !holdsWork(id))

		for (const id of discarded) {
			tree[id] = { ...tree[id], deleted: true } as Standing
		}

		return { tree, discarded }
	}
}
