import { useState, type ReactNode } from "react"
import { View } from "react-native"
import { inviteMember } from "@/features/members/components/inviteSheet"
import { memberActions } from "@/features/members/memberMenu"
import { useMembers } from "@/features/members/members.queries"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { useMe } from "@/lib/session/me"
import { Badge } from "@/ui/display/badge"
import { noResults } from "@/ui/feedback/emptyState"
import { ItemRow } from "@/ui/lists/itemRow"
import { PagedList } from "@/ui/lists/pagedList"
import { openMenu } from "@/ui/overlay/menu"
import { ScreenHeader } from "@/ui/screen/screenHeader"

export function MembersScreen(): ReactNode {
	const me = useMe()
	const [q, setQ] = useState("")
	const members = useMembers(q)

	return (
		<>
			<ScreenHeader
				search={{ label: t("admin.members.search"), onSearch: setQ }}
				actions={[{ label: t("admin.members.invite"), icon: "person-add-outline", needs: { online: true }, onPress: inviteMember }]}
				menu={[{ label: t("admin.inviteList.title"), icon: "clipboard-outline", onPress: () => openScreen("InviteList") }]}
			/>
			<PagedList
				list={members}
				keyOf={member => member.id}
				empty={noResults()}
				renderItem={member => (
					<ItemRow
						icon="person-circle-outline"
						title={member.displayName}
						subtitle={member.displayName === member.email ? undefined : member.email}
						onPress={() => openScreen("Member", { userId: member.id })}
						onMenu={() => openMenu(member.displayName, memberActions(member, member.id === me.user.id))}
						trailing={
							<View className="items-end gap-1">
								{member.role === "admin" && <Badge label={t("audit.values.admin")} />}
								{member.status === "active" && member.passwordEnded && (
									<Badge
										label={t("admin.members.passwordEnded")}
										tone="warning"
									/>
								)}
								{member.status !== "active" && (
									<Badge
										label={t(`audit.values.${member.status}`)}
										tone={member.status === "invited" ? "warning" : "danger"}
									/>
								)}
							</View>
						}
					/>
				)}
			/>
		</>
	)
}
