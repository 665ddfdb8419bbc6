import { ApiError } from "@bcs/shared/errors"
import { sql } from "kysely"
import type { Context, Viewer } from "@/platform/context"

/** For a query that has `users` in it: the member's id and their groups' ids. */
export const principalIds = sql<string[]>`users.id || array(select group_id from group_members where user_id = users.id)`

/** Another member's rights, to ask the access check what they would see on a company network. */
export async function viewerOf({ db, caller }: Context, userId: string): Promise<Viewer> {
	return db
		.selectFrom("users")
		.innerJoin("organisations", "organisations.id", "users.orgId")
		.select(["users.id as userId", "users.orgId", "users.role", "organisations.rootFolderId", principalIds.as("principalIds")])
		.select(sql<boolean>`false`.as("marksLocked"))
		.where("users.id", "=", userId)
		.where("users.orgId", "=", caller.orgId)
		.executeTakeFirstOrThrow(() => new ApiError("not_found"))
}
