import { accountRoutes } from "@/features/accounts/accounts.routes"
import { auditRoutes } from "@/features/audit/audit.routes"
import { cardRoutes } from "@/features/cards/cards.routes"
import { deviceRoutes } from "@/features/devices/devices.routes"
import { fileRoutes } from "@/features/files/files.routes"
import { memberRoutes } from "@/features/members/members.routes"
import { networkRoutes } from "@/features/networks/networks.routes"
import { previewRoutes } from "@/features/previews/previews.routes"
import { rewindRoutes } from "@/features/rewind/rewind.routes"
import { rightsRoutes } from "@/features/rights/rights.routes"
import { shareRoutes } from "@/features/shares/shares.routes"
import { supportRoutes } from "@/features/support/support.routes"
import { trashRoutes } from "@/features/trash/trash.routes"
import { voucherRoutes } from "@/features/vouchers/vouchers.routes"
import type { Routes } from "@/platform/routing"
import { healthRoutes } from "./health.routes"

export const routes: Routes[] = [
	healthRoutes,
	accountRoutes,
	auditRoutes,
	cardRoutes,
	deviceRoutes,
	fileRoutes,
	memberRoutes,
	networkRoutes,
	previewRoutes,
	rewindRoutes,
	rightsRoutes,
	shareRoutes,
	supportRoutes,
	trashRoutes,
	voucherRoutes
]
