import type { Me } from "@bcs/shared/api/accounts"
import { queryOptions } from "@tanstack/react-query"
import { createContext, use } from "react"
import { api, pathOf } from "@/lib/api/client"
import { queryClient } from "@/lib/api/queryClient"
import { liftHold } from "@/lib/session/session.store"

export const meQuery = queryOptions({
	queryKey: [pathOf("getMe")],
	queryFn: () => api.getMe()
})

export const MeContext = createContext<Me | null>(null)

/** For the screens behind sign-in, where it is always known. */
export function useMe(): Me {
	const me = use(MeContext)

	if (!me) {
		throw new Error("useMe was called outside the signed-in screens")
	}

	return me
}

/** "Check again": lets the member back in if the three checks now pass, and throws the refusal if not. */
export async function checkAccess(): Promise<void> {
	await queryClient.fetchQuery({ ...meQuery, staleTime: 0 })

	liftHold()
}
