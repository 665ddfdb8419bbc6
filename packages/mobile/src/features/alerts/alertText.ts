import type { Alert, AlertDetail } from "@bcs/shared/api/alerts"
import { counted } from "@/features/rewind/rewindText"
import { joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"

const WAYS = ["overwritten", "renamed", "moved", "deleted"] as const

export function alertTitle({ kind, count }: Alert): string {
	return t(`alerts.kinds.${kind}`, counted(count))
}

/** For a sentence that names the member and the device. */
export function namesIn({ user, device }: Alert): { member: string; name: string } {
	return { member: user.displayName, name: device.name }
}

export function waysOf({ counts }: AlertDetail): string {
	return joinFacts(...WAYS.map(way => counts[way] > 0 && t(`trash.rewind.activity.${way}`, counted(counts[way]))))
}
