import type { Grant } from "@bcs/shared/api/grants"
import { rankOf } from "@bcs/shared/rules/rights"
import type { TreeChange } from "@/core/tree/changeTree"
import type { Actor } from "@/platform/context"

/** Sets these grants on a folder, and leaves its others. */
export async function writeGrants({ db, caller }: TreeChange<Actor>, folderId: string, grants: Omit<Grant, "name">[]): Promise<void> {
	await db
		.insertInto("folderGrants")
		.values(
			grants.map(({ principalType, principalId, level }) => ({
				orgId: caller.orgId,
				folderId,
				userId: principalType === "user" ? principalId : null,
				groupId: principalType === "group" ? principalId : null,
				rank: rankOf(level)
			}))
		)
		.onConflict(conflict => conflict.columns(["folderId", "principalId"]).doUpdateSet(eb => ({ rank: eb.ref("excluded.rank") })))
		.execute()
}
