import type { BatchEntry, BatchItem, Comparison } from "@bcs/shared/api/batches"
import { randomUUID } from "expo-crypto"
import { type Control, sendOnce, withRetries } from "@/features/transfers/retry"
import { api, type Reply, urlOf } from "@/lib/api/client"
import type { PickedEntry } from "@/lib/device/pickedEntry"
import type { ClashAnswer } from "./moves.store"

export function sizeOf(entry: PickedEntry): number {
	return entry.kind === "file" ? entry.file.size : 0
}

function toBatchEntry(entry: PickedEntry): BatchEntry {
	return entry.kind === "file"
		? { path: entry.path, kind: "file", modifiedAt: entry.file.modifiedAt }
		: { path: entry.path, kind: "folder" }
}

export async function compareBatch(id: string, entries: PickedEntry[], signal: AbortSignal): Promise<Comparison[]> {
	const body = { entries: entries.map(entry => ({ ...toBatchEntry(entry), size: sizeOf(entry) })) }

	return (await withRetries(watch => api.compareBatch({ params: { id }, body }, { signal: watch.signal }), { signal })).items
}

export async function uploadBatch(id: string, entries: PickedEntry[], answer: ClashAnswer, control: Control): Promise<BatchItem[]> {
	const form = {
		fields: { manifest: JSON.stringify({ ...answer, entries: entries.map(toBatchEntry) }) },
		// The manifest names the files. A bad name in a part's header would spoil the whole form.
		files: entries.flatMap(entry => (entry.kind === "file" ? { ...entry.file, name: "file" } : []))
	}

	const path = urlOf("uploadBatch", { params: { id } })

	return (await sendOnce<Reply<"uploadBatch">>({ ...form, path, idempotencyKey: randomUUID() }, control)).items
}
