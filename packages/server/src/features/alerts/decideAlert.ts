import type { Alert } from "@bcs/shared/api/alerts"
import type { PlanOptions, RewindPreview } from "@bcs/shared/api/rewind"
import { ApiError } from "@bcs/shared/errors"
import { subMilliseconds } from "date-fns"
import { recordAudit } from "@/core/audit/recordAudit"
import { previewRewind } from "@/features/rewind/previewRewind"
import { inTransaction, type RequestContext } from "@/platform/context"
import { requireAlert } from "./alerts.queries"

/** Closes an alert without undoing anything, which also ends its hold. Safe to repeat. */
export function dismissAlert(context: RequestContext, id: string): Promise<Alert> {
	return inTransaction(context, async change => {
		const { user, device } = await requireAlert(change, id)
		const outcome = device.status === "revoked" ? "revoked" : "intended"

		const closed = await change.db
			.updateTable("alerts")
			.set({ outcome, closedBy: change.caller.userId, closedAt: change.now() })
			.where("id", "=", id)
			.where("closedAt", "is", null)
			.returning("id")
			.executeTakeFirst()

		if (closed) {
			await recordAudit(
				change,
				"alert_dismiss",
				{ type: "alert", id },
				{ name: device.name, member: user.displayName, deviceStatus: device.status }
			)
		}

		return requireAlert(change, id)
	})
}

/** Plans to take back all that the device has changed since the alert began. Applying the plan closes the alert, by a trigger. */
export async function previewAlertRewind(context: RequestContext, id: string, options: PlanOptions): Promise<RewindPreview> {
	const { kind, device, from } = await requireAlert(context, id)

	if (kind === "mass_download") {
		throw new ApiError("wrong_state", {}, "Downloads cannot be undone.")
	}

	return previewRewind(context, context.caller.rootFolderId, {
		...options,
		at: subMilliseconds(from, 1).toISOString(),
		deviceId: device.id
	})
}
