import type { UseQueryResult } from "@tanstack/react-query"
import { Activity, type ReactNode, useState } from "react"
import { isLocked, isWithdrawn, UnreachableError } from "@/lib/api/http"
import { LoadingState } from "@/ui/display/spinner"
import { FailedState } from "@/ui/feedback/emptyState"

type Props<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode }

/**
 * Draws its children once the query has data, and the loading or failed state until then. When only the network takes the data away,
 * the children are hidden and not removed, so that a form keeps what was typed.
 */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
	const { data, error, refetch } = query
	const shown = isWithdrawn(error) ? undefined : data
	const [last, setLast] = useState({ data: shown, isPaused: false })
	const isPaused = shown === undefined && (error ? isLocked(error) || error instanceof UnreachableError : last.isPaused)
	const drawn = isPaused ? last.data : shown

	if (drawn !== last.data || isPaused !== last.isPaused) {
		setLast({ data: drawn, isPaused })
	}

	return (
		<>
			{drawn !== undefined && <Activity mode={isPaused ? "hidden" : "visible"}>{children(drawn)}</Activity>}
			{shown === undefined &&
				(error ? (
					<FailedState
						error={error}
						onRetry={refetch}
					/>
				) : (
					<LoadingState />
				))}
		</>
	)
}
