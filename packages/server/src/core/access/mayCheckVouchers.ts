import type { Viewer } from "@/platform/context"

/** Whether "checked by accounting" is this member's to set, on the vouchers that they can edit. */
export function mayCheckVouchers(viewer: Viewer, organisation: { accountingGroupId: string }): boolean {
	return viewer.role === "admin" || viewer.principalIds.includes(organisation.accountingGroupId)
}
