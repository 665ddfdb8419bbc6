import type { Routes } from "@/lib/navigation"

export type NetworksParams = Record<never, never>

export const networksRoutes: Routes<NetworksParams> = {}
