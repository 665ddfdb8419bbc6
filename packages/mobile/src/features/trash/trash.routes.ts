import type { Routes } from "@/lib/navigation"

export type TrashParams = Record<never, never>

export const trashRoutes: Routes<TrashParams> = {}
