import { changeTree, type TreeChange } from "@/core/tree/changeTree"
import { inBatches } from "@/platform/batches"
import type { RequestContext } from "@/platform/context"
import type { Db } from "@/platform/database/db"

type Addition = { context: RequestContext; work: (change: TreeChange) => Promise<string> }
type Queue = { add: (addition: Addition) => Promise<string>; waiting: number }

/** One addition's failure, which has undone those that shared its transaction. */
class Undone extends Error {}

const queuesByServer = new WeakMap<Db, Map<string, Queue>>()

function commitAll(additions: Addition[]): Promise<string[]> {
	return changeTree((additions[0] as Addition).context, "shared", async change => {
		const outcomes = await Promise.allSettled(additions.map(({ context, work }) => work({ ...change, caller: context.caller })))

		return outcomes.map(outcome => {
			if (outcome.status === "rejected") {
				throw additions.length === 1 ? outcome.reason : new Undone()
			}

			return outcome.value
		})
	})
}

/**
 * `changeTree` with the shared lock, for uploads. Those of one device that are ready together share a transaction, and so their
 * statements and their commit. If one fails, each is run again alone, so `work` may do nothing outside the database.
 */
export async function addTogether(context: RequestContext, work: Addition["work"]): Promise<string> {
	const { deviceId } = context.caller
	const queues = queuesByServer.get(context.db) ?? new Map<string, Queue>()
	const queue = queues.get(deviceId) ?? { add: inBatches(commitAll), waiting: 0 }

	queuesByServer.set(context.db, queues.set(deviceId, queue))
	queue.waiting++

	try {
		return await queue.add({ context, work })
	} catch (error) {
		if (error instanceof Undone) {
			return await changeTree(context, "shared", work)
		}

		throw error
	} finally {
		if (--queue.waiting === 0) {
			queues.delete(deviceId)
		}
	}
}
