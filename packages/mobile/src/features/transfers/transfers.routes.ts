import type { Routes } from "@/lib/navigation"

export type TransfersParams = Record<never, never>

export const transfersRoutes: Routes<TransfersParams> = {}
