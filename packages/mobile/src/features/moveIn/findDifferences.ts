import type { Comparison } from "@bcs/shared/api/batches"
import { BATCHES_AT_ONCE } from "@bcs/shared/rules/batchSizes"
import { MAX_BATCH_ENTRIES } from "@bcs/shared/rules/limits"
import { bytesToHex } from "@noble/hashes/utils.js"
import { chunk } from "es-toolkit/array/chunk"
import { limitAsync } from "es-toolkit/promise/limitAsync"
import { CryptoDigestAlgorithm, digest } from "expo-crypto"
import { readPicked } from "@/lib/device/folderPicker"
import type { PickedEntry } from "@/lib/device/pickedEntry"
import { compareBatch } from "./moveIn.queries"
import { refused, type Result, type Settle } from "./tally"

/** What has to be sent: what the server lacks, and the files whose names are taken by other contents. */
export type Differences = { missing: PickedEntry[]; clashes: PickedEntry[]; voucherCount: number }

// A file is hashed in memory. A larger one is sent, and the server then finds it unchanged.
const LARGEST_HASHED_BYTES = 32 * 2 ** 20

async function hasHash(entry: PickedEntry, sha256: string | undefined): Promise<boolean> {
	if (!sha256 || entry.kind !== "file" || entry.file.size > LARGEST_HASHED_BYTES) {
		return false
	}

	try {
		return bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, await readPicked(entry.file)))) === sha256
	} catch {
		// Sending it will tell whether it can be read.
		return false
	}
}

/** Asks the server about every entry, and settles those that need no sending. */
export async function findDifferences(folderId: string, entries: PickedEntry[], signal: AbortSignal, settle: Settle): Promise<Differences> {
	const found: Differences = { missing: [], clashes: [], voucherCount: 0 }
	const compare = limitAsync((some: PickedEntry[]) => compareBatch(folderId, some, signal), BATCHES_AT_ONCE)
	const answers = (await Promise.all(chunk(entries, MAX_BATCH_ENTRIES).map(some => compare(some)))).flat()
	const results: Result[] = []

	for (const [index, entry] of entries.entries()) {
		const answer = answers[index] as Comparison

		if (answer.state === "new") {
			found.missing.push(entry)
		} else if (answer.state === "failed") {
			results.push(refused(entry, answer))
		} else if (answer.state === "same" || (!signal.aborted && (await hasHash(entry, answer.sha256)))) {
			results.push({ entry, outcome: "unchanged" })
		} else {
			found.clashes.push(entry)
			found.voucherCount += answer.isVoucher ? 1 : 0
		}
	}

	settle(results)

	return found
}
