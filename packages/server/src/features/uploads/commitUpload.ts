import { ApiError } from "@bcs/shared/errors"
import type { FastifyRequest } from "fastify"
import { passGate } from "@/core/gate/passGate"
import { changeTree, type TreeChange } from "@/core/tree/changeTree"
import type { ObjectRef } from "@/platform/blobs/contents"
import { begunAt, LONGEST_UPLOAD_MS } from "@/platform/blobs/objectKeys"
import type { RequestContext } from "@/platform/context"

/** Passes the gate again, as the bytes may have taken hours to come, and runs `commit`, which gives the new objects their rows. */
export async function commitUpload<Result>(
	request: FastifyRequest,
	objects: ObjectRef[],
	commit: (change: TreeChange) => Promise<Result>
): Promise<Result> {
	const context = await passGate(request.context, request.context.caller.tokenHash, request.address, request)

	return changeTree(context, "shared", change => {
		if (objects.some(object => Date.now() - begunAt(object.objectKey).getTime() > LONGEST_UPLOAD_MS)) {
			throw new ApiError("unavailable", {}, "The upload took more than a day. Send it again.")
		}

		return commit(change)
	})
}

export async function removeObjects({ contents, caller }: RequestContext, objects: ObjectRef[]): Promise<void> {
	for (const { objectKey } of objects) {
		await contents.remove(caller.orgId, objectKey)
	}
}
