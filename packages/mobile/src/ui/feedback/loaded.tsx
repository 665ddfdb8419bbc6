import type { UseQueryResult } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { isWithdrawn } from "@/lib/api/http"
import { LoadingState } from "@/ui/display/spinner"
import { FailedState } from "@/ui/feedback/emptyState"

type Props<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode }

/** Draws its children once the query has data, and the loading or failed state until then. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
	const { data, error, refetch } = query

	if (data !== undefined && !isWithdrawn(error)) {
		return children(data)
	}

	return error ? (
		<FailedState
			error={error}
			onRetry={refetch}
		/>
	) : (
		<LoadingState />
	)
}
