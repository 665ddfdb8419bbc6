import type { TrashRef } from "@bcs/shared/api/trash"
import { restoreItems } from "@/features/trash/restoreItems"
import { t } from "@/lib/i18n/i18n"
import { showSnackbar } from "@/ui/feedback/snackbar.store"

/** Tells the member what was just deleted, with a button that brings it back. */
export function offerUndo(items: (TrashRef & { name: string })[]): void {
	if (items.length === 0) {
		return
	}

	const message = items.length === 1 ? t("trash.deletedOne", { name: items[0]?.name }) : t("trash.deletedMany", { count: items.length })

	showSnackbar(message, { label: t("trash.undo"), onPress: () => restoreItems(items) })
}
