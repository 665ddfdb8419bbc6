import { groupName, type Group } from "@bcs/shared/api/members"
import { xor } from "es-toolkit/array/xor"
import { useState, type ReactNode } from "react"
import { deleteGroup, updateGroup, useGroup, useMembers } from "@/features/members/members.queries"
import { refreshQueries } from "@/lib/api/queryClient"
import { joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { goBack, type ScreenProps } from "@/lib/navigation"
import { SearchBar } from "@/ui/controls/searchBar"
import { noResults } from "@/ui/feedback/emptyState"
import { Loaded } from "@/ui/feedback/loaded"
import { Notice } from "@/ui/feedback/notice"
import { useLeaveGuard } from "@/ui/form/useLeaveGuard"
import { ItemRow } from "@/ui/lists/itemRow"
import { PagedList } from "@/ui/lists/pagedList"
import { askForText } from "@/ui/overlay/askForText"
import { attempt, confirm } from "@/ui/overlay/dialogs"
import { ScreenHeader } from "@/ui/screen/screenHeader"

function renameGroup(group: Group): Promise<unknown> {
	return askForText({
		title: t("admin.groups.rename"),
		label: t("admin.groups.name"),
		initial: group.name,
		schema: groupName,
		save: name => updateGroup(group.id, { name })
	})
}

async function confirmDelete(group: Group): Promise<void> {
	const agreed = await confirm({
		title: t("admin.groups.deleteTitle", { name: group.name }),
		confirmLabel: t("common.delete"),
		destructive: true
	})

	if (agreed && (await attempt(() => deleteGroup(group.id), t("admin.groups.deleted")))) {
		goBack()
	}
}

function GroupMembers({ group }: { group: Group }): ReactNode {
	const [q, setQ] = useState("")
	const members = useMembers(q)

	// Kept apart from the saved members, so that a refresh in between loses no tick.
	const [ticks, setTicks] = useState<Record<string, boolean>>({})
	const chosen = new Set([...group.memberIds, ...Object.keys(ticks)].filter(id => ticks[id] ?? true))
	const isChanged = xor([...chosen], group.memberIds).length > 0
	const isFixed = group.builtIn === "everyone"

	useLeaveGuard(isChanged)

	async function save(): Promise<void> {
		if (await attempt(() => updateGroup(group.id, { memberIds: [...chosen] }), t("common.saved"))) {
			await refreshQueries()
			setTicks({})
		}
	}

	return (
		<>
			<ScreenHeader
				title={group.name}
				actions={[
					!isFixed && {
						label: t("common.save"),
						needs: { online: true },
						blockedBecause: !isChanged && t("admin.groups.unchanged"),
						onPress: save
					}
				]}
				menu={[
					!isFixed && {
						label: t("admin.groups.rename"),
						icon: "pencil-outline",
						needs: { online: true },
						onPress: () => renameGroup(group)
					},
					!group.builtIn && {
						label: t("admin.groups.delete"),
						icon: "trash-outline",
						destructive: true,
						needs: { online: true },
						onPress: () => confirmDelete(group)
					}
				]}
			/>
			{group.builtIn && (
				<Notice
					className="mx-4 mb-2"
					message={t(`admin.groups.about.${group.builtIn}`)}
				/>
			)}
			<SearchBar
				label={t("admin.members.search")}
				onSearch={setQ}
			/>
			<PagedList
				list={members}
				keyOf={member => member.id}
				empty={noResults()}
				renderItem={({ id, displayName, email, status }) => (
					<ItemRow
						title={displayName}
						subtitle={joinFacts(displayName !== email && email, status !== "active" && t(`audit.values.${status}`))}
						selected={isFixed ? undefined : chosen.has(id)}
						onPress={isFixed ? undefined : () => setTicks({ ...ticks, [id]: !chosen.has(id) })}
					/>
				)}
			/>
		</>
	)
}

export function GroupScreen({ route }: ScreenProps<"Group">): ReactNode {
	return <Loaded query={useGroup(route.params.groupId)}>{group => <GroupMembers group={group} />}</Loaded>
}
