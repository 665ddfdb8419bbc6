import type { Routes } from "@/platform/routing"

export const previewRoutes: Routes = {}
