import type { deviceRoutes } from "@bcs/shared/api/devices"
import { changeAccess } from "@/core/gate/changeAccess"
import type { Handlers } from "@/platform/routing"
import { decideDevice, renameOwnDevice } from "./decideDevice"
import { listDevices } from "./devices.queries"

export const deviceHandlers: Handlers<typeof deviceRoutes> = {
	renameOwnDevice: ({ context, body }) => renameOwnDevice(context, body.name),
	listDevices: ({ context, query }) => listDevices(context, query),
	approveDevice: ({ context, params }) => changeAccess(context, change => decideDevice(change, params.id, "approve")),
	rejectDevice: ({ context, params }) => changeAccess(context, change => decideDevice(change, params.id, "reject")),
	revokeDevice: ({ context, params }) => changeAccess(context, change => decideDevice(change, params.id, "revoke"))
}
