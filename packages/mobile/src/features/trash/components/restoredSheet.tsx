import type { RestoredItem } from "@bcs/shared/api/trash"
import { sortBy } from "es-toolkit/array/sortBy"
import type { ReactElement } from "react"
import { TrashIcon } from "@/features/trash/components/trashIcon"
import { purgedText } from "@/features/trash/trashText"
import { t } from "@/lib/i18n/i18n"
import { openFolder, openScreen } from "@/lib/navigation"
import { Icon } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"
import { showSnackbar } from "@/ui/feedback/snackbar.store"
import { ItemRow } from "@/ui/lists/itemRow"
import { PagedList } from "@/ui/lists/pagedList"
import { openOverlay } from "@/ui/overlay/overlay.store"
import { Sheet } from "@/ui/overlay/sheet"

const ROWS_WITHOUT_A_LIST = 8

function openItem({ kind, id }: RestoredItem): void {
	if (kind === "folder") {
		return openFolder(id)
	}

	return kind === "file" ? openScreen("File", { fileId: id }) : openScreen("Card", { cardId: id })
}

function placeText({ folderName }: RestoredItem): string {
	return t("trash.restored.to", { folder: folderName ?? t("cards.title") })
}

const isSurprising = (item: RestoredItem): boolean => item.movedToRoot || item.renamed || Boolean(item.purgedFiles)

/** One item back in its place gets a short message. Anything else is listed, with renamed or relocated items first. */
export function showRestored(items: RestoredItem[]): void {
	const [first] = items

	if (first && items.length === 1 && !isSurprising(first)) {
		return showSnackbar(placeText(first), { label: t("trash.restored.open"), onPress: () => openItem(first) })
	}

	const ordered = sortBy(items, [item => Number(!isSurprising(item))])
	const isLong = items.length > ROWS_WITHOUT_A_LIST

	void openOverlay(close => {
		const row = (item: RestoredItem): ReactElement => (
			<RestoredRow
				key={item.id}
				item={item}
				onPress={() => {
					close()
					openItem(item)
				}}
			/>
		)

		return (
			<Sheet
				title={t("trash.restored.title", { count: items.length })}
				tall={isLong}
				onClose={close}
			>
				{isLong ? (
					<PagedList
						list={{ items: ordered }}
						renderItem={row}
						keyOf={item => item.id}
						empty={{ icon: "trash-outline", title: t("trash.empty") }}
					/>
				) : (
					ordered.map(row)
				)}
			</Sheet>
		)
	})
}

function RestoredRow({ item, onPress }: { item: RestoredItem; onPress: () => void }): ReactElement {
	const notes = [
		item.movedToRoot && t("trash.restored.movedToRoot"),
		item.renamed && t("trash.restored.renamed"),
		item.purgedFiles && purgedText(item.purgedFiles)
	].filter(Boolean)

	return (
		<ItemRow
			isFileName
			title={item.name}
			subtitle={placeText(item)}
			leading={<TrashIcon item={item} />}
			trailing={
				<Icon
					name="chevron-forward"
					size={18}
					tone="muted"
				/>
			}
			onPress={onPress}
		>
			{notes.length > 0 && (
				<Text
					variant="caption"
					tone="warning"
				>
					{notes.join(" ")}
				</Text>
			)}
		</ItemRow>
	)
}
