import type { Routes } from "@/lib/navigation"

export type AdminParams = Record<never, never>

export const adminRoutes: Routes<AdminParams> = {}
