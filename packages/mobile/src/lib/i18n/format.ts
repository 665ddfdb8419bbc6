import { formatInJapan, startOfJapanDay } from "@bcs/shared/rules/japanTime"
import { millisecondsInDay } from "date-fns/constants"
import { memoize } from "es-toolkit/function/memoize"
import { t } from "@/lib/i18n/i18n"

const UNITS = ["B", "KB", "MB", "GB", "TB"]
const FIRST_DAY = startOfJapanDay("1970-01-01").getTime()

export function formatNumber(value: number): string {
	return String(value).replace(/\B(?=(\d{3})+$)/g, ",")
}

export function formatYen(amount: number): string {
	return `¥${formatNumber(amount)}`
}

/** In steps of 1,024, as the 2 GB limit is counted. */
export function formatSize(bytes: number): string {
	const step = Math.min(Math.floor(Math.log2(Math.max(bytes, 1)) / 10), UNITS.length - 1)
	const value = bytes / 1024 ** step

	return `${value < 100 ? Number(value.toFixed(1)) : Math.floor(value)} ${UNITS[step]}`
}

/** Each day is formatted once, as the rows of a list share few days. They are counted from 1970 in Japan. */
const daysIn = memoize((pattern: string) => memoize((day: number) => formatInJapan(new Date(FIRST_DAY + day * millisecondsInDay), pattern)))

/** Takes an instant, shown in Japan time, or a plain YYYY-MM-DD date. */
export function formatDate(value: string | Date): string {
	const instant = typeof value === "string" && value.length === 10 ? startOfJapanDay(value) : new Date(value)

	return daysIn(t("common.datePattern"))(Math.floor((instant.getTime() - FIRST_DAY) / millisecondsInDay))
}

export function formatDateTime(instant: string | Date): string {
	return formatInJapan(instant, `${t("common.datePattern")} HH:mm`)
}

/** "date • size • owner", without the parts that are missing. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
	return facts.filter(Boolean).join(" • ")
}

/** The first few of a list that may be long, each on a line of its own. */
export function someNames(names: string[], shown = 5): string {
	return [...names.slice(0, shown), ...(names.length > shown ? [`… (+${names.length - shown})`] : [])].map(name => `\n${name}`).join("")
}
