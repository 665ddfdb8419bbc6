import type { Enforcement, Impact, ImpactBody, IpRule } from "@bcs/shared/api/networks"
import { readRange, type Range } from "@bcs/shared/rules/addresses"
import { MAX_PAGE_SIZE } from "@bcs/shared/rules/limits"
import { appliesTo, ruleState } from "@bcs/shared/rules/networks"
import type { UseQueryResult } from "@tanstack/react-query"
import { useEffect } from "react"
import { api } from "@/lib/api/http"
import { type PagedItems, useApiQuery, usePagedItems } from "@/lib/api/queries"

export type NamedRange = { range: Range; name: string }

export function useEnforcement(): UseQueryResult<Enforcement> {
	return useApiQuery<Enforcement>("/ip-enforcement")
}

/** Every page, since a new range is compared with all the others. */
export function useRules(): PagedItems<IpRule> {
	const rules = usePagedItems<IpRule>("/ip-rules", { limit: MAX_PAGE_SIZE })
	const { hasMore, error, loadMore } = rules

	useEffect(() => {
		if (hasMore && !error) {
			loadMore()
		}
	}, [hasMore, error, loadMore])

	return rules
}

/** The ranges that already admit these people, or everyone when `principalId` is null. */
export function rangesOpenTo(rules: IpRule[], principalId: string | null): NamedRange[] {
	const now = new Date()

	return rules
		.filter(rule => ruleState(rule, now) === "active" && appliesTo(rule, principalId ? [principalId] : []))
		.flatMap(({ cidr, label }) => {
			const range = readRange(cidr)

			return range ? { range, name: label || cidr } : []
		})
}

export async function fetchImpact(change: ImpactBody): Promise<Impact> {
	return (await api.post<Impact>("/ip-rules/impact", change)).data
}
