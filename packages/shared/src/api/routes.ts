import { accountRoutes } from "./accounts"
import { alertRoutes } from "./alerts"
import { archiveRoutes } from "./archive"
import { auditRoutes } from "./audit"
import { batchRoutes } from "./batches"
import { cardRoutes } from "./cards"
import { counterpartyRoutes } from "./counterparties"
import { deviceRoutes } from "./devices"
import { fileRoutes } from "./files"
import { grantRoutes } from "./grants"
import { healthRoutes } from "./health"
import { memberRoutes } from "./members"
import { networkRoutes } from "./networks"
import { previewRoutes } from "./previews"
import { rewindRoutes } from "./rewind"
import { searchRoutes } from "./search"
import { shareRoutes } from "./shares"
import { supportRoutes } from "./support"
import { trashRoutes } from "./trash"
import { tusRoutes } from "./tus"
import { uploadRoutes } from "./uploads"
import { usageRoutes } from "./usage"
import { voucherRoutes } from "./vouchers"

/** Every route, by name. The server mounts this table, the fake implements it, and the app calls through it. */
export const routes = {
	...accountRoutes,
	...alertRoutes,
	...archiveRoutes,
	...auditRoutes,
	...batchRoutes,
	...cardRoutes,
	...counterpartyRoutes,
	...deviceRoutes,
	...fileRoutes,
	...grantRoutes,
	...healthRoutes,
	...memberRoutes,
	...networkRoutes,
	...previewRoutes,
	...rewindRoutes,
	...searchRoutes,
	...shareRoutes,
	...supportRoutes,
	...trashRoutes,
	...tusRoutes,
	...uploadRoutes,
	...usageRoutes,
	...voucherRoutes
}

export type Routes = typeof routes
export type RouteName = keyof Routes
