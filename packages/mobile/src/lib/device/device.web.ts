import type { DeviceFacts } from "@/lib/device/device"

// expo-device does not name the browser. The order matters: each one's user agent also names those after it.
const BROWSERS = { Edge: /Edg\w*\//, Firefox: /Firefox|FxiOS/, Chrome: /Chrome|CriOS/, Safari: /Safari/ }
const SYSTEMS = { iOS: /iPhone|iPad/, Android: /Android/, Windows: /Windows/, macOS: /Mac OS/, ChromeOS: /CrOS/, Linux: /Linux/ }

function firstNamed(patterns: Record<string, RegExp>): string | undefined {
	return Object.entries(patterns).find(([, pattern]) => pattern.test(navigator.userAgent))?.[0]
}

export function describeDevice(): DeviceFacts {
	const model = firstNamed(BROWSERS) ?? "Browser"
	const os = firstNamed(SYSTEMS) ?? ""

	return { deviceName: os ? `${model} (${os})` : model, model, os }
}
