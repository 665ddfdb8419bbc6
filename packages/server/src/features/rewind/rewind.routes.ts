import type { Routes } from "@/platform/routing"

export const rewindRoutes: Routes = {}
