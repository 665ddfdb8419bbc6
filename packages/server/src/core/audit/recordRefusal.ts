import { setTimeout } from "node:timers/promises"
import type pg from "pg"
import { inTransaction } from "@/platform/context"
import { queryBuilderOn } from "@/platform/database/connect"
import type { AuditTarget } from "./recordAudit"
import { writeRefusals, type Refusal } from "./writeRefusals"

/** The gate audits its own refusals. These are thrown behind it, and audited when they are answered. */
export const REFUSALS_BEHIND_GATE = ["forbidden", "company_network_required"]

// Past the budget an answer is held back, which slows a flood to about 100 requests a second.
// The longest pause also delays the cut-off of that member's transfers, so it must stay short.
const PAUSE_PER_REFUSAL_MS = 10
const MAX_PAUSE_MS = 1000

type Batch = { refusals: Refusal[]; written: Promise<void>; hasStarted: boolean }

const batchesByServer = new WeakMap<pg.Pool, Map<string, Batch>>()

function openBatch({ context }: Refusal, earlier: Batch | undefined): Batch {
	async function write(): Promise<void> {
		// The earlier batch's failure is reported to its own callers.
		await earlier?.written.catch(() => undefined)

		batch.hasStarted = true

		// Written outside the request's transaction, so that a rollback does not lose the entry.
		const overBudget = await inTransaction({ ...context, db: queryBuilderOn(context.pool) }, change =>
			writeRefusals(change, batch.refusals)
		)

		if (overBudget > 0) {
			await setTimeout(Math.min(overBudget * PAUSE_PER_REFUSAL_MS, MAX_PAUSE_MS))
		}
	}

	const batch: Batch = { refusals: [], hasStarted: false, written: write() }

	return batch
}

/**
 * Audits a refusal before it is answered. One member's refusals with one code are written together, a batch at a time,
 * so a flood holds one database connection however many requests it has open.
 * `proof` is given when the caller was outside every network rule.
 */
export async function recordRefusal(
	context: Refusal["context"],
	action: Refusal["action"],
	code: string,
	target: AuditTarget,
	proof?: Refusal["proof"]
): Promise<void> {
	const refusal = { context, action, code, target, proof }
	const key = `${context.caller.userId} ${code}`
	const batches = batchesByServer.get(context.pool) ?? new Map<string, Batch>()
	const latest = batches.get(key)
	const batch = latest && !latest.hasStarted ? latest : openBatch(refusal, latest)

	batch.refusals.push(refusal)
	batches.set(key, batch)
	batchesByServer.set(context.pool, batches)

	await batch.written.finally(() => batches.get(key) === batch && batches.delete(key))
}
