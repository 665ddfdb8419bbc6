import type {
	FirstSteps,
	Group,
	Invitation,
	InviteBody,
	Member,
	PasswordReset,
	UpdateGroupBody,
	UpdateMemberBody
} from "@bcs/shared/api/members"
import { MAX_PAGE_SIZE } from "@bcs/shared/rules/limits"
import type { UseQueryResult } from "@tanstack/react-query"
import { api } from "@/lib/api/client"
import { type PagedItems, useApiQuery, usePagedItems } from "@/lib/api/queries"

export function useMembers(search: string): PagedItems<Member> {
	return usePagedItems("listMembers", { query: { q: search || undefined } })
}

export function useMember(id: string): UseQueryResult<Member> {
	return useApiQuery("getMember", { params: { id } })
}

export function useFirstSteps(enabled: boolean): UseQueryResult<FirstSteps> {
	return useApiQuery("getFirstSteps", {}, { enabled })
}

export function sendInvitation(body: InviteBody): Promise<Invitation> {
	return api.inviteMember({ body })
}

export function resendInvitation(id: string): Promise<Invitation> {
	return api.resendInvitation({ params: { id } })
}

export function withdrawInvitation(id: string): Promise<unknown> {
	return api.withdrawInvitation({ params: { id } })
}

export function updateMember(id: string, body: UpdateMemberBody): Promise<Member> {
	return api.updateMember({ params: { id }, body })
}

export function resetMemberPassword(id: string): Promise<PasswordReset> {
	return api.resetMemberPassword({ params: { id } })
}

export function useGroups(): PagedItems<Group> {
	return usePagedItems("listGroups")
}

/** For menus, where there is no scrolling to a next page. */
export function useAllGroups(): PagedItems<Group> {
	return usePagedItems("listGroups", { query: { limit: MAX_PAGE_SIZE } }, { everyPage: true })
}

export function useGroup(id: string): UseQueryResult<Group> {
	return useApiQuery("getGroup", { params: { id } })
}

export function createGroup(name: string): Promise<Group> {
	return api.createGroup({ body: { name } })
}

export function updateGroup(id: string, body: UpdateGroupBody): Promise<Group> {
	return api.updateGroup({ params: { id }, body })
}

export function deleteGroup(id: string): Promise<unknown> {
	return api.deleteGroup({ params: { id } })
}
