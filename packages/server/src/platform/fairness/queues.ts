import { mapValues } from "es-toolkit"
import { PREVIEW_PROCESSES } from "@/platform/decoder/decoder"
import { createFairQueue, type Bounds, type FairQueue } from "./fairQueue"

/** For each process that answers requests. docs/operating.md states them. */
export const BOUNDS = {
	/** Each holds a pooled connection, also while it waits for its company's lock. */
	treeChanges: { total: 9, perCompany: 5, waiting: 1000 },
	/** Totals and plans, which hold a connection for long. */
	reports: { total: 4, perCompany: 2, waiting: 100 },
	/** Each hash takes one of the four threads that also read files. */
	passwords: { total: 1, perCompany: 1, waiting: 100 },
	/** These hash too, but may then wait for a company's lock, which must hold up no sign-in. */
	links: { total: 2, perCompany: 1, waiting: 100 },
	/** A file is read into memory only when its turn has come. */
	decoders: { total: PREVIEW_PROCESSES, perCompany: 1, perMember: 1, waiting: 100 },
	/** Each holds about 6 MB, for as long as its client takes. */
	transfers: { total: 192, perCompany: 96, perMember: 32, waiting: 256, maxWaitMs: 10_000 },
	exports: { total: 16, perCompany: 6, perMember: 2, waiting: 10, maxWaitMs: 10_000 },
	exportPieces: { total: 4, perCompany: 1, waiting: Infinity }
} satisfies Record<string, Bounds>

export type Queues = Record<keyof typeof BOUNDS, FairQueue>

export function createQueues(): Queues {
	return mapValues(BOUNDS, createFairQueue)
}
