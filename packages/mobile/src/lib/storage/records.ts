import { openPrivateStore } from "@/lib/storage/privateStore"

export type Records<Value> = {
	read: (key: string) => Value | undefined
	readAll: () => Value[]
	write: (key: string, value: Value) => void
	remove: (key: string) => void
	clear: () => void
}

/** JSON values that survive a restart. Each has its own key, so that two browser tabs do not overwrite each other's. */
export function openRecords<Value>(id: string): Records<Value> {
	const store = openPrivateStore(id)

	function read(key: string): Value | undefined {
		const text = store.getString(key)

		return text === undefined ? undefined : JSON.parse(text)
	}

	return {
		read,
		readAll: () => store.getAllKeys().flatMap(key => read(key) ?? []),
		write: (key, value) => store.set(key, JSON.stringify(value)),
		remove: key => void store.remove(key),
		clear: () => store.clearAll()
	}
}
