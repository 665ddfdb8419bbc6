import { millisecondsInDay } from "date-fns/constants"

export const MAX_REWIND_ITEMS = 50_000

/** A pause longer than this ends a burst. */
export const BURST_GAP_SECONDS = 60

/** A burst that touches this many items stands out on the timeline. */
export const NOTABLE_BURST_ITEMS = 20

/** A day that has begun counts, so the last second still shows 1. */
export function daysUntilPurge(purgeAt: Date | string, now: Date): number {
	return Math.max(0, Math.ceil((new Date(purgeAt).getTime() - now.getTime()) / millisecondsInDay))
}
