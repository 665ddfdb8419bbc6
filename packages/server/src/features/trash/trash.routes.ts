import type { Routes } from "@/platform/routing"

export const trashRoutes: Routes = {}
