import { UnreachableError } from "@/lib/api/http"
import { mayKeepExports } from "@/lib/storage/markedReplies"
import { enqueue, mayTransfer, onTransferEnd } from "./queue/queue"
import { type Export, findTransfer, useTransfers } from "./queue/transfers.store"
import { newTask } from "./transfers"

/** `path` comes from `urlOf`. */
type ExportRequest = Pick<Export, "path" | "name" | "mime" | "vouchers"> & { estimatedSize?: number }

/** Streams an export to the device through the queue, which hands it over. Resolves when that ends or is cancelled. */
export async function saveExport({ estimatedSize, ...request }: ExportRequest): Promise<void> {
	if (!mayTransfer()) {
		throw new UnreachableError()
	}

	const task = newTask()
	const stops: (() => void)[] = []

	await new Promise<void>((resolve, reject) => {
		stops.push(
			onTransferEnd(({ id }, error) => id === task.id && (error ? reject(error) : resolve())),
			useTransfers.subscribe(() => (findTransfer(task.id)?.status ?? "cancelled") === "cancelled" && resolve())
		)

		enqueue([{ ...task, ...request, kind: "export", temporary: !mayKeepExports(), bytesTotal: estimatedSize ?? null }])
	}).finally(() => stops.forEach(stop => stop()))
}
