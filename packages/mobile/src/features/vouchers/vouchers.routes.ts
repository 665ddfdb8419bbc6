import type { Routes } from "@/lib/navigation"

export type VouchersParams = Record<never, never>

export const vouchersRoutes: Routes<VouchersParams> = {}
