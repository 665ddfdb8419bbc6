import { coreErrors, coreProblems } from "./errors/core"
import { networkErrors, networkProblems } from "./errors/network"
import { previewErrors, previewProblems } from "./errors/preview"
import { restorationErrors, restorationProblems } from "./errors/restoration"
import { voucherErrors, voucherProblems } from "./errors/voucher"

/** Every error code, with its HTTP status and its English sentence. */
export const errors = { ...coreErrors, ...networkErrors, ...previewErrors, ...restorationErrors, ...voucherErrors }

/** What can be wrong with one field. Schemas use these codes as their messages. */
export const problems = { ...coreProblems, ...networkProblems, ...previewProblems, ...restorationProblems, ...voucherProblems }

export type ErrorCode = keyof typeof errors
export type Problem = keyof typeof problems

export type ErrorDetails = {
	fields?: Record<string, Problem>
	deviceStatus?: "pending" | "rejected" | "revoked"
	deviceName?: string
	requestedAt?: string
	ip?: string | null
	/** In seconds. */
	retryAfter?: number
	[extra: string]: unknown
}

export type ErrorBody = { code: ErrorCode; message: string } & ErrorDetails

/** An answer that the API gives on purpose. The server and the fake throw it, and the app's client rethrows it. */
export class ApiError extends Error {
	readonly code: ErrorCode
	readonly status: number
	readonly details: ErrorDetails

	constructor(code: ErrorCode, details: ErrorDetails = {}, message: string = errors[code][1]) {
		super(message)

		this.name = "ApiError"
		this.code = code
		this.status = errors[code][0]
		this.details = details
	}

	toJSON(): ErrorBody {
		return { ...this.details, code: this.code, message: this.message }
	}
}

export function isProblem(text: string | undefined): text is Problem {
	return text !== undefined && Object.hasOwn(problems, text)
}

export function invalidField(field: string, problem: Problem): ApiError {
	return invalidInput([{ path: [field], message: problem }])
}

/** Turns a schema's issues into one 400, naming the first problem of each field. */
export function invalidInput(issues: readonly { path: readonly PropertyKey[]; message: string }[]): ApiError {
	const fields = new Map<string, Problem>()
	const sentences: string[] = []

	for (const { path, message } of issues.slice(0, 50)) {
		const field = path.join(".") || "body"

		if (!fields.has(field)) {
			fields.set(field, isProblem(message) ? message : "malformed")
			sentences.push(`${field}: ${isProblem(message) ? problems[message] : message}`)
		}
	}

	return new ApiError("invalid", { fields: Object.fromEntries(fields) }, sentences.join(" "))
}
