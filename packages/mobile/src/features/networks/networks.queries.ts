import type {
	AddressTest,
	AllowRequestBody,
	CreateIpRuleBody,
	Enforcement,
	Impact,
	ImpactBody,
	IpRule,
	RecoverNetworkBody,
	RecoveryCodes,
	RefusedAttempts,
	UpdateIpRuleBody
} from "@bcs/shared/api/networks"
import { readRange, type Range } from "@bcs/shared/rules/addresses"
import { MAX_PAGE_SIZE } from "@bcs/shared/rules/limits"
import { appliesTo, ruleState } from "@bcs/shared/rules/networks"
import type { UseQueryResult } from "@tanstack/react-query"
import { api, type RequestOf } from "@/lib/api/client"
import { type PagedItems, useApiQuery, usePagedItems } from "@/lib/api/queries"

export type NamedRange = { range: Range; name: string }

const REQUESTS_POLL_MS = 5000

export function useEnforcement(): UseQueryResult<Enforcement> {
	return useApiQuery("getEnforcement")
}

/** Every page, since a new range is compared with all the others. */
export function useRules(): PagedItems<IpRule> {
	return usePagedItems("listIpRules", { query: { limit: MAX_PAGE_SIZE } }, { everyPage: true })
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

export function fetchImpact(change: ImpactBody): Promise<Impact> {
	return api.previewImpact({ body: change })
}

/** Never from the cache, since the form is filled once. */
export function useRule(id: string): UseQueryResult<IpRule> {
	return useApiQuery("getIpRule", { params: { id } }, { gcTime: 0, meta: { inMemoryOnly: true } })
}

export function createIpRule(body: CreateIpRuleBody): Promise<IpRule> {
	return api.createIpRule({ body })
}

export function createIpRules(rules: RequestOf<"createIpRules">["body"]["rules"]): Promise<unknown> {
	return api.createIpRules({ body: { rules } })
}

export function updateIpRule(id: string, body: UpdateIpRuleBody): Promise<IpRule> {
	return api.updateIpRule({ params: { id }, body })
}

export function deleteIpRule(id: string): Promise<unknown> {
	return api.deleteIpRule({ params: { id } })
}

export function fetchEnforcement(): Promise<Enforcement> {
	return api.getEnforcement()
}

export function setEnforcement(body: RequestOf<"setEnforcement">["body"]): Promise<Enforcement> {
	return api.setEnforcement({ body })
}

export function useAddressTest(address: string): UseQueryResult<AddressTest> {
	return useApiQuery("testAddress", { query: { address } }, { enabled: address !== "", meta: { inMemoryOnly: true } })
}

export function useRefusals(): PagedItems<RefusedAttempts> {
	return usePagedItems("listRefusals")
}

export function useWaitingRequests(): PagedItems<RefusedAttempts> {
	return usePagedItems("listRefusals", { query: { waiting: true } }, { pollEvery: () => REQUESTS_POLL_MS })
}

export function requestNetwork(note: string): Promise<unknown> {
	return api.requestNetwork({ body: { note } })
}

export function allowRequest(id: string, body: AllowRequestBody): Promise<IpRule> {
	return api.allowRequest({ params: { id }, body })
}

export function declineRequest(id: string): Promise<unknown> {
	return api.declineRequest({ params: { id } })
}

export function setMark(id: string, companyNetworksOnly: boolean): Promise<unknown> {
	return api.updateFolder({ params: { id }, body: { companyNetworksOnly } })
}

export function renewRecoveryCodes(): Promise<RecoveryCodes> {
	return api.renewRecoveryCodes()
}

export function recoverNetwork(body: RecoverNetworkBody): Promise<IpRule> {
	return api.recoverNetwork({ body })
}
