import { previewKindOf } from "@bcs/shared/api/previews"
import type { ReactNode } from "react"
import { type ListedEntry, useRecents } from "@/features/browse/browse.queries"
import { EntryList } from "@/features/files/components/entryList"
import { t } from "@/lib/i18n/i18n"
import { openFolder, openScreen } from "@/lib/navigation"

function open(entry: ListedEntry): void {
	openScreen(entry.kind === "file" && previewKindOf(entry.mime) === "image" ? "Viewer" : "File", { fileId: entry.id })
}

export function RecentScreen(): ReactNode {
	return (
		<EntryList
			list={useRecents()}
			onOpen={open}
			onOpenFolder={openFolder}
			empty={{ icon: "time-outline", title: t("files.recent.empty"), message: t("files.recent.emptyHint") }}
		/>
	)
}
