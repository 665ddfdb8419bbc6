import { groupName } from "@bcs/shared/api/members"
import type { ReactNode } from "react"
import { createGroup, useGroups } from "@/features/members/members.queries"
import { joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { noResults } from "@/ui/feedback/emptyState"
import { ItemRow } from "@/ui/lists/itemRow"
import { PagedList } from "@/ui/lists/pagedList"
import { askForText } from "@/ui/overlay/askForText"
import { ScreenHeader } from "@/ui/screen/screenHeader"

function askForNewGroup(): Promise<unknown> {
	return askForText({
		title: t("admin.groups.create"),
		label: t("admin.groups.name"),
		schema: groupName,
		save: async name => openScreen("Group", { groupId: (await createGroup(name)).id })
	})
}

export function GroupsScreen(): ReactNode {
	const groups = useGroups()

	return (
		<>
			<ScreenHeader actions={[{ label: t("admin.groups.create"), icon: "add", needs: { online: true }, onPress: askForNewGroup }]} />
			<PagedList
				list={groups}
				keyOf={group => group.id}
				empty={noResults()}
				renderItem={group => (
					<ItemRow
						icon="people-outline"
						title={group.name}
						subtitle={joinFacts(
							t("admin.groups.size", { count: group.memberIds.length }),
							group.builtIn && t(`admin.groups.about.${group.builtIn}`)
						)}
						onPress={() => openScreen("Group", { groupId: group.id })}
					/>
				)}
			/>
		</>
	)
}
