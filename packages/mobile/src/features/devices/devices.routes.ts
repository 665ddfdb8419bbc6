import type { Routes } from "@/lib/navigation"
import { DevicesScreen } from "./screens/devices"

export type DevicesParams = {
	Devices: undefined
}

export const devicesRoutes: Routes<DevicesParams> = {
	Devices: { screen: DevicesScreen, path: "admin/devices", title: "admin.devices.title" }
}
