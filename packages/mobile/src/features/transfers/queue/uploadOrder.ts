import { isActive, type Transfer, type Upload } from "./transfers.store"

// Two uploads of one file end in the order in which they were chosen, so that the later one is its current version.

function isNewVersion({ target }: Upload): boolean {
	return target !== undefined && "fileId" in target
}

export function isSameFile(first: Upload, second: Upload): boolean {
	return first.path === second.path && (isNewVersion(first) || first.name.normalize() === second.name.normalize())
}

/** The folder is left out, as a new version does not say which folder its file is in. Namesakes elsewhere merely take turns. */
function claimsOf(transfer: Transfer): string[] {
	return transfer.kind === "upload" ? [transfer.name.normalize(), ...(isNewVersion(transfer) ? [transfer.path] : [])] : []
}

/** True for what failed only for want of a connection or an allowed network. */
export function resumesByItself({ status, failure }: Transfer): boolean {
	return status === "failed" && (failure === "transfers.connectionLost" || failure === "errors.ip_blocked")
}

/** The first `count` queued transfers that wait for no other. `transfers` are in the order chosen. */
export function nextToRun(transfers: Transfer[], isRunning: (id: string) => boolean, count: number): Transfer[] {
	const claimed = new Set(transfers.filter(({ id }) => isRunning(id)).flatMap(claimsOf))
	const next: Transfer[] = []

	for (const transfer of transfers) {
		if (next.length < count && (isActive(transfer) || resumesByItself(transfer))) {
			const claims = claimsOf(transfer)

			if (transfer.status === "queued" && !isRunning(transfer.id) && !claims.some(claim => claimed.has(claim))) {
				next.push(transfer)
			}

			claims.forEach(claim => claimed.add(claim))
		}
	}

	return next
}

/** The earlier uploads of the same file that did not get through. Sent now, one would replace the later. */
export function supersededBy(done: Upload, transfers: Transfer[]): Upload[] {
	return transfers.filter(
		(other): other is Upload =>
			other.kind === "upload" && other.order < done.order && other.status !== "done" && isSameFile(done, other)
	)
}
