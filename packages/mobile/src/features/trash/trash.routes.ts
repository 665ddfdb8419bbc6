import type { TrashKind } from "@bcs/shared/api/trash"
import { type RewindParams, rewindRoutes } from "@/features/rewind/rewind.routes"
import { TrashScreen } from "@/features/trash/screens/trash"
import { TrashItemScreen } from "@/features/trash/screens/trashItem"
import type { Routes } from "@/lib/navigation"

export type TrashParams = RewindParams & { Trash: undefined; TrashItem: { kind: TrashKind; id: string } }

export const trashRoutes: Routes<TrashParams> = {
	Trash: { screen: TrashScreen, path: "trash", title: "trash.title" },
	TrashItem: { screen: TrashItemScreen, path: "trash/:kind/:id", title: "trash.title" },
	...rewindRoutes
}
