import type { writeGrants } from "@/core/access/writeGrants"

type Groups = { accountingGroupId: string; voucherReadersGroupId: string }

/** What the built-in groups hold on the vouchers folder, and on each member's folder in it. */
export function voucherGrants({ accountingGroupId, voucherReadersGroupId }: Groups): Parameters<typeof writeGrants>[2] {
	return [
		{ principalType: "group", principalId: accountingGroupId, level: "edit" },
		{ principalType: "group", principalId: voucherReadersGroupId, level: "view" }
	]
}
