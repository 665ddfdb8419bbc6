import type { Rewind, RewindBody } from "@bcs/shared/api/rewind"
import { ApiError } from "@bcs/shared/errors"
import { DEFAULT_REWIND_REASON } from "@bcs/shared/rules/restoration"
import { recordAudit } from "@/core/audit/recordAudit"
import { changeTree } from "@/core/tree/changeTree"
import { requireItem } from "@/core/tree/items.queries"
import type { RequestContext } from "@/platform/context"
import { planRewind } from "./planRewind"
import { requireRewindRight } from "./previewRewind"
import { markJournal } from "./reach"
import { writeRewind } from "./writeRewind"

/** Plans again under the lock, with today's rights, and goes ahead only if that is what was previewed. Safe to repeat. */
export function applyRewind(context: RequestContext, folderId: string, { planId, reason }: RewindBody): Promise<Rewind> {
	return changeTree(context, "exclusive", async change => {
		const { db, caller, now } = change

		await requireItem(change, "folder", folderId, "edit")

		const previewed = await db
			.selectFrom("rewinds")
			.selectAll()
			.where(eb => eb.and({ id: planId, folderId, userId: caller.userId }))
			.executeTakeFirstOrThrow(() => new ApiError("not_found"))

		const { name } = await requireRewindRight(change, previewed)

		if (previewed.appliedAt) {
			return { id: planId }
		}

		const plan = await planRewind(change, previewed)

		if (plan.fingerprint !== previewed.fingerprint) {
			throw new ApiError("stale")
		}

		const firstChangeId = await markJournal(change)

		await writeRewind(change, plan, reason || DEFAULT_REWIND_REASON)

		await db
			.updateTable("rewinds")
			.set({ appliedAt: now(), firstChangeId, lastChangeId: await markJournal(change) })
			.where("id", "=", planId)
			.execute()

		const { moment, onlyUserId, onlyDeviceId, undoesId } = previewed
		const detail = { name, rewindId: planId, moment, onlyUserId, onlyDeviceId, undoesId, counts: plan.totals.counts, reason }

		await recordAudit(change, "rewind", { type: "folder", id: folderId }, detail)

		return { id: planId }
	})
}
