import { addHours } from "date-fns/addHours"
import type { AllowRequestBody, CreateIpRuleBody } from "../api/networks"
import { networkAround } from "./addresses"
import { dateInJapan, endOfJapanDay } from "./japanTime"
import { ANY_NETWORK } from "./networks"

/** How long an administrator lets someone in for. */
export const SPANS = ["hour", "today", "week"] as const

export type Span = (typeof SPANS)[number]

/** The day's last second, so that a rule reads as ending on that day. */
export function lastSecondOf(date: string): Date {
	return new Date(endOfJapanDay(date).getTime() - 1000)
}

export function endOfSpan(span: Span, now: Date): string {
	return (span === "today" ? lastSecondOf(dateInJapan(now)) : addHours(now, span === "hour" ? 1 : 7 * 24)).toISOString()
}

/** The rule that answers a member's request. It always has an end and names someone, so it never makes a company network. */
export function ruleAllowing(
	{ userId, deviceId, ip }: { userId: string; deviceId: string; ip: string },
	{ scope, span }: AllowRequestBody,
	now: Date
): CreateIpRuleBody {
	const expiresAt = endOfSpan(span, now)

	return scope === "device"
		? { cidr: ANY_NETWORK, principalType: "device", principalId: deviceId, expiresAt }
		: { cidr: networkAround(ip), principalType: "user", principalId: userId, expiresAt }
}
