import type { Routes } from "@/lib/navigation"

export type CardsParams = Record<never, never>

export const cardsRoutes: Routes<CardsParams> = {}
