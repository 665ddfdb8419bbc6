import { groupName, type Group } from "@bcs/shared/api/members"
import { membersAfter } from "@bcs/shared/rules/groups"
import { partition } from "es-toolkit/array/partition"
import { xor } from "es-toolkit/array/xor"
import { omit } from "es-toolkit/object/omit"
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
import { saveName } from "@/ui/form/saveChanges"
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
		save: name => saveName(group, name, t("admin.groups.name"), body => updateGroup(group.id, body))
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

	// Only the ticks that the member changed, so that a refresh loses none and a save undoes no colleague's.
	const [ticks, setTicks] = useState<Record<string, boolean>>({})
	const [addMemberIds, removeMemberIds] = partition(Object.keys(ticks), id => ticks[id] === true)
	const chosen = new Set(membersAfter(group.memberIds, { addMemberIds, removeMemberIds }))
	const isChanged = xor([...chosen], group.memberIds).length > 0
	const isFixed = group.builtIn === "everyone"

	useLeaveGuard(isChanged)

	function toggle(id: string): void {
		const wanted = !chosen.has(id)

		setTicks(wanted === group.memberIds.includes(id) ? omit(ticks, [id]) : { ...ticks, [id]: wanted })
	}

	async function save(): Promise<void> {
		if (await attempt(() => updateGroup(group.id, { addMemberIds, removeMemberIds }), t("common.saved"))) {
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
						onPress={isFixed ? undefined : () => toggle(id)}
					/>
				)}
			/>
		</>
	)
}

export function GroupScreen({ route }: ScreenProps<"Group">): ReactNode {
	return <Loaded query={useGroup(route.params.groupId)}>{group => <GroupMembers group={group} />}</Loaded>
}
