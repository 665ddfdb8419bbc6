import type { Routes } from "@/lib/navigation"
import { FolderRightsScreen } from "./screens/folderRights"

export type RightsParams = {
	FolderRights: { folderId: string }
}

export const rightsRoutes: Routes<RightsParams> = {
	FolderRights: { screen: FolderRightsScreen, path: "rights/:folderId", title: "admin.rights.title" }
}
