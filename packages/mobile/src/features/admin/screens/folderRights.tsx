import type { Folder } from "@bcs/shared/api/files"
import type { FolderGrants, Opener } from "@bcs/shared/api/grants"
import { useState, type ReactNode } from "react"
import { Badge } from "@/components/badge"
import { noResults } from "@/components/emptyState"
import { ItemIcon } from "@/components/itemIcon"
import { ItemRow } from "@/components/itemRow"
import { Loaded } from "@/components/loaded"
import { PagedList } from "@/components/pagedList"
import { Segments } from "@/components/segments"
import { GrantList } from "@/features/admin/components/grantList"
import { joinFacts } from "@/lib/format"
import { t } from "@/lib/i18n"
import type { ScreenProps } from "@/lib/navigation"
import { useApiQuery, usePagedItems } from "@/lib/queries"

const VIEWS = ["grants", "openers"] as const

function whyOpen({ isAdmin, through }: Opener): string {
	if (isAdmin) {
		return t("admin.rights.why.admin")
	}

	return joinFacts(
		...through.map(({ principalType, name, level }) =>
			t(`admin.rights.why.${principalType}`, { name, level: t(`common.levels.${level}`) })
		)
	)
}

function OpenerList({ folderId }: { folderId: string }): ReactNode {
	return (
		<PagedList
			list={usePagedItems<Opener>(`/folders/${folderId}/openers`)}
			keyOf={opener => opener.user.id}
			empty={noResults()}
			renderItem={opener => (
				<ItemRow
					icon="person-circle-outline"
					title={opener.user.displayName}
					subtitle={whyOpen(opener)}
					trailing={
						<Badge
							label={t(`common.levels.${opener.level}`)}
							tone="action"
						/>
					}
				/>
			)}
		/>
	)
}

export function FolderRightsScreen({ route }: ScreenProps<"FolderRights">): ReactNode {
	const { folderId } = route.params
	const [view, setView] = useState<(typeof VIEWS)[number]>("grants")
	const folder = useApiQuery<Folder>(`/folders/${folderId}`).data
	const grants = useApiQuery<FolderGrants>(`/folders/${folderId}/grants`)

	return (
		<Loaded query={grants}>
			{loaded => (
				<>
					{folder && (
						<ItemRow
							leading={
								<ItemIcon
									kind="folder"
									name={folder.name}
								/>
							}
							title={folder.name}
							subtitle={folder.path.map(step => step.name).join(" › ")}
						/>
					)}
					<Segments
						className="mx-4 my-2"
						options={VIEWS.map(value => ({ value, label: t(`admin.rights.views.${value}`) }))}
						value={view}
						onChange={setView}
					/>
					{view === "grants" ? (
						<GrantList
							folderId={folderId}
							grants={loaded}
						/>
					) : (
						<OpenerList folderId={folderId} />
					)}
				</>
			)}
		</Loaded>
	)
}
