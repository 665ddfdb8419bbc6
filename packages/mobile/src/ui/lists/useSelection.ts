import { useFocusEffect } from "@react-navigation/native"
import { difference } from "es-toolkit/array/difference"
import { useCallback, useEffect, useRef, useState } from "react"
import { BackHandler, Platform } from "react-native"
import type { PagedItems } from "@/lib/api/queries"
import { showError } from "@/ui/overlay/dialogs"

type Entry = { id: string }

export type Selection = {
	/** Null while not selecting. */
	ids: ReadonlySet<string> | null
	select: (entries: Entry[]) => void
	/** Selects all that the list matches, which loads the pages not yet shown. */
	selectAll: (list: Pick<PagedItems<Entry>, "loadAll">) => Promise<void>
	/** True while it does. The selection is then not yet what was asked for, so nothing should be done with it. */
	loading: boolean
	toggle: (entry: Entry) => void
	/** Shift-click: selects from the row last toggled to this one. Another shift-click moves the range's end. */
	extendTo: (entry: Entry, list: Entry[]) => void
	stop: () => void
}

export function useSelection(): Selection {
	const [ids, setIds] = useState<ReadonlySet<string> | null>(null)
	const [loading, setLoading] = useState<AbortController | null>(null)
	const range = useRef<{ startId: string; ids: string[] }>(null)
	const selecting = ids !== null

	const stop = useCallback(() => {
		range.current = null
		setIds(null)
		setLoading(null)
	}, [])

	useEffect(() => () => loading?.abort(), [loading])

	// Android's back button ends the selection before it leaves the folder.
	useFocusEffect(
		useCallback(() => {
			if (!selecting || Platform.OS !== "android") {
				return
			}

			const listener = BackHandler.addEventListener("hardwareBackPress", () => {
				stop()

				return true
			})

			return () => listener.remove()
		}, [selecting, stop])
	)

	function toggle({ id }: Entry): void {
		range.current = { startId: id, ids: [] }
		setIds(before => {
			const after = new Set(before)

			return after.delete(id) ? after : after.add(id)
		})
	}

	function extendTo({ id }: Entry, list: Entry[]): void {
		const listed = list.map(entry => entry.id)
		const { startId, ids: replaced } =
			range.current && listed.includes(range.current.startId) ? range.current : { startId: id, ids: [] }
		const ends = [listed.indexOf(startId), listed.indexOf(id)]
		const between = listed.slice(Math.min(...ends), Math.max(...ends) + 1)

		range.current = { startId, ids: between }
		setIds(before => new Set([...difference([...(before ?? [])], replaced), ...between]))
	}

	function select(entries: Entry[]): void {
		range.current = null
		setIds(new Set(entries.map(({ id }) => id)))
	}

	async function selectAll({ loadAll }: Pick<PagedItems<Entry>, "loadAll">): Promise<void> {
		const run = new AbortController()

		setLoading(run)

		const all = await loadAll(run.signal).catch((error: unknown) => void (run.signal.aborted || showError(error)))

		if (!run.signal.aborted) {
			setLoading(null)

			if (all) {
				select(all)
			}
		}
	}

	return { ids, select, selectAll, loading: loading !== null, toggle, extendTo, stop }
}
