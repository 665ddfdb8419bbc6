import type { Routes } from "@/lib/navigation"
import { GroupScreen } from "./screens/group"
import { GroupsScreen } from "./screens/groups"
import { MembersScreen } from "./screens/members"

export type MembersParams = {
	Members: undefined
	Groups: undefined
	Group: { groupId: string }
}

export const membersRoutes: Routes<MembersParams> = {
	Members: { screen: MembersScreen, path: "admin/members", title: "admin.members.title" },
	Groups: { screen: GroupsScreen, path: "admin/groups", title: "admin.groups.title" },
	Group: { screen: GroupScreen, path: "admin/group/:groupId", title: "admin.groups.title" }
}
