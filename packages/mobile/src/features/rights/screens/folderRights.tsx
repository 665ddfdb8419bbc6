import type { Opener } from "@bcs/shared/api/grants"
import { useState, type ReactNode } from "react"
import { useFolder } from "@/features/browse/browse.queries"
import { GrantList } from "@/features/rights/components/grantList"
import { useGrants, useOpeners } from "@/features/rights/rights.queries"
import { joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import type { ScreenProps } from "@/lib/navigation"
import { Segments } from "@/ui/controls/segments"
import { Badge } from "@/ui/display/badge"
import { ItemIcon } from "@/ui/display/itemIcon"
import { noResults } from "@/ui/feedback/emptyState"
import { Loaded } from "@/ui/feedback/loaded"
import { ItemRow } from "@/ui/lists/itemRow"
import { PagedList } from "@/ui/lists/pagedList"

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
			list={useOpeners(folderId)}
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
	const folder = useFolder(folderId).data
	const grants = useGrants(folderId)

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
