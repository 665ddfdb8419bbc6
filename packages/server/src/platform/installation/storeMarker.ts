import type { ObjectStore } from "@/platform/blobs/objectStore"

/** A marker file in the store: the id of the installation that owns it, and the generation that its database had reached. */
export type Marker = { id: string; generation: number }

export const MARKER_FOLDER = "installation"

// The values are in the file's name, so that a crash cannot leave a marker half written.
const MARKER_KEY = new RegExp(`^${MARKER_FOLDER}/([0-9a-f-]{36})\\.(\\d+)$`)

const keyOf = ({ id, generation }: Marker): string => `${MARKER_FOLDER}/${id}.${generation}`

export async function readMarkers(store: ObjectStore): Promise<Marker[]> {
	const markers: Marker[] = []

	for await (const key of store.list(MARKER_FOLDER)) {
		const [, id, generation] = MARKER_KEY.exec(key) ?? []

		if (id) {
			markers.push({ id, generation: Number(generation) })
		}
	}

	return markers
}

export async function replaceMarkers(store: ObjectStore, marker: Marker): Promise<void> {
	await store.put(keyOf(marker), [Buffer.from("Ties these contents to their database. Keep it with them.\n")])

	for (const key of (await readMarkers(store)).map(keyOf).filter(key => key !== keyOf(marker))) {
		await store.remove(key, { leaveNoVersion: true })
	}
}

export async function holdsContents(store: ObjectStore): Promise<boolean> {
	for await (const key of store.list()) {
		if (!key.startsWith(`${MARKER_FOLDER}/`)) {
			return true
		}
	}

	return false
}
