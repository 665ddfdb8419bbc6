import { ApiError } from "@bcs/shared/errors"
import { networkAround } from "@bcs/shared/rules/addresses"
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible"
import { hashSecret } from "@/platform/secrets"
import type { Services } from "@/platform/services"

const WINDOW_SECONDS = 15 * 60
const FAILURES_PER_SUBJECT = 10
const FAILURES_PER_ADDRESS = 200

function limiter({ pool }: Services, keyPrefix: string, points: number, duration = WINDOW_SECONDS): RateLimiterPostgres {
	return new RateLimiterPostgres({
		storeClient: pool,
		storeType: "pool",
		tableName: "throttles",
		tableCreated: true,
		clearExpiredByTimeout: false,
		keyPrefix,
		points,
		duration
	})
}

function asRefusal(error: unknown): unknown {
	return error instanceof RateLimiterRes ? new ApiError("rate_limited", { retryAfter: Math.ceil(error.msBeforeNext / 1000) }) : error
}

/** Counts one use of something that is allowed so many times an hour, and throws 429 past that. */
export async function spendHourly(services: Services, key: string, perHour: number): Promise<void> {
	await limiter(services, "hourly", perHour, 3600)
		.consume(key)
		.catch((error: unknown) => Promise.reject(asRefusal(error)))
}

/**
 * Limits failed guesses by subject and address together, so that a stranger cannot lock a member out.
 * An attempt counts before it runs and is forgiven if it succeeds, so parallel guesses gain nothing.
 */
export async function throttled<Result>(
	services: Services,
	subject: string,
	ip: string | null,
	attempt: () => Promise<Result>,
	auditThrottling?: () => Promise<void>
): Promise<Result> {
	// One IPv6 customer holds a whole /64.
	const network = networkAround(String(ip))
	const key = hashSecret(`${network} ${subject}`).toString("hex")
	const byAddress = limiter(services, "address", FAILURES_PER_ADDRESS)
	const bySubject = limiter(services, "subject", FAILURES_PER_SUBJECT)

	try {
		await byAddress.consume(network)
		await bySubject.consume(key)
	} catch (error) {
		if (error instanceof RateLimiterRes) {
			await auditThrottling?.()
		}

		throw asRefusal(error)
	}

	const result = await attempt()

	await Promise.all([byAddress.reward(network), bySubject.delete(key)])

	return result
}
