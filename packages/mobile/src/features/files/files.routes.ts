import { FileScreen } from "@/features/files/screens/file"
import { SharedWithMeScreen } from "@/features/shares/screens/sharedWithMe"
import type { Routes } from "@/lib/navigation"

export type FilesParams = { File: { fileId: string }; SharedWithMe: undefined }

export const filesRoutes: Routes<FilesParams> = {
	File: { screen: FileScreen, path: "file/:fileId", title: "files.fileTitle" },
	SharedWithMe: { screen: SharedWithMeScreen, path: "shared-with-me", title: "files.share.withMe" }
}
