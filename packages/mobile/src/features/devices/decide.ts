import type { Device } from "@bcs/shared/api/devices"
import { approveDevices, decideOnDevice, type Decision, fetchPendingDevices } from "@/features/devices/devices.queries"
import { t } from "@/lib/i18n/i18n"
import { attempt, confirm, showError } from "@/ui/overlay/dialogs"

const DECISIONS: Record<Device["status"], Decision[]> = {
	pending: ["approve", "reject"],
	approved: ["revoke"],
	rejected: ["approve"],
	revoked: ["approve"]
}

export function decisionsFor({ status, user }: Device): Decision[] {
	return DECISIONS[status].filter(decision => decision !== "approve" || !user.disabled)
}

export async function decide(device: Device, decision: Decision): Promise<void> {
	const names = { name: device.name, member: device.user.displayName }

	// Letting a stolen phone back in, or shutting out a working one, is worth a second look.
	if (device.status !== "pending") {
		const question = decision === "revoke" ? "revoke" : "approveAgain"

		const agreed = await confirm({
			title: t(`admin.devices.${question}Title`, names),
			message: t(`admin.devices.${question}Message`, names),
			confirmLabel: t(`admin.devices.${decision}`),
			destructive: decision === "revoke"
		})

		if (!agreed) {
			return
		}
	}

	await attempt(() => decideOnDevice(device.id, decision), t(`admin.devices.decided.${decision}`))
}

export function approveChosen(ids: string[]): Promise<boolean> {
	return attempt(() => approveDevices(ids), t("admin.devices.decided.approve"))
}

/** Every page of them, as they stand when the question is asked. One that asks for approval meanwhile is not let in unseen. */
export async function approveAll(): Promise<void> {
	const devices = await fetchPendingDevices().catch(showError)

	if (!devices?.length) {
		return
	}

	const unused = devices.filter(device => device.lastSeenAt === null).length

	const agreed = await confirm({
		title: t("admin.devices.approveAllTitle", { count: devices.length }),
		message: unused > 0 ? t("admin.devices.approveAllNew", { count: unused }) : t("admin.devices.approveAllKnown"),
		confirmLabel: t("admin.devices.approve")
	})

	if (agreed) {
		await approveChosen(devices.map(device => device.id))
	}
}
