import type { TrashEntry } from "@bcs/shared/api/trash"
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
