import type { Routes } from "@/lib/navigation"

export type FilesParams = Record<never, never>

export const filesRoutes: Routes<FilesParams> = {}
