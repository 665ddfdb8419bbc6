import { RewindScreen } from "@/features/rewind/screens/rewind"
import { RewindPreviewScreen } from "@/features/rewind/screens/rewindPreview"
import { UndoRewindScreen } from "@/features/rewind/screens/undoRewind"
import type { Routes } from "@/lib/navigation"

export type RewindParams = {
	Rewind: { folderId: string }
	/** The member and the device are those that the rewind can be narrowed to. */
	RewindPreview: { folderId: string; at: string; userId?: string; deviceId?: string }
	UndoRewind: { rewindId: string }
}

export const rewindRoutes: Routes<RewindParams> = {
	Rewind: { screen: RewindScreen, path: "rewind/:folderId", title: "trash.rewind.title" },
	RewindPreview: { screen: RewindPreviewScreen, path: "rewind/:folderId/preview", title: "trash.rewind.previewTitle" },
	UndoRewind: { screen: UndoRewindScreen, path: "rewinds/:rewindId/undo", title: "trash.rewind.undoTitle" }
}
