import type { Routes } from "@/lib/navigation"
import { GroupScreen } from "./screens/group"
import { GroupsScreen } from "./screens/groups"
import { InviteListScreen } from "./screens/inviteList"
import { MembersScreen } from "./screens/members"

export type MembersParams = {
	Members: undefined
	InviteList: undefined
	Groups: undefined
	Group: { groupId: string }
}

export const membersRoutes: Routes<MembersParams> = {
	Members: { screen: MembersScreen, path: "admin/members", title: "admin.members.title" },
	InviteList: { screen: InviteListScreen, path: "admin/members/invite", title: "admin.inviteList.title" },
	Groups: { screen: GroupsScreen, path: "admin/groups", title: "admin.groups.title" },
	Group: { screen: GroupScreen, path: "admin/group/:groupId", title: "admin.groups.title" }
}
