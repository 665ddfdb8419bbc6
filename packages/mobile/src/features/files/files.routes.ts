import { FileScreen } from "@/features/files/screens/file"
import { RecentScreen } from "@/features/files/screens/recent"
import { SharedWithMeScreen } from "@/features/shares/screens/sharedWithMe"
import type { Routes } from "@/lib/navigation"

export type FilesParams = { File: { fileId: string }; Recent: undefined; SharedWithMe: undefined }

export const filesRoutes: Routes<FilesParams> = {
	File: { screen: FileScreen, path: "file/:fileId", title: "files.fileTitle" },
	Recent: { screen: RecentScreen, path: "recent", title: "files.recent.title" },
	SharedWithMe: { screen: SharedWithMeScreen, path: "shared-with-me", title: "files.share.withMe" }
}
