import { millisecondsInDay } from "date-fns/constants"
import { z } from "zod"

export const MAX_REWIND_ITEMS = 200_000
export const MAX_EXCEPTED_ITEMS = 10_000

/** What a voucher's history says when a rewind was given no reason. */
export const DEFAULT_REWIND_REASON = "巻き戻し (Rewind)"

/** A pause longer than this ends a burst. */
export const BURST_GAP_SECONDS = 60

/** A burst that touches this many items stands out on the timeline. */
export const NOTABLE_BURST_ITEMS = 20

export const MAX_TRASH_DAYS = 3650

/** A shorter trash period brings no purge nearer than this, so that a mistake or a stolen session can be put right. */
export const SHORTENING_GRACE_DAYS = 7

/** A day that has begun counts, so the last second still shows 1. */
export function daysUntilPurge(purgeAt: Date | string, now: Date): number {
	return Math.max(0, Math.ceil((new Date(purgeAt).getTime() - now.getTime()) / millisecondsInDay))
}

const TIME_OF_DAY = /^([01]?\d|2[0-3])(?:[:.時]([0-5]?\d)分?|([0-5]\d)|時)$/

/** A time of day as people type it: 14:05, 1405, １４：０５ or 14時5分. */
export const minutesIntoDay = z
	.string()
	.overwrite(text => text.normalize("NFKC").replace(/\s/g, ""))
	.min(1, "required")
	.regex(TIME_OF_DAY, "time_malformed")
	.transform(text => {
		const [, hours, separated, joined] = TIME_OF_DAY.exec(text) ?? []

		return Number(hours) * 60 + Number(separated ?? joined ?? 0)
	})
