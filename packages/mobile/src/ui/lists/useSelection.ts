import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useState } from "react"
import { BackHandler, Platform } from "react-native"

type Entry = { id: string }

export type Selection = {
	/** Null while not selecting. */
	ids: ReadonlySet<string> | null
	select: (entries: Entry[]) => void
	toggle: (entry: Entry) => void
	stop: () => void
}

export function useSelection(): Selection {
	const [ids, setIds] = useState<ReadonlySet<string> | null>(null)
	const selecting = ids !== null

	// Android's back button ends the selection before it leaves the folder.
	useFocusEffect(
		useCallback(() => {
			if (!selecting || Platform.OS !== "android") {
				return
			}

			const listener = BackHandler.addEventListener("hardwareBackPress", () => {
				setIds(null)

				return true
			})

			return () => listener.remove()
		}, [selecting])
	)

	function toggle({ id }: Entry): void {
		setIds(before => {
			const after = new Set(before)

			return after.delete(id) ? after : after.add(id)
		})
	}

	return { ids, select: entries => setIds(new Set(entries.map(({ id }) => id))), toggle, stop: () => setIds(null) }
}
