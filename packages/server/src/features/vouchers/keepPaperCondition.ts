import { BUSINESS_DAYS, CYCLE_MONTHS, isBusinessDay } from "@bcs/shared/rules/keepPaper"
import { EARLIEST_VOUCHER_DATE } from "@bcs/shared/rules/vouchers"
import { eachDayOfInterval, parseISO } from "date-fns"
import { once } from "es-toolkit"
import { sql, type RawBuilder, type SqlBool } from "kysely"

export const SAVED_DAY = sql`(voucher.saved_at at time zone 'UTC' + interval '9 hours')::date`

const RECEIVED = sql`coalesce(voucher.received_date, voucher.tx_date)`

/** Every deadline lies between these numbers of days after receipt, so only there is the calendar needed. */
const [NEAREST, FURTHEST] = [66, 90]

/** A bit for each day, set on business days, which PostgreSQL counts without a loop. */
const calendar = once(() =>
	eachDayOfInterval({ start: parseISO(EARLIEST_VOUCHER_DATE), end: parseISO("2075-12-31") })
		.map(day => Number(isBusinessDay(day)))
		.join("")
)

/** `reasonsToKeepPaper` as a condition on `voucher`. A test holds the two together. */
export function mustKeepPaper(): RawBuilder<SqlBool> {
	const businessDaysPassed = sql`(
		select bit_count(substring(${calendar()}::varbit from start - ${sql.lit(EARLIEST_VOUCHER_DATE)}::date + 1 for ${SAVED_DAY} - start))
		from (select ${RECEIVED} + 1 as first) received,
			lateral (select (first + interval '1 month' * ${sql.lit(CYCLE_MONTHS)})::date as counterpart) cycle,
			lateral (select counterpart + (date_part('day', counterpart) <> date_part('day', first))::int as start) grace
	)`

	return sql`(voucher.source = 'scan' and case
		when voucher.low_resolution or voucher.not_colour or ${SAVED_DAY} - ${RECEIVED} > ${sql.lit(FURTHEST)} then true
		when ${SAVED_DAY} - ${RECEIVED} > ${sql.lit(NEAREST)} then ${businessDaysPassed} >= ${sql.lit(BUSINESS_DAYS)}
		else false
	end)`
}
