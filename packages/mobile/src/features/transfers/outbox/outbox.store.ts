import type { DocType, VoucherSource } from "@bcs/shared/api/vouchers"
import { create } from "zustand"
import type { LocalFile } from "@/lib/device/localFile"
import type { TextKey } from "@/lib/i18n/i18n"
import { openRecords } from "@/lib/storage/records"

export type WaitingScan = {
	/** Also the idempotency key of every attempt to send it. */
	id: string
	ownerId: string
	keptAt: string
	name: string
	folderId?: string
	/** An ordinary file, and no voucher. */
	asFile?: boolean
	docType?: DocType
	source?: VoucherSource
	pages: Pick<LocalFile, "name" | "mime" | "size">[]
}

type OutboxState = {
	/** Every member's, oldest first. */
	scans: WaitingScan[]
	sending: { id: string; bytesDone: number } | null
	/** Refusals that sending again would not change. They are tried once more at each start. */
	failures: Record<string, TextKey | undefined>
}

const records = openRecords<WaitingScan>("outbox")

function readScans(): WaitingScan[] {
	return records.readAll().sort((first, second) => first.keptAt.localeCompare(second.keptAt))
}

export const useOutbox = create<OutboxState>(() => ({ scans: readScans(), sending: null, failures: {} }))

/** Another browser tab may have added or sent some. */
export function reloadScans(): WaitingScan[] {
	useOutbox.setState({ scans: readScans() })

	return useOutbox.getState().scans
}

export function putScan(scan: WaitingScan): void {
	records.write(scan.id, scan)
	reloadScans()
}

export function dropScan(id: string): void {
	records.remove(id)
	reloadScans()
}

export function setScanFailure(id: string, failure: TextKey | undefined): void {
	useOutbox.setState(({ failures }) => ({ failures: { ...failures, [id]: failure } }))
}

export function slotOfPage(id: string, index: number): string {
	return `outbox/${id}/${index}`
}
