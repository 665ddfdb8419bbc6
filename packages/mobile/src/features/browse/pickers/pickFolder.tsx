import type { Entry, Folder } from "@bcs/shared/api/files"
import { ApiError } from "@bcs/shared/errors"
import { allows, type Level } from "@bcs/shared/rules/rights"
import { type ReactNode, useState } from "react"
import { useFolder, useMoveRefusals, useSubfolders } from "@/features/browse/browse.queries"
import { Breadcrumbs } from "@/features/browse/components/breadcrumbs"
import { EntryRow } from "@/features/browse/components/entryRow"
import { askForNewFolder } from "@/features/browse/createFolder"
import { errorText } from "@/lib/api/errorText"
import { t } from "@/lib/i18n/i18n"
import { useMe } from "@/lib/session/me"
import { needsEdit } from "@/ui/controls/actions"
import { Button, IconButton } from "@/ui/controls/button"
import { Notice } from "@/ui/feedback/notice"
import { PagedList } from "@/ui/lists/pagedList"
import { type Close, openOverlay } from "@/ui/overlay/overlay.store"
import { Sheet } from "@/ui/overlay/sheet"

type Question = {
	title: string
	confirmLabel: string
	/** What the member must hold on the folder they choose. */
	level?: Level
	startId?: string
	/** What is to be moved there. It is left out of the list, and a folder that would refuse it says why. */
	moving?: Entry[]
}

export function pickFolder(question: Question): Promise<Folder | undefined> {
	return openOverlay<Folder>(close => (
		<FolderPicker
			{...question}
			close={close}
		/>
	))
}

function FolderPicker({
	title,
	confirmLabel,
	level = "view",
	startId,
	moving = [],
	close
}: Question & { close: Close<Folder> }): ReactNode {
	const { rootFolderId } = useMe()
	const [folderId, setFolderId] = useState(startId ?? rootFolderId)
	const { data: folder } = useFolder(folderId)
	const subfolders = useSubfolders(folderId)
	const movingIds = new Set(moving.map(({ id }) => id))
	const { refusals, refusesAll, isChecking } = useMoveRefusals(moving, folder)
	const [refusal] = refusals

	return (
		<Sheet
			tall
			title={title}
			onClose={() => close()}
			footer={
				<>
					{refusal && (
						<Notice
							kind="warning"
							title={t("files.cannotMove", {
								count: refusals.length,
								name: moving.find(({ id }) => id === refusal.id)?.name
							})}
							message={errorText(new ApiError(refusal.code, { reason: refusal.reason }))}
						/>
					)}
					<Button
						label={confirmLabel}
						disabled={!folder || isChecking || refusesAll}
						needs={{ level, held: folder?.level }}
						onPress={() => close(folder)}
					/>
				</>
			}
		>
			<Breadcrumbs
				path={folder ? [...folder.path, folder] : []}
				onOpen={setFolderId}
				trailing={
					allows(level, "edit") && (
						<IconButton
							icon="add"
							label={t("files.newFolder")}
							needs={needsEdit(folder?.level)}
							onPress={() => askForNewFolder(folderId)}
						/>
					)
				}
			/>
			<PagedList
				key={folderId}
				list={{ ...subfolders, items: subfolders.items?.filter(({ id }) => !movingIds.has(id)) }}
				keyOf={entry => entry.id}
				renderItem={entry => (
					<EntryRow
						entry={entry}
						onPress={({ id }) => setFolderId(id)}
					/>
				)}
				empty={{ icon: "folder-open-outline", title: t("files.noSubfolders") }}
			/>
		</Sheet>
	)
}
