import type { Burst, RewindChange, RewindCounts } from "@bcs/shared/api/rewind"
import { formatInJapan } from "@bcs/shared/rules/japanTime"
import { compact } from "es-toolkit/array/compact"
import { uniq } from "es-toolkit/array/uniq"
import { formatNumber, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"

const ACTIVITIES = ["overwritten", "renamed", "moved", "deleted", "restored", "added"] as const

export const EFFECTS = ["contents", "names", "places", "restored", "trashed"] as const satisfies (keyof RewindCounts)[]

/** For a sentence that takes its form from `count` and shows `number`. */
export function counted(count: number): { count: number; number: string } {
	return { count, number: formatNumber(count) }
}

export function burstTitle({ rewindId, isUndo, itemCount, sampleName }: Burst): string {
	if (rewindId) {
		return t(isUndo ? "trash.rewind.burstUndo" : "trash.rewind.burstRewound", counted(itemCount))
	}

	return itemCount === 1 ? sampleName : t("trash.rewind.burstChanged", counted(itemCount))
}

/** What has become of a burst since. */
export function burstState({ undone, rewoundCount, itemCount }: Burst): string | undefined {
	if (rewoundCount > 0) {
		return rewoundCount < itemCount ? t("trash.rewind.state.partlyRewound", counted(rewoundCount)) : t("trash.rewind.state.rewound")
	}

	return undone ? t("trash.rewind.state.undone") : undefined
}

export function burstTimes({ startedAt, endedAt }: Burst): string {
	return uniq([startedAt, endedAt].map(instant => formatInJapan(instant, "HH:mm"))).join("–")
}

export function burstActivities({ counts }: Burst): string {
	return joinFacts(...ACTIVITIES.map(name => counts[name] > 0 && t(`trash.rewind.activity.${name}`, counted(counts[name]))))
}

export function changeLines({ trash, toVersion, toName, toFolder }: RewindChange): string[] {
	return compact([
		trash && t(`trash.rewind.change.${trash}`),
		toVersion !== undefined && t("trash.rewind.change.toVersion", { number: toVersion }),
		toName !== undefined && t("trash.rewind.change.toName", { name: toName }),
		toFolder && t("trash.rewind.change.toFolder", { name: toFolder.name })
	])
}
