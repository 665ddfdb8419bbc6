import type { Entry, Folder } from "@bcs/shared/api/files"
import type { ReactNode } from "react"
import { askForNewFolder } from "@/features/browse/createFolder"
import { chooseSort } from "@/features/browse/sort.store"
import { downloadEntries, featureEntries, recentEntry, selectionEntries } from "@/features/files/files.menus"
import { offerUpload } from "@/features/files/upload"
import type { PagedItems } from "@/lib/api/queries"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { type Action, needsEdit } from "@/ui/controls/actions"
import type { Search } from "@/ui/controls/searchBar"
import type { Selection } from "@/ui/lists/useSelection"
import { ScreenHeader } from "@/ui/screen/screenHeader"
import { useWideLayout } from "@/ui/theme"

type Props = {
	folderId: string
	folder: Folder | undefined
	list: PagedItems<Entry>
	selection: Selection
	search: Search
}

export function uploadAction(folderId: string, folder: Folder | undefined): Action {
	return { label: t("files.upload"), icon: "cloud-upload-outline", needs: needsEdit(folder?.level), onPress: () => offerUpload(folderId) }
}

export function FolderHeader({ folderId, folder, list, selection, search }: Props): ReactNode {
	const { ids, select, selectAll, loading, stop } = selection
	const entries = list.items ?? []
	const wide = useWideLayout()

	// A table always shows its checkboxes, so an empty selection is none.
	if (loading || (wide ? ids?.size : ids)) {
		const chosen = entries.filter(({ id }) => ids?.has(id))
		const changes = chosen.length > 0 && !loading ? selectionEntries(chosen, folderId, stop) : []

		return (
			<ScreenHeader
				title={loading ? t("files.selectingAll") : t("common.selected", { count: chosen.length })}
				search={search}
				onCancel={stop}
				actions={wide ? changes.map(entry => entry && { ...entry, icon: undefined }) : undefined}
				menu={[{ label: t("files.selectAll"), icon: "checkmark-done-outline", onPress: () => selectAll(list) }, ...changes]}
			/>
		)
	}

	return (
		<ScreenHeader
			title={folder && folder.builtIn !== "root" ? folder.name : t("files.title")}
			search={search}
			actions={[uploadAction(folderId, folder)]}
			menu={[
				{
					label: t("files.newFolder"),
					icon: "add-circle-outline",
					needs: needsEdit(folder?.level),
					onPress: () => askForNewFolder(folderId)
				},
				!wide && entries.length > 0 && { label: t("files.select"), icon: "checkmark-circle-outline", onPress: () => select([]) },
				{ label: t("files.sort"), icon: "swap-vertical-outline", onPress: chooseSort },
				folder?.builtIn === "root" && recentEntry(),
				folder?.builtIn === "root" && {
					label: t("files.share.withMe"),
					icon: "people-outline",
					onPress: () => openScreen("SharedWithMe")
				},
				...(folder ? [...downloadEntries([folder]), ...featureEntries(folder)] : [])
			]}
		/>
	)
}
