import { BUSINESS_DAYS, CYCLE_MONTHS, HOLIDAYS } from "@bcs/shared/rules/keepPaper"
import { sql, type SqlBool } from "kysely"

export const SAVED_DAY = sql`(voucher.saved_at at time zone 'UTC' + interval '9 hours')::date`

const RECEIVED = sql`coalesce(voucher.received_date, voucher.tx_date)`

/** Every deadline lies between these numbers of days after receipt, so only there is the calendar needed. */
const [NEAREST, FURTHEST] = [66, 90]

// As text, which is only searched. An array would be parsed by every query, whether or not a row needs it.
const HOLIDAY_TEXT = HOLIDAYS.join(" ")

const businessDaysPassed = sql`(
	select count(*)
	from (select ${RECEIVED} + 1 as first) received,
		lateral (select (first + interval '1 month' * ${sql.lit(CYCLE_MONTHS)})::date as counterpart) cycle,
		lateral (select counterpart + (extract(day from counterpart) <> extract(day from first))::int as start) grace,
		generate_series(0, ${SAVED_DAY} - start - 1) passed
	where extract(isodow from start + passed) < 6 and strpos(${HOLIDAY_TEXT}, to_char(start + passed, 'YYYY-MM-DD')) = 0
)`

/** `reasonsToKeepPaper` as a condition on `voucher`. A test holds the two together. */
export const mustKeepPaper = sql<SqlBool>`(voucher.source = 'scan' and case
	when voucher.low_resolution or voucher.not_colour or ${SAVED_DAY} - ${RECEIVED} > ${sql.lit(FURTHEST)} then true
	when ${SAVED_DAY} - ${RECEIVED} > ${sql.lit(NEAREST)} then ${businessDaysPassed} >= ${sql.lit(BUSINESS_DAYS)}
	else false
end)`
