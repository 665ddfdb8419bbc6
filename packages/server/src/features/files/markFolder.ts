import { ApiError, invalidField } from "@bcs/shared/errors"
import { indexRules, isCompanyNetwork } from "@bcs/shared/rules/networks"
import { recordAudit } from "@/core/audit/recordAudit"
import { termsOf } from "@/core/gate/ruleTerms"
import type { TreeChange } from "@/core/tree/changeTree"
import { requireItem } from "@/core/tree/items.queries"

/** Only from a company network: nobody lifts a mark from outside, or sets one that would keep everyone out. */
export async function markFolder(change: TreeChange, id: string, companyNetworksOnly: boolean): Promise<void> {
	const { db, caller, now } = change
	const folder = await requireItem(change, "folder", id, "edit")

	if (caller.role !== "admin") {
		throw new ApiError("forbidden")
	}

	if (folder.builtIn === "root") {
		throw invalidField("companyNetworksOnly", "root_not_markable")
	}

	if (!isCompanyNetwork(indexRules(await termsOf(db, caller.orgId)), caller.ip)) {
		throw new ApiError("company_network_required")
	}

	if (companyNetworksOnly !== (folder.markedAt !== null)) {
		await db
			.updateTable("folders")
			.set({ markedAt: companyNetworksOnly ? now() : null })
			.where("id", "=", id)
			.execute()

		await recordAudit(change, companyNetworksOnly ? "folder_mark" : "folder_unmark", { type: "folder", id }, { name: folder.name })
	}
}
