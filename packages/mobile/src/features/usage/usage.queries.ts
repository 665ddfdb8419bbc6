import type { Usage } from "@bcs/shared/api/usage"
import type { UseQueryResult } from "@tanstack/react-query"
import { useApiQuery } from "@/lib/api/queries"

export function useUsage(): UseQueryResult<Usage> {
	return useApiQuery("getUsage")
}
