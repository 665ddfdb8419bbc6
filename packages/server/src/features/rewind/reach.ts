import { sql, type RawBuilder, type Selectable, type SqlBool } from "kysely"
import type { Reader } from "@/core/access/access"
import type { Tables } from "@/platform/database/db"

export type RewindRequest = Pick<
	Selectable<Tables["rewinds"]>,
	"folderId" | "moment" | "onlyUserId" | "onlyDeviceId" | "undoesId" | "horizon" | "exceptIds"
>

/** A place in the journal. */
export type Stamp = { id: number; at: string }

/** The stretch of the journal that a rewind looks at, and whose changes in it are taken back. */
export type Reach = Pick<RewindRequest, "moment" | "onlyUserId" | "onlyDeviceId" | "undoesId" | "horizon"> & {
	/** For an undo, where the rewind that it undoes began. */
	fromChangeId: number | null
}

export type AppliedRewind = Reach & { id: string; appliedAt: string; firstChangeId: number; lastChangeId: number }

/** The organisation's rewinds, the latest first. */
export async function appliedRewinds({ db, caller }: Reader): Promise<AppliedRewind[]> {
	const { rows } = await sql<AppliedRewind>`
		select id, moment, only_user_id, only_device_id, undoes_id, horizon, applied_at, first_change_id, last_change_id,
			(select first_change_id from rewinds where id = rewind.undoes_id) as from_change_id
		from rewinds rewind where org_id = ${caller.orgId} and applied_at is not null order by first_change_id desc`.execute(db)

	return rows
}

export function reachOf(request: RewindRequest, rewinds: AppliedRewind[]): Reach {
	const { moment, onlyUserId, onlyDeviceId, undoesId, horizon } = request
	const fromChangeId = rewinds.find(rewind => rewind.id === undoesId)?.firstChangeId ?? null

	// In the form in which the database gives times, so that they compare as text.
	return { moment: moment && new Date(moment).toISOString(), onlyUserId, onlyDeviceId, undoesId, horizon, fromChangeId }
}

export function reaches({ moment, fromChangeId }: Reach, { id, at }: Stamp): boolean {
	return moment === null ? id >= (fromChangeId ?? Infinity) : at > moment
}

/** `reaches`, for a row of the journal named `change`. */
export function withinReach({ moment, fromChangeId }: Reach): RawBuilder<SqlBool> {
	return moment === null ? sql`change.id >= ${fromChangeId}` : sql`change.at > ${moment}`
}

/** Whether a change that a member made, and no rewind, is taken back. */
export function takesBack(reach: Reach, change: Stamp & { userId: string | null; deviceId: string | null }): boolean {
	return (
		reach.undoesId === null &&
		reaches(reach, change) &&
		change.id <= reach.horizon &&
		(reach.onlyUserId === null || reach.onlyUserId === change.userId) &&
		(reach.onlyDeviceId === null || reach.onlyDeviceId === change.deviceId)
	)
}

/** `takesBack`, for a row of the journal named `change`. */
export function takenBackBy(reach: Reach): RawBuilder<SqlBool> {
	return sql`(
		${withinReach(reach)} and change.id <= ${reach.horizon}
		and ${reach.onlyUserId ? sql`change.user_id = ${reach.onlyUserId}` : sql`true`}
		and ${reach.onlyDeviceId ? sql`change.device_id = ${reach.onlyDeviceId}` : sql`true`}
	)`
}

export function stampOf({ firstChangeId, appliedAt }: AppliedRewind): Stamp {
	return { id: firstChangeId, at: appliedAt }
}

/** A rewind is nobody's work, so only its undo or a rewind of everyone's changes takes it back. */
export function cancels(reach: Reach, rewind: AppliedRewind): boolean {
	return reach.undoesId === rewind.id || takesBack(reach, { ...stampOf(rewind), userId: null, deviceId: null })
}

/** The next id of the journal, which it then skips. It puts previews and rewinds in order with the changes, and with each other. */
export async function markJournal({ db }: Reader): Promise<number> {
	const mark = sql<number>`nextval(pg_get_serial_sequence('changes', 'id'))`

	return (await db.selectNoFrom(mark.as("id")).executeTakeFirstOrThrow()).id
}
