import type { Routes } from "@/platform/routing"

export const cardRoutes: Routes = {}
