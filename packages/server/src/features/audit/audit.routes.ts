import { auditEntry, auditFilter, auditQuery } from "@bcs/shared/api/audit"
import { pageOf } from "@bcs/shared/api/common"
import { dateInJapan } from "@bcs/shared/rules/japanTime"
import { attachmentHeaders } from "@/platform/attachment"
import type { Routes } from "@/platform/routing"
import { exportAudit, listAudit } from "./readAudit"

export const auditRoutes: Routes = {
	admin(app) {
		app.get("/audit", { schema: { querystring: auditQuery, response: { 200: pageOf(auditEntry) } } }, ({ context, query }) =>
			listAudit(context, query)
		)

		app.get("/audit/export.csv", { schema: { querystring: auditFilter } }, async ({ context, query }, reply) => {
			const csv = await exportAudit(context, query)

			return reply.headers(attachmentHeaders(`audit-${dateInJapan(context.now())}.csv`, "text/csv; charset=utf-8")).send(csv)
		})
	}
}
