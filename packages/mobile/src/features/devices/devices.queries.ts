import { type Device, type DevicesQuery, MAX_APPROVED_AT_ONCE } from "@bcs/shared/api/devices"
import { MAX_PAGE_SIZE } from "@bcs/shared/rules/limits"
import { chunk } from "es-toolkit/array/chunk"
import { api } from "@/lib/api/client"
import { allItems, itemsOf, type PagedItems, usePagedItems } from "@/lib/api/queries"

export type Decision = "approve" | "reject" | "revoke"

const PENDING_POLL_MS = 5000

export function useDevices(query: Pick<DevicesQuery, "status" | "q">): PagedItems<Device> {
	return usePagedItems("listDevices", { query })
}

export function useDevicesOf(userId: string): PagedItems<Device> {
	return usePagedItems("listDevices", { query: { userId } }, { everyPage: true })
}

export function fetchPendingDevices(): Promise<Device[]> {
	return allItems(itemsOf("listDevices", { query: { status: "pending", limit: MAX_PAGE_SIZE } }))
}

export async function approveDevices(allIds: string[]): Promise<void> {
	for (const ids of chunk(allIds, MAX_APPROVED_AT_ONCE)) {
		await api.approveDevices({ body: { ids } })
	}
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
