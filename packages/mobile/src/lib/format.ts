import { formatInJapan, startOfJapanDay } from "@bcs/shared/rules/japanTime"
import { t } from "@/lib/i18n"

const UNITS = ["B", "KB", "MB", "GB", "TB"]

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

/** Takes an instant, shown in Japan time, or a plain YYYY-MM-DD date. */
export function formatDate(value: string | Date): string {
	return formatInJapan(typeof value === "string" && value.length === 10 ? startOfJapanDay(value) : value, t("common.datePattern"))
}

export function formatDateTime(instant: string | Date): string {
	return formatInJapan(instant, `${t("common.datePattern")} HH:mm`)
}

/** "date • size • owner", without the parts that are missing. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
	return facts.filter(Boolean).join(" • ")
}
