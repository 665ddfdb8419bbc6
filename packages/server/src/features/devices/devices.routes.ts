import { idParams, pageOf } from "@bcs/shared/api/common"
import { device, devicesQuery, renameDeviceBody } from "@bcs/shared/api/devices"
import { changeAccess } from "@/core/gate/changeAccess"
import type { Routes } from "@/platform/routing"
import { decideDevice, renameOwnDevice } from "./decideDevice"
import { listDevices } from "./devices.queries"

export const deviceRoutes: Routes = {
	member(app) {
		app.patch("/me/device", { schema: { body: renameDeviceBody, response: { 200: device } } }, ({ context, body }) =>
			renameOwnDevice(context, body.name)
		)
	},

	admin(app) {
		app.get("/devices", { schema: { querystring: devicesQuery, response: { 200: pageOf(device) } } }, ({ context, query }) =>
			listDevices(context, query)
		)

		for (const decision of ["approve", "reject", "revoke"] as const) {
			app.post(`/devices/:id/${decision}`, { schema: { params: idParams, response: { 200: device } } }, ({ context, params }) =>
				changeAccess(context, change => decideDevice(change, params.id, decision))
			)
		}
	}
}
