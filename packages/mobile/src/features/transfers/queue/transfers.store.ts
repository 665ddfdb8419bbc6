import type { VoucherFilter } from "@bcs/shared/api/vouchers"
import { keyBy } from "es-toolkit/array/keyBy"
import { omit } from "es-toolkit/object/omit"
import { attempt } from "es-toolkit/util/attempt"
import { create } from "zustand"
import type { TextKey } from "@/lib/i18n/i18n"
import { openRecords } from "@/lib/storage/records"

export type TransferStatus = "queued" | "running" | "done" | "failed" | "cancelled"

type Task = {
	/** A download's is its version's id. An upload's is also its idempotency key. */
	id: string
	path: string
	name: string
	mime: string
	status: TransferStatus
	bytesDone: number
	/** For an export, null or an estimate until it is done. */
	bytesTotal: number | null
	bytesPerSecond?: number
	failure?: TextKey
	/** It may hold part of a folder for company networks only, so it is deleted once it has been handed over. */
	temporary?: boolean
	/** Rises with each transfer added. */
	order: number
}

export type Download = Task & { kind: "download"; sha256: string; checking?: boolean }
export type Export = Task & {
	kind: "export"
	/** For a ZIP of vouchers, its search. */
	vouchers?: VoucherFilter
}
export type Upload = Task & {
	kind: "upload"
	reason?: string
	/** Where it goes. One that an earlier release queued has only its `path`. */
	target?: { folderId: string } | { fileId: string }
	/** Where the server holds its first bytes, for a large one that has begun. */
	uploadPath?: string
	/** When the chosen file last changed. A browser knows it again by this after a reload. */
	modifiedAt?: string
}
export type Transfer = Download | Export | Upload

type Change = Partial<Omit<Download, "kind"> & Omit<Upload, "kind">>

const records = openRecords<Transfer>("transfers")

/** What was running when the app stopped goes on. */
function restore(transfer: Transfer): Transfer {
	return transfer.status === "running" ? { ...transfer, status: "queued" } : transfer
}

export const useTransfers = create<{ byId: Record<string, Transfer> }>(() => ({
	byId: keyBy(
		records
			.readAll()
			.map(restore)
			.sort((first, second) => first.order - second.order),
		transfer => transfer.id
	)
}))

export function allTransfers(): Transfer[] {
	return Object.values(useTransfers.getState().byId)
}

export function findTransfer(id: string): Transfer | undefined {
	return useTransfers.getState().byId[id]
}

export function isActive({ status }: Transfer): boolean {
	return status === "queued" || status === "running"
}

export const TEMPORARY_SLOTS = "transfers/temporary"

export function slotOf({ kind, id, temporary }: Pick<Transfer, "kind" | "id" | "temporary">): string {
	return temporary ? `${TEMPORARY_SLOTS}/${id}` : `transfers/${kind}/${id}`
}

export function putTransfers(transfers: Transfer[]): void {
	for (const transfer of transfers) {
		// A browser's storage may be full, which must not stop the transfer itself.
		attempt(() =>
			transfer.temporary || (transfer.kind === "upload" && transfer.status === "done")
				? records.remove(transfer.id)
				: records.write(transfer.id, transfer)
		)
	}

	useTransfers.setState(({ byId }) => ({ byId: { ...byId, ...keyBy(transfers, transfer => transfer.id) } }))
}

/** Does nothing to a transfer that has been removed. */
export function changeTransfer(id: string, change: Change): void {
	const transfer = findTransfer(id)

	if (transfer) {
		putTransfers([{ ...transfer, ...change }])
	}
}

export function dropTransfers(ids: string[]): void {
	ids.forEach(records.remove)
	useTransfers.setState(({ byId }) => ({ byId: omit(byId, ids) }))
}

export function dropAllTransfers(): void {
	records.clear()
	useTransfers.setState({ byId: {} })
}
