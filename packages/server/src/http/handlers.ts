import type { Routes } from "@bcs/shared/api/routes"
import { accountHandlers } from "@/features/accounts/accounts.routes"
import { alertHandlers } from "@/features/alerts/alerts.routes"
import { archiveHandlers } from "@/features/archive/archive.routes"
import { auditHandlers } from "@/features/audit/audit.routes"
import { batchHandlers } from "@/features/batches/batches.routes"
import { cardHandlers } from "@/features/cards/cards.routes"
import { deviceHandlers } from "@/features/devices/devices.routes"
import { fileHandlers } from "@/features/files/files.routes"
import { memberHandlers } from "@/features/members/members.routes"
import { networkHandlers } from "@/features/networks/networks.routes"
import { previewHandlers } from "@/features/previews/previews.routes"
import { rewindHandlers } from "@/features/rewind/rewind.routes"
import { grantHandlers } from "@/features/rights/rights.routes"
import { searchHandlers } from "@/features/search/search.routes"
import { shareHandlers } from "@/features/shares/shares.routes"
import { supportHandlers } from "@/features/support/support.routes"
import { trashHandlers } from "@/features/trash/trash.routes"
import { tusHandlers } from "@/features/tus/tus.routes"
import { uploadHandlers } from "@/features/uploads/uploads.routes"
import { usageHandlers } from "@/features/usage/usage.routes"
import { counterpartyHandlers } from "@/features/vouchers/counterparties.routes"
import { voucherHandlers } from "@/features/vouchers/vouchers.routes"
import type { Handlers } from "@/platform/routing"
import { healthHandlers } from "./health.routes"

export const handlers: Handlers<Routes> = {
	...accountHandlers,
	...alertHandlers,
	...archiveHandlers,
	...auditHandlers,
	...batchHandlers,
	...cardHandlers,
	...counterpartyHandlers,
	...deviceHandlers,
	...fileHandlers,
	...grantHandlers,
	...healthHandlers,
	...memberHandlers,
	...networkHandlers,
	...previewHandlers,
	...rewindHandlers,
	...searchHandlers,
	...shareHandlers,
	...supportHandlers,
	...trashHandlers,
	...tusHandlers,
	...uploadHandlers,
	...usageHandlers,
	...voucherHandlers
}
