import type { RouteTable } from "./route"

export const healthRoutes = {
	checkHealth: { method: "GET", path: "/health", scope: "open", sends: "application/json" },
	checkReady: { method: "GET", path: "/ready", scope: "open", sends: "application/json" }
} as const satisfies RouteTable
