import { levelOf } from "@bcs/shared/rules/rights"
import { sql } from "kysely"
import { underDeletion } from "@/core/access/access"
import { writeGrants } from "@/core/access/writeGrants"
import { recordAudit } from "@/core/audit/recordAudit"
import { organisationOf } from "@/core/organisation"
import { changeTree } from "@/core/tree/changeTree"
import type { Context } from "@/platform/context"

/**
 * Takes away the grants of a member or group that is being removed. A folder with no grant would inherit its parent's,
 * so one that loses its last gets "Everyone: none", and stays closed.
 */
export function dropGrants(context: Context, principalId: string, where: "everywhere" | "onDeletedFolders"): Promise<void> {
	return changeTree(context, "exclusive", async change => {
		const { everyoneGroupId } = await organisationOf(change)

		const grants = await change.db
			.selectFrom("folderGrants as own")
			.innerJoin("folders as place", "place.id", "own.folderId")
			.innerJoin("items as item", "item.id", "own.folderId")
			.leftJoin("groups", "groups.id", "own.groupId")
			.leftJoin("users", "users.id", "own.userId")
			.select(["item.id", "item.name", "own.rank", sql<string>`coalesce(groups.name, users.display_name)`.as("principal")])
			.select(sql<boolean>`(select count(*) = 1 from folder_grants where folder_id = item.id)`.as("isLast"))
			.where("own.principalId", "=", principalId)
			.$if(where === "onDeletedFolders", all => all.where(underDeletion()))
			.execute()

		for (const { id, name, rank, principal, isLast } of grants) {
			if (isLast) {
				await writeGrants(change, id, [{ principalType: "group", principalId: everyoneGroupId, level: "none" }])
			}

			await change.db
				.deleteFrom("folderGrants")
				.where(eb => eb.and({ folderId: id, principalId }))
				.execute()
			await recordAudit(change, "grant_change", { type: "folder", id }, { name, principal, before: levelOf(rank), after: null })
		}
	})
}
