import type { auditRoutes } from "@bcs/shared/api/audit"
import { dateInJapan } from "@bcs/shared/rules/japanTime"
import { sendExport } from "@/core/audit/sendExport"
import type { Handlers } from "@/platform/routing"
import { exportAudit } from "./exportAudit"
import { listAudit } from "./readAudit"

export const auditHandlers: Handlers<typeof auditRoutes> = {
	listAudit: ({ context, query }) => listAudit(context, query),
	exportAudit: async ({ context, query, reply }) => {
		const csv = await exportAudit(context, query)

		return sendExport(reply, `audit-${dateInJapan(context.now())}.csv`, "text/csv; charset=utf-8", csv)
	}
}
