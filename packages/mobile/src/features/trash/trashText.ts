import type { PurgedFiles, TrashEntry } from "@bcs/shared/api/trash"
import { daysUntilPurge } from "@bcs/shared/rules/restoration"
import { t } from "@/lib/i18n/i18n"

/** The way down to where it was, or only its last `steps`. The root is named only when nothing lies between. */
export function placeOf({ kind, path }: TrashEntry, steps = Infinity): string {
	const names = path.slice(1).map(folder => folder.name)
	const shown = names.length > steps ? ["…", ...names.slice(-steps)] : names

	return kind === "card" ? t("cards.title") : shown.join(" › ") || t("files.title")
}

export function timeLeftOf({ daysLeft }: TrashEntry): string {
	return daysLeft === null ? t("trash.retained") : t("trash.daysLeft", { count: daysLeft })
}

/** A retained folder keeps only its vouchers for good. */
export function ordinaryFilesLeftOf({ daysLeft, purgeAt }: TrashEntry): string | undefined {
	return daysLeft === null && purgeAt ? t("trash.ordinaryFilesLeft", { count: daysUntilPurge(purgeAt, new Date()) }) : undefined
}

export function purgedText({ count, names }: PurgedFiles): string {
	return t("trash.purgedFiles", { count, names: [...names, ...(count > names.length ? ["…"] : [])].join(t("audit.comma")) })
}
