import type { ObjectStore } from "@/platform/blobs/objectStore"

/** Whose contents a store holds, and how far that database had counted. */
export type Mark = { id: string; generation: number }

export const MARK_FOLDER = "installation"

// The facts are in the name, so that no crash can leave a mark half written.
const MARK_KEY = new RegExp(`^${MARK_FOLDER}/([0-9a-f-]{36})\\.(\\d+)$`)

const keyOf = ({ id, generation }: Mark): string => `${MARK_FOLDER}/${id}.${generation}`

export async function readMarks(store: ObjectStore): Promise<Mark[]> {
	const marks: Mark[] = []

	for await (const key of store.list(MARK_FOLDER)) {
		const [, id, generation] = MARK_KEY.exec(key) ?? []

		if (id) {
			marks.push({ id, generation: Number(generation) })
		}
	}

	return marks
}

export async function replaceMarks(store: ObjectStore, mark: Mark): Promise<void> {
	await store.put(keyOf(mark), [Buffer.from("Ties these contents to their database. Keep it with them.\n")])

	for (const key of (await readMarks(store)).map(keyOf).filter(key => key !== keyOf(mark))) {
		await store.remove(key)
	}
}

export async function holdsContents(store: ObjectStore): Promise<boolean> {
	for await (const key of store.list()) {
		if (!key.startsWith(`${MARK_FOLDER}/`)) {
			return true
		}
	}

	return false
}
