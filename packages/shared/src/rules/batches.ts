import { z } from "zod"
import type { BatchEntry, BatchItem, Comparison } from "../api/batches"
import { modificationTime } from "../api/common"
import type { ItemKind } from "../api/files"
import { ApiError, invalidInput } from "../errors"
import { MAX_FOLDER_DEPTH } from "./limits"
import { itemName } from "./names"

/** `folders` are the names above the entry, from the batch's folder down. */
export type CheckedEntry = { kind: ItemKind; folders: string[]; name: string; modifiedAt: string | undefined }

const namesAndTime = z.object({ path: z.array(itemName), modifiedAt: modificationTime.optional() })

/** An entry's names as they are stored, or why it cannot be stored. */
export function checkEntry({ path, kind, modifiedAt }: BatchEntry): CheckedEntry | ApiError {
	const names = (kind === "folder" ? path.replace(/\/$/, "") : path).split("/", MAX_FOLDER_DEPTH + 2)

	if (names.length > MAX_FOLDER_DEPTH + 1) {
		return new ApiError("too_deep")
	}

	const { data, error } = namesAndTime.safeParse({ path: names, modifiedAt: modifiedAt ?? undefined })

	return error
		? invalidInput(error.issues)
		: { kind, folders: data.path.slice(0, -1), name: data.path.at(-1) ?? "", modifiedAt: data.modifiedAt }
}

export function failureFields({ code, details }: ApiError): Pick<BatchItem, "code" | "problem"> {
	return { code, problem: Object.values(details.fields ?? {})[0] }
}

type Stored = { id: string; size: number; modifiedAt: string; sha256: string | null; voucherId: string | null }

/** Tells from size and time alone, as rsync does, whether a file needs sending. */
export function compareFile(offered: { size?: number; modifiedAt?: string }, stored: Stored): Omit<Comparison, "path"> {
	const isSameSize = offered.size === stored.size

	if (isSameSize && offered.modifiedAt === stored.modifiedAt) {
		return { state: "same" }
	}

	return { state: "differs", id: stored.id, sha256: (isSameSize && stored.sha256) || undefined, isVoucher: stored.voucherId !== null }
}
