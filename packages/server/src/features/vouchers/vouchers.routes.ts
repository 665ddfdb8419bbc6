import type { Routes } from "@/platform/routing"

export const voucherRoutes: Routes = {}
