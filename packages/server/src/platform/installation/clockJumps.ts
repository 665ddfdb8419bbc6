import { sql, type RawBuilder, type SqlBool } from "kysely"
import type { Logger } from "pino"
import type { Db } from "@/platform/database/db"

/** Time in which the server did not run gave nobody a chance to restore, so it is followed by this much time that does. */
const HOLD_MINUTES = 7 * 24 * 60

const thisMinute = sql`date_trunc('minute', now())`

/** The database's clock is over a day from its last minute of running, or from this machine's clock. */
function hasJumped(): RawBuilder<SqlBool> {
	return sql<SqlBool>`(
		greatest(now() - running_at, running_at - now(), now() - ${new Date()}::timestamptz, ${new Date()}::timestamptz - now()) > interval '1 day'
	)`
}

function holdText(minutes: number): string {
	return (
		"The clock jumped, or the server was stopped, by more than a day. " +
		`Purge waits for ${Math.ceil(minutes / 60)} more hours of running. If the clock is right, "bcs purge resume" ends the wait.`
	)
}

/** Why the clock forbids deleting, or null. It also sees a jump that `countMinute` has not yet recorded. */
export async function clockHold(ownerDb: Db): Promise<string | null> {
	const { jumped, holdMinutes } = await ownerDb
		.selectFrom("installation")
		.select([hasJumped().as("jumped"), "holdMinutes"])
		.executeTakeFirstOrThrow()

	return jumped || holdMinutes > 0 ? holdText(jumped ? HOLD_MINUTES : holdMinutes) : null
}

/** Records a minute of running. Of all the processes that call in one minute, only the first is given it. */
export async function countMinute(ownerTransaction: Db, log: Logger): Promise<{ minute: Date; wentBack: boolean } | null> {
	const { rows } = await sql<{ minute: string; previous: string; jumped: boolean }>`
		with before as (select running_at as previous, ${hasJumped()} as jumped from installation where running_at <> ${thisMinute} for update)
		update installation set running_at = ${thisMinute}, hold_minutes = case when jumped then ${HOLD_MINUTES} else greatest(hold_minutes - 1, 0) end
		from before returning running_at as minute, previous, jumped`.execute(ownerTransaction)

	const [row] = rows

	if (row?.jumped) {
		log.warn({ from: row.previous, to: row.minute }, holdText(HOLD_MINUTES))
	}

	return row ? { minute: new Date(row.minute), wentBack: Date.parse(row.previous) - Date.parse(row.minute) > 60_000 } : null
}
