import type { MoveCheckBody, MoveRefusal } from "../api/files"
import { ApiError } from "../errors"
import { FORBIDDEN_REASONS } from "./rights"

type Item = MoveCheckBody["items"][number]

/** Collects the refusals that `requireMovable` throws. */
export async function findMoveRefusals(items: Item[], requireMovable: (item: Item) => unknown): Promise<MoveRefusal[]> {
	const refusals: MoveRefusal[] = []

	for (const item of items) {
		try {
			await requireMovable(item)
		} catch (error) {
			if (!(error instanceof ApiError)) {
				throw error
			}

			refusals.push({ id: item.id, code: error.code, reason: FORBIDDEN_REASONS.find(reason => reason === error.details.reason) })
		}
	}

	return refusals
}
