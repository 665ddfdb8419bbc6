import type { PlanOptions, RewindPreview, RewindPreviewBody } from "@bcs/shared/api/rewind"
import { ApiError } from "@bcs/shared/errors"
import { rankOf } from "@bcs/shared/rules/rights"
import { sql } from "kysely"
import { holdLockedFolder } from "@/core/access/markedFolders"
import { requireItem } from "@/core/tree/items.queries"
import type { RequestContext } from "@/platform/context"
import { storePlanLines } from "./planLines"
import { planRewind } from "./planRewind"
import { markJournal, type RewindRequest } from "./reach"

type Wanted = Omit<RewindRequest, "horizon" | "exceptIds">

async function isOwnWork({ db, caller }: RequestContext, { onlyUserId, onlyDeviceId, undoesId }: Wanted): Promise<boolean> {
	const { rows } = await sql`
		select from devices where id = ${onlyDeviceId} and user_id = ${caller.userId}
		union all
		select from rewinds where id = ${undoesId} and user_id = ${caller.userId}`.execute(db)

	return onlyUserId === caller.userId || rows.length > 0
}

/** A manager of the folder rewinds anyone's changes. Edit is enough for one's own. */
export async function requireRewindRight(context: RequestContext, wanted: Wanted): Promise<{ name: string }> {
	const folder = await requireItem(context, "folder", wanted.folderId, "edit")

	if (folder.rank < rankOf("manage") && !(await isOwnWork(context, wanted))) {
		throw new ApiError("forbidden")
	}

	return folder
}

/** Reads one snapshot and takes no lock, so colleagues keep working meanwhile. */
function preview(context: RequestContext, wanted: Wanted, { except = [], limit = Infinity }: PlanOptions): Promise<RewindPreview> {
	const { caller, now } = context

	return context.db
		.transaction()
		.setIsolationLevel("repeatable read")
		.execute(async db => {
			const request = { ...wanted, exceptIds: except, horizon: await markJournal({ db, caller }) }

			await requireRewindRight({ ...context, db }, wanted)

			const { tree, totals, fingerprint } = await planRewind({ db, caller }, request)

			const { id } = await db
				.insertInto("rewinds")
				.values({ ...request, orgId: caller.orgId, userId: caller.userId, fingerprint, previewedAt: now() })
				.returning("id")
				.executeTakeFirstOrThrow()

			return {
				planId: id,
				folderId: wanted.folderId,
				leavesOutMarked: await holdLockedFolder({ db, caller }, [wanted.folderId], { inTrash: true }),
				...totals,
				...(await storePlanLines(db, id, tree, { exceptIds: except, limit }))
			}
		})
}

export function previewRewind(
	context: RequestContext,
	folderId: string,
	{ at, userId, deviceId, ...options }: RewindPreviewBody
): Promise<RewindPreview> {
	return preview(context, { folderId, moment: at, onlyUserId: userId ?? null, onlyDeviceId: deviceId ?? null, undoesId: null }, options)
}

export async function previewUndo(context: RequestContext, rewindId: string, options: PlanOptions): Promise<RewindPreview> {
	const { folderId } = await context.db
		.selectFrom("rewinds")
		.select("folderId")
		.where(eb => eb.and({ id: rewindId, orgId: context.caller.orgId }))
		.where("appliedAt", "is not", null)
		.executeTakeFirstOrThrow(() => new ApiError("not_found"))

	return preview(context, { folderId, moment: null, onlyUserId: null, onlyDeviceId: null, undoesId: rewindId }, options)
}
