import type { Routes } from "@/lib/navigation"
import { AuditScreen } from "./screens/audit"
import { DevicesScreen } from "./screens/devices"
import { FolderRightsScreen } from "./screens/folderRights"
import { GroupScreen } from "./screens/group"
import { GroupsScreen } from "./screens/groups"
import { MembersScreen } from "./screens/members"

export type AdminParams = {
	Devices: undefined
	Members: undefined
	Groups: undefined
	Group: { groupId: string }
	FolderRights: { folderId: string }
	Audit: undefined
}

export const adminRoutes: Routes<AdminParams> = {
	Devices: { screen: DevicesScreen, path: "admin/devices", title: "admin.devices.title" },
	Members: { screen: MembersScreen, path: "admin/members", title: "admin.members.title" },
	Groups: { screen: GroupsScreen, path: "admin/groups", title: "admin.groups.title" },
	Group: { screen: GroupScreen, path: "admin/group/:groupId", title: "admin.groups.title" },
	FolderRights: { screen: FolderRightsScreen, path: "rights/:folderId", title: "admin.rights.title" },
	Audit: { screen: AuditScreen, path: "admin/audit", title: "audit.title" }
}
