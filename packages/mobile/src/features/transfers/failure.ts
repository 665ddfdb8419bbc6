import { isApiError, UnreachableError } from "@/lib/api/http"
import type { TextKey } from "@/lib/i18n/i18n"
import { TransferError } from "@/lib/transport/transferError"

/** The sentence for a failure, as a key, so that it can be stored and shown later in either language. */
export function failureOf(error: unknown): TextKey {
	if (error instanceof TransferError) {
		return `transfers.${error.problem}`
	}

	if (!isApiError(error)) {
		return error instanceof UnreachableError ? "transfers.connectionLost" : "transfers.interrupted"
	}

	const [problem] = Object.values(error.details.fields ?? {})

	return problem ? `problems.${problem}` : `errors.${error.code}`
}
