import type { Device } from "@bcs/shared/api/devices"
import { formatDate, formatDateTime, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"

export function deviceFacts({ name, model, os }: Device): string {
	return joinFacts(name, model !== name && model, os)
}

/** For a device that was never used, where it asks from is what helps to decide. */
export function deviceDates({ requestedAt, lastSeenAt, lastIp }: Device): string {
	return lastSeenAt
		? joinFacts(
				`${t("admin.devices.lastUsed")} ${formatDateTime(lastSeenAt)}`,
				`${t("admin.devices.firstSeen")} ${formatDate(requestedAt)}`
			)
		: joinFacts(`${t("admin.devices.firstSeen")} ${formatDateTime(requestedAt)}`, lastIp)
}
