import type { Entry } from "@bcs/shared/api/files"
import { previewKindOf } from "@bcs/shared/api/previews"
import { CommonActions, StackActions, useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { useEntries, useFolder } from "@/features/browse/browse.queries"
import { Breadcrumbs } from "@/features/browse/components/breadcrumbs"
import { EntryList } from "@/features/files/components/entryList"
import { FolderHeader, uploadAction } from "@/features/files/components/folderHeader"
import { FolderTree, TreeButton } from "@/features/files/components/folderTree"
import { AdminWelcome } from "@/features/members/components/adminWelcome"
import { DropTarget } from "@/features/moveIn/components/dropTarget"
import { WaitingScans } from "@/features/transfers/components/waitingScans"
import { isWithdrawn } from "@/lib/api/http"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { useMe } from "@/lib/session/me"
import { Segments } from "@/ui/controls/segments"
import { noResults } from "@/ui/feedback/emptyState"
import { Notice } from "@/ui/feedback/notice"
import { useSelection } from "@/ui/lists/useSelection"
import { openOverlay } from "@/ui/overlay/overlay.store"
import { Sheet } from "@/ui/overlay/sheet"
import { useWideLayout } from "@/ui/theme"

type FolderParams = { folderId?: string } | undefined
type ContentsProps = { folderId: string; jumpTo: (folderId: string) => void }

export function FolderScreen({ route }: { route: { params?: FolderParams } }): ReactNode {
	const { rootFolderId } = useMe()
	const navigation = useNavigation()
	const wide = useWideLayout()
	const folderId = route.params?.folderId ?? rootFolderId

	/** Goes back to the folder if it is already in the stack. Otherwise this screen shows it, so that the tree stays as it is. */
	function jumpTo(targetId: string): void {
		const passed = navigation.getState()?.routes.map(({ params }) => (params as FolderParams)?.folderId ?? rootFolderId) ?? []

		if (targetId === folderId) {
			return
		}

		if (passed.includes(targetId)) {
			return navigation.dispatch(StackActions.pop(passed.length - 1 - passed.indexOf(targetId)))
		}

		navigation.dispatch(
			passed.length > 1 ? CommonActions.setParams({ folderId: targetId }) : StackActions.push("Folder", { folderId: targetId })
		)
	}

	return (
		<View className="flex-1 flex-row">
			{wide && (
				<View className="w-48 border-r border-separator/60 xl:w-64">
					<FolderTree
						currentId={folderId}
						onOpen={jumpTo}
					/>
				</View>
			)}
			<Contents
				key={folderId}
				folderId={folderId}
				jumpTo={jumpTo}
			/>
		</View>
	)
}

async function chooseFromTree({ folderId, jumpTo }: ContentsProps): Promise<void> {
	const chosen = await openOverlay<string>(close => (
		<Sheet
			tall
			title={t("files.tree")}
			onClose={() => close()}
		>
			<FolderTree
				currentId={folderId}
				onOpen={close}
			/>
		</Sheet>
	))

	if (chosen) {
		jumpTo(chosen)
	}
}

function Contents({ folderId, jumpTo }: ContentsProps): ReactNode {
	const [search, setSearch] = useState("")
	const [scope, setScope] = useState<"all" | "folder">("all")
	const navigation = useNavigation()
	const selection = useSelection()
	const wide = useWideLayout()
	const entries = useEntries(folderId, { search, within: scope === "folder" })
	const { data, error } = useFolder(folderId)
	const folder = isWithdrawn(error) ? undefined : data

	function openFolder(id: string): void {
		navigation.dispatch(StackActions.push("Folder", { folderId: id }))
	}

	function open(entry: Entry): void {
		if (entry.kind === "folder") {
			return openFolder(entry.id)
		}

		return previewKindOf(entry.mime) === "image"
			? openScreen("Viewer", { fileId: entry.id, folderId, ...(search && { search, scope }) })
			: openScreen("File", { fileId: entry.id })
	}

	return (
		<View className="flex-1">
			<FolderHeader
				folderId={folderId}
				folder={folder}
				list={entries}
				selection={selection}
				search={{ label: t(scope === "all" ? "files.searchAll" : "files.searchHere"), onSearch: setSearch }}
			/>
			{search !== "" && folder?.builtIn !== "root" && (
				<Segments
					className="mx-4 mb-2 max-w-sm"
					options={(["all", "folder"] as const).map(value => ({ value, label: t(`files.scopes.${value}`) }))}
					value={scope}
					onChange={setScope}
				/>
			)}
			{!search && (
				<Breadcrumbs
					path={folder ? [...folder.path, folder] : []}
					onOpen={jumpTo}
					trailing={!wide && <TreeButton onPress={() => chooseFromTree({ folderId, jumpTo })} />}
				/>
			)}
			<EntryList
				sorted
				list={entries}
				selection={selection}
				folderId={folderId}
				onOpen={open}
				onOpenFolder={openFolder}
				header={
					<>
						{!search && folder?.builtIn === "root" && <AdminWelcome />}
						{!search && folder && <WaitingScans folderId={folder.id} />}
						{entries.isPartial && (
							<Notice
								className="mx-4 mb-2"
								message={t("files.partOnly")}
							/>
						)}
						{!search && folder?.keepsOldRights && (
							<Notice
								className="mx-4 mb-2"
								message={t("files.keepsOldRights")}
							/>
						)}
					</>
				}
				empty={
					search
						? noResults()
						: {
								icon: "folder-open-outline",
								title: t("files.empty"),
								message: t("files.emptyHint"),
								action: uploadAction(folderId, folder)
							}
				}
			/>
			{folder && <DropTarget folder={folder} />}
		</View>
	)
}
