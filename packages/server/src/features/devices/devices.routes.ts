import type { deviceRoutes } from "@bcs/shared/api/devices"
import { changeAccess } from "@/core/gate/changeAccess"
import type { Handlers } from "@/platform/routing"
import { approveDevices, decideDevice, renameOwnDevice } from "./decideDevice"
import { listDevices } from "./devices.queries"

export const deviceHandlers: Handlers<typeof deviceRoutes> = {
	renameOwnDevice: ({ context, body }) => renameOwnDevice(context, body.name),
	listDevices: ({ context, query }) => listDevices(context, query),
	approveDevices: ({ context, body }) => changeAccess(context, change => approveDevices(change, body.ids)),
	approveDevice: ({ context, params }) => changeAccess(context, change => decideDevice(change, params.id, "approve")),
	rejectDevice: ({ context, params }) => changeAccess(context, change => decideDevice(change, params.id, "reject")),
	revokeDevice: ({ context, params }) => changeAccess(context, change => decideDevice(change, params.id, "revoke"))
}
