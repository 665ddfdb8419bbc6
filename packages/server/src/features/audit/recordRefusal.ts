import type { Context } from "@/platform/context"
import { recordAudit, type AuditTarget } from "./recordAudit"

export async function recordRefusal(
	context: Context,
	action: "refused" | "sign_in_refused",
	code: string,
	target: AuditTarget
): Promise<void> {
	await recordAudit(context, action, target, { code })
}
