import { isProblem } from "@bcs/shared/errors"
import { isApiError, UnreachableError } from "@/lib/api"
import { t } from "@/lib/i18n"

/** An error whose message is already a sentence in the user's language. */
export class ExplainedError extends Error {}

/** The sentence for a field's problem. A schema's own wording, which has no translation, counts as malformed. */
export function problemText(problem: string | undefined): string {
	return t(`problems.${isProblem(problem) ? problem : "malformed"}`)
}

export function errorText(error: unknown): string {
	if (error instanceof ExplainedError) {
		return error.message
	}

	if (!isApiError(error)) {
		return t(error instanceof UnreachableError ? "common.unreachable" : "common.unexpected")
	}

	const [problem] = Object.values(error.details.fields ?? {})

	return problem ? problemText(problem) : t(`errors.${error.code}`)
}
