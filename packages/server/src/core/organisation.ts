import type { Selectable } from "kysely"
import type { Context } from "@/platform/context"
import type { Tables } from "@/platform/database/db"

export function organisationOf({ db, caller }: Context): Promise<Selectable<Tables["organisations"]>> {
	return db.selectFrom("organisations").selectAll().where("id", "=", caller.orgId).executeTakeFirstOrThrow()
}
