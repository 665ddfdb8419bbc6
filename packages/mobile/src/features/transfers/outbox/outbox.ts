import { ApiError, invalidField } from "@bcs/shared/errors"
import { MAX_VOUCHER_PAGES } from "@bcs/shared/api/vouchers"
import { noop } from "es-toolkit/function/noop"
import { attempt } from "es-toolkit/util/attempt"
import { randomUUID } from "expo-crypto"
import { requireSendable } from "@/features/transfers/transfers"
import { discardStored, keepFile, releaseFile } from "@/lib/device/deviceFiles"
import type { LocalFile } from "@/lib/device/localFile"
import { useSession } from "@/lib/session/session.store"
import { flushOutbox } from "./flushOutbox"
import { putScan, slotOfPage, type WaitingScan } from "./outbox.store"

type Scan = Partial<Pick<WaitingScan, "name" | "folderId" | "asFile" | "docType" | "source">> & { pages: LocalFile[] }

/** The session may end while the scanner is open. The scan is still that member's. */
let lastMemberId: string | undefined

/** Call at the start, and at each change of session. */
export function noteMember(): void {
	lastMemberId = useSession.getState().session?.userId ?? lastMemberId
}

/** Makes one voucher of the pages, or with `asFile` an ordinary file. Resolves once they are safe on this device, whether or not they can be sent now. */
export async function sendScan({ pages, name = pages[0]?.name, ...attributes }: Scan): Promise<void> {
	const id = randomUUID()
	const ownerId = lastMemberId

	if (!ownerId) {
		throw new ApiError("unauthenticated")
	}

	if (name === undefined || pages.length === 0 || pages.length > MAX_VOUCHER_PAGES) {
		throw invalidField("file", pages.length === 0 ? "required" : "too_many_files")
	}

	pages.forEach(({ size }) => requireSendable({ name, size }))

	try {
		for (const [index, page] of pages.entries()) {
			await keepFile(slotOfPage(id, index), page)
		}

		const kept = pages.map(page => ({ name: page.name, mime: page.mime, size: page.size }))

		putScan({ ...attributes, id, ownerId, name, keptAt: new Date().toISOString(), pages: kept })
	} catch (error) {
		await discardStored(`outbox/${id}`).catch(noop)

		throw error
	}

	pages.forEach(page => attempt(() => releaseFile(page)))
	void flushOutbox()
}
