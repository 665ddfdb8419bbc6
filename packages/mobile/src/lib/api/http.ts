import { ApiError, type ErrorBody, type ErrorCode, errors } from "@bcs/shared/errors"
import axios, { type AxiosError, type AxiosResponse, isAxiosError, isCancel } from "axios"
import { delay } from "es-toolkit/promise/delay"
import { setOnline } from "@/lib/api/connection.store"
import { serverAddress } from "@/lib/api/serverAddress"
import { endSession, holdSession, useSession } from "@/lib/session/session.store"

/** No answer came from the server. A refusal is an answer, and is always an `ApiError`. */
export class UnreachableError extends Error {
	override name = "UnreachableError"
}

/** A change was sent and no answer came, so it may have been made. */
export class UnansweredError extends UnreachableError {
	override name = "UnansweredError"
}

// What a proxy in front of the server may answer by itself.
const PROXY_CODES: Record<number, ErrorCode> = { 403: "forbidden", 404: "not_found", 413: "too_large", 429: "busy" }
const SERVER_DOWN = [502, 503, 504]

/** Features do not use this directly, but `api` in client.ts. */
export const http = axios.create({ timeout: 20_000 })

/** The value of the Authorization header, while signed in. */
export function authorization(): string | undefined {
	const { session } = useSession.getState()

	return session ? `Bearer ${session.token}` : undefined
}

export function isApiError(error: unknown, code?: ErrorCode): error is ApiError {
	return error instanceof ApiError && (code === undefined || error.code === code)
}

/** What was asked for opens only on company networks. The session goes on. */
export function isLocked(error: unknown): boolean {
	return isApiError(error, "company_network_required")
}

/** What was cached must not outlast the member's access to it. */
export function isWithdrawn(error: unknown): boolean {
	return isApiError(error, "not_found") || isApiError(error, "forbidden") || isLocked(error)
}

/**
 * Turns a failed reply into its error, and signs out or holds the session where the reply says so.
 * `sentWith` is the request's Authorization header: a late reply to an earlier session must not end this one.
 */
export function errorFromReply(status: number, body: unknown, sentWith: unknown = authorization()): ApiError | UnreachableError {
	const { code, message, ...details } = readErrorBody(body)

	if (code === undefined || !Object.hasOwn(errors, code)) {
		return SERVER_DOWN.includes(status) ? new UnreachableError() : new ApiError(PROXY_CODES[status] ?? "internal")
	}

	if (sentWith && sentWith === authorization()) {
		if (code === "unauthenticated" || code === "user_disabled") {
			endSession(code)
		}

		if (code === "device_not_approved" || code === "ip_blocked") {
			holdSession({ code, details })
		}
	}

	return new ApiError(code, details, message)
}

function readErrorBody(body: unknown): Partial<ErrorBody> {
	const text = body instanceof ArrayBuffer || body instanceof Uint8Array ? new TextDecoder().decode(body) : body

	try {
		return { ...(typeof text === "string" ? JSON.parse(text) : text) }
	} catch {
		return {}
	}
}

function answered(response: AxiosResponse): AxiosResponse {
	setOnline(true)

	return response
}

/** How long the server asked us to wait, if it refused only because it is busy. It did nothing, so the request can be sent again. */
export function busyForMs(error: unknown): number | undefined {
	return isApiError(error, "busy") ? 1000 * (error.details.retryAfter ?? 2) : undefined
}

async function failed(failure: unknown): Promise<AxiosResponse> {
	if (!isAxiosError(failure) || isCancel(failure)) {
		throw failure
	}

	const { response, config } = failure as AxiosError
	// A failure with a successful status is a reply that was cut short.
	const error =
		response && response.status >= 300
			? errorFromReply(response.status, response.data, config?.headers.Authorization ?? null)
			: new UnreachableError()

	const waitMs = busyForMs(error)

	setOnline(error instanceof ApiError)

	// The waits come out of the call's timeout.
	if (waitMs && config?.timeout && config.timeout > 2 * waitMs) {
		await delay(waitMs)

		return http.request({ ...config, timeout: config.timeout - waitMs })
	}

	throw error
}

http.interceptors.request.use(
	request => {
		request.baseURL ??= serverAddress()

		// A header that the caller set, to `false` for none, is left as it is.
		if (request.baseURL === serverAddress()) {
			request.headers.set("Authorization", authorization(), false)
		}

		return request
	},
	null,
	{ synchronous: true }
)
http.interceptors.response.use(answered, failed)
