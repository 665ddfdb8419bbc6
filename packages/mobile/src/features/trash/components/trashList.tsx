import type { TrashEntry } from "@bcs/shared/api/trash"
import { allows } from "@bcs/shared/rules/rights"
import { type ComponentProps, type ReactElement, type ReactNode, useState } from "react"
import { TrashRow } from "@/features/trash/components/trashRow"
import { restoreEntries } from "@/features/trash/restoreItems"
import type { PagedItems } from "@/lib/api/queries"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import type { EmptyStateProps } from "@/ui/feedback/emptyState"
import { PagedList } from "@/ui/lists/pagedList"
import { useSelection } from "@/ui/lists/useSelection"
import { BottomBar } from "@/ui/screen/bottomBar"
import { ScreenHeader } from "@/ui/screen/screenHeader"

type Props = Pick<ComponentProps<typeof ScreenHeader>, "search" | "menu"> & {
	title: string
	list: PagedItems<TrashEntry>
	empty: EmptyStateProps
	inside?: boolean
	/** Stays in view above the rows. */
	children?: ReactNode
	header?: ReactElement
}

/** Rows of the trash under the screen's header, with selection for restoring many at once. */
export function TrashList({ title, list, empty, inside = false, search, menu, header, children }: Props): ReactNode {
	const { ids: selectedIds, select, selectAll, loading, toggle, stop } = useSelection()
	const [busy, setBusy] = useState(false)
	const restorable = (list.items ?? []).filter(entry => allows(entry.level, "edit"))
	const selected = restorable.filter(entry => selectedIds?.has(entry.id))

	async function restoreSelected(): Promise<void> {
		setBusy(true)

		if (await restoreEntries(selected)) {
			stop()
		}

		setBusy(false)
	}

	return (
		<>
			<ScreenHeader
				title={loading ? t("files.selectingAll") : selectedIds ? t("common.selected", { count: selected.length }) : title}
				search={search}
				menu={selectedIds ? undefined : menu}
				onCancel={selectedIds ? stop : undefined}
				actions={[
					selectedIds
						? {
								label: t("files.selectAll"),
								onPress: () => selectAll(list)
							}
						: restorable.length > 0 && {
								label: t("trash.select"),
								icon: "checkmark-circle-outline",
								onPress: () => select([])
							}
				]}
			/>
			{children}
			<PagedList
				list={list}
				keyOf={entry => entry.id}
				empty={empty}
				header={header}
				renderItem={entry => (
					<TrashRow
						entry={entry}
						inside={inside}
						selected={selectedIds ? selectedIds.has(entry.id) && allows(entry.level, "edit") : undefined}
						onToggle={() => toggle(entry)}
					/>
				)}
			/>
			{selectedIds && (
				<BottomBar>
					<Button
						label={t("trash.restoreSelected", { count: selected.length })}
						needs={{ online: true }}
						blockedBecause={selected.length === 0 && t("trash.selectFirst")}
						busy={busy || loading}
						onPress={restoreSelected}
					/>
				</BottomBar>
			)}
		</>
	)
}
