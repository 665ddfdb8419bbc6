import type { Route } from "@bcs/shared/api/route"
import type { AxiosResponse } from "axios"
import { useConnection } from "@/lib/api/connection.store"
import { isApiError, UnansweredError, UnreachableError } from "@/lib/api/http"

type Send = () => Promise<Pick<AxiosResponse, "data">>

/** After a longer silence, the member is not made to wait through another. */
const REPEAT_WITHIN_MS = 10_000

/** A change whose answer is lost is sent once more, to learn how it ended. Not a POST, which could then be made twice. */
export async function sendChange(method: Route["method"], send: Send): ReturnType<Send> {
	const wasOnline = useConnection.getState().online
	const sentAt = Date.now()

	try {
		return await send()
	} catch (error) {
		if (!wasOnline || !(error instanceof UnreachableError)) {
			throw error
		}
	}

	if (method === "POST" || Date.now() - sentAt > REPEAT_WITHIN_MS) {
		throw new UnansweredError()
	}

	try {
		return await send()
	} catch (error) {
		if (method === "DELETE" && isApiError(error, "not_found")) {
			return { data: undefined }
		}

		// Even a refusal may be the first one's doing.
		throw new UnansweredError()
	}
}
