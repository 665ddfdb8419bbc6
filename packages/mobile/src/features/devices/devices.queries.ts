import type { Device, DevicesQuery } from "@bcs/shared/api/devices"
import { api } from "@/lib/api/client"
import { type PagedItems, usePagedItems } from "@/lib/api/queries"

export type Decision = "approve" | "reject" | "revoke"

const PENDING_POLL_MS = 5000

export function useDevices(status: DevicesQuery["status"]): PagedItems<Device> {
	return usePagedItems("listDevices", { query: { status } })
}

export function usePendingDevices(): PagedItems<Device> {
	return usePagedItems("listDevices", { query: { status: "pending" } }, { pollEvery: () => PENDING_POLL_MS })
}

export function decideOnDevice(id: string, decision: Decision): Promise<Device> {
	return api[`${decision}Device`]({ params: { id } })
}

export function renameOwnDevice(name: string): Promise<Device> {
	return api.renameOwnDevice({ body: { name } })
}
