import { ViewerScreen } from "@/features/viewer/screens/viewer"
import type { Routes } from "@/lib/navigation"

/** `folderId`, `search` and its `scope` name the list whose other pictures and PDFs are a swipe away. */
export type ViewerParams = { Viewer: { fileId: string; folderId?: string; search?: string; scope?: "all" | "folder" } }

export const viewerRoutes: Routes<ViewerParams> = {
	Viewer: { screen: ViewerScreen, path: "view/:fileId", title: "files.fileTitle" }
}
