import { ExplainedError } from "@/lib/api/errorText"
import { t } from "@/lib/i18n/i18n"

export type TransferProblem = "checksumMismatch" | "chooseAgain" | "copyGone" | "deviceFull" | "interrupted" | "noStorage" | "sourceGone"

/** A transfer's failure that is neither the server's answer nor a lost connection. */
export class TransferError extends ExplainedError {
	readonly problem: TransferProblem

	constructor(problem: TransferProblem) {
		super(t(`transfers.${problem}`))

		this.problem = problem
	}
}
