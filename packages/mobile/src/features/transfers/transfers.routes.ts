import type { Routes } from "@/lib/navigation"
import { TransfersScreen } from "./screens/transfers"

export type TransfersParams = { Transfers: undefined }

export const transfersRoutes: Routes<TransfersParams> = {
	Transfers: { screen: TransfersScreen, path: "transfers", title: "transfers.title" }
}
