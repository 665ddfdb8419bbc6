import type { Page } from "@bcs/shared/api/common"
import type { Group } from "@bcs/shared/api/members"
import { MAX_PAGE_SIZE } from "@bcs/shared/rules/limits"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { api } from "@/lib/api/http"

/** Every group: they are offered in menus, where there is no scrolling to a next page. */
export function useGroups(): UseQueryResult<Group[]> {
	return useQuery({
		queryKey: ["/groups", "all"],
		async queryFn({ signal }) {
			const groups: Group[] = []
			let cursor: string | undefined

			do {
				const { data } = await api.get<Page<Group>>("/groups", { params: { cursor, limit: MAX_PAGE_SIZE }, signal })

				groups.push(...data.items)
				cursor = data.nextCursor ?? undefined
			} while (cursor)

			return groups
		}
	})
}
