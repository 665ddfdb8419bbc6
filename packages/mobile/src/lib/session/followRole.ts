import type { Me } from "@bcs/shared/api/accounts"
import { useEffect, useRef } from "react"
import { isApiError } from "@/lib/api/http"
import { queryClient, refreshQueries } from "@/lib/api/queryClient"
import { meQuery } from "@/lib/session/me"

/** Reads the member again, unless that is under way. */
export function recheckRole(): void {
	void queryClient.refetchQueries({ queryKey: meQuery.queryKey, exact: true }, { cancelRefetch: false })
}

/** A refused read may mean that the role has changed. When it has, every list is read again, as each holds the member's levels. */
export function useFollowRole(role: Me["user"]["role"] | undefined): void {
	const known = useRef(role)

	useEffect(() => {
		if (known.current && role && known.current !== role) {
			void refreshQueries()
		}

		known.current = role
	}, [role])

	useEffect(
		() =>
			queryClient.getQueryCache().subscribe(event => {
				const error = event.type === "updated" && event.action.type === "error" && event.action.error

				// A proxy may refuse `/me` itself, which must not loop.
				if (isApiError(error, "forbidden") && event.query.queryKey[0] !== meQuery.queryKey[0]) {
					recheckRole()
				}
			}),
		[]
	)
}
