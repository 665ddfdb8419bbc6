import type { Routes } from "@/platform/routing"

export const networkRoutes: Routes = {}
