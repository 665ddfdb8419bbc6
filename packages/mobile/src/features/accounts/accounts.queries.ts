import type { ChangePasswordBody, LinkInfo, ResetPasswordBody, SignedIn, SignInBody } from "@bcs/shared/api/accounts"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { api, callRoute } from "@/lib/api/client"

const LINK_ROUTES = { setup: "setUp", invitation: "acceptInvitation", reset: "resetPassword" } as const

export function createSession(body: SignInBody): Promise<SignedIn> {
	return api.signIn({ body })
}

export function deleteSession(token: string): Promise<unknown> {
	return api.signOut({}, { headers: { Authorization: `Bearer ${token}` } })
}

export function useLinkInfo(server: string, token: string): UseQueryResult<LinkInfo> {
	return useQuery({
		queryKey: ["link", server, token],
		queryFn: () => api.inspectLink({ body: { token } }, { baseURL: server }),
		staleTime: "static",
		gcTime: 0,
		meta: { inMemoryOnly: true }
	})
}

/** The form has checked `body` against the schema for this purpose. */
export function redeemLink(server: string, purpose: LinkInfo["purpose"], body: ResetPasswordBody): Promise<{ email: string }> {
	return callRoute(LINK_ROUTES[purpose], { body }, { baseURL: server })
}

export function changePassword(body: ChangePasswordBody): Promise<unknown> {
	return api.changePassword({ body })
}
