import { isProblem } from "@bcs/shared/errors"
import { LOCK_OUT_REASONS } from "@bcs/shared/rules/lockOut"
import { FORBIDDEN_REASONS } from "@bcs/shared/rules/rights"
import { isApiError, UnansweredError, UnreachableError } from "@/lib/api/http"
import { t } from "@/lib/i18n/i18n"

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

	if (error instanceof UnansweredError) {
		return t("common.unanswered")
	}

	if (!isApiError(error)) {
		return t(error instanceof UnreachableError ? "common.unreachable" : "common.unexpected")
	}

	const lockOut = LOCK_OUT_REASONS.find(reason => error.code === "would_lock_out" && reason === error.details.reason)

	if (lockOut) {
		return t(`networks.lockOut.${lockOut}`)
	}

	const forbidden = FORBIDDEN_REASONS.find(reason => reason === error.details.reason)

	if (forbidden) {
		return t(`files.forbidden.${forbidden}`)
	}

	const [problem] = Object.values(error.details.fields ?? {})

	return problem ? problemText(problem) : t(`errors.${error.code}`)
}
