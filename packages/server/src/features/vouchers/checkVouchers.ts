import type { CheckVouchersBody } from "@bcs/shared/api/vouchers"
import { ApiError } from "@bcs/shared/errors"
import { rankOf } from "@bcs/shared/rules/rights"
import { difference, uniq } from "es-toolkit"
import { sql } from "kysely"
import { mayCheckVouchers } from "@/core/access/mayCheckVouchers"
import { recordAudit } from "@/core/audit/recordAudit"
import { organisationOf } from "@/core/organisation"
import { changeTree } from "@/core/tree/changeTree"
import type { RequestContext } from "@/platform/context"
import { loadVouchers, requireVoucher } from "./vouchers.queries"

/** Sets or takes back "checked by accounting", for all of the vouchers or none. It is no edit, so an open form does not go stale. */
export function checkVouchers(context: RequestContext, { checked, revisions = {}, ...body }: CheckVouchersBody): Promise<void> {
	const ids = uniq(body.ids)

	// Holding several vouchers could deadlock with a save, which also marks its duplicates.
	return changeTree(context, ids.length > 1 ? "exclusive" : "shared", async change => {
		const { db, caller, now } = change

		await sql`select from vouchers where org_id = ${caller.orgId} and id = any(${ids}) for no key update`.execute(db)

		const vouchers = await loadVouchers(change, ids)
		const editable = vouchers.filter(({ deleted, rank }) => !deleted && rank >= rankOf("edit")).map(({ id }) => id)

		// The first of these throws the refusal that it would get alone.
		for (const id of difference(ids, editable)) {
			await requireVoucher(change, id, "edit")
		}

		if (!mayCheckVouchers(caller, await organisationOf(change))) {
			throw new ApiError("forbidden")
		}

		if (vouchers.some(({ id, revision }) => (revisions[id] ?? revision) !== revision)) {
			throw new ApiError("stale")
		}

		const changed = vouchers.filter(voucher => voucher.checked !== checked)
		const states = { before: { checked: !checked }, after: { checked } }

		await sql`
			with changed as (update vouchers set checked = ${checked} where id = any(${changed.map(({ id }) => id)}) returning id)
			insert into voucher_edits (org_id, voucher_id, field, old_value, new_value, user_id, at)
			select ${caller.orgId}, id, 'checked', ${String(!checked)}, ${String(checked)}, ${caller.userId}, ${now()} from changed`.execute(db)

		await Promise.all(changed.map(({ id, name }) => recordAudit(change, "voucher_check", { type: "voucher", id }, { name, ...states })))
	})
}
