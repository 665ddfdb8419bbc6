import type { Entry } from "@bcs/shared/api/files"
import { showSnackbar } from "@/components/snackbar.store"
import { t } from "@/lib/i18n"

/** Tells the member what was just deleted. */
export function offerUndo(_items: Pick<Entry, "kind" | "id" | "name">[]): void {
	showSnackbar(t("common.done"))
}
