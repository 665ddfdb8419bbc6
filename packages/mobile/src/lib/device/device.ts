import { deviceName, manufacturer, modelName, osName, osVersion } from "expo-device"

export type DeviceFacts = { deviceName: string; model: string; os: string }

/** What an administrator sees when deciding on this device. */
export function describeDevice(): DeviceFacts {
	const model = modelName ?? manufacturer ?? "Phone"

	return { deviceName: (deviceName?.trim() || model).slice(0, 100), model, os: [osName, osVersion].filter(Boolean).join(" ") }
}
