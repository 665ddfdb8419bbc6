import type { auditRoutes } from "@bcs/shared/api/audit"
import { dateInJapan } from "@bcs/shared/rules/japanTime"
import { attachmentHeaders } from "@/platform/attachment"
import type { Handlers } from "@/platform/routing"
import { exportAudit } from "./exportAudit"
import { listAudit } from "./readAudit"

export const auditHandlers: Handlers<typeof auditRoutes> = {
	listAudit: ({ context, query }) => listAudit(context, query),
	exportAudit: async ({ context, query, reply }) => {
		const csv = await exportAudit(context, query)

		return reply.headers(attachmentHeaders(`audit-${dateInJapan(context.now())}.csv`, "text/csv; charset=utf-8")).send(csv)
	}
}
