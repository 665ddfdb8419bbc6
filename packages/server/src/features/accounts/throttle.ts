import { ApiError } from "@bcs/shared/errors"
import { networkAround } from "@bcs/shared/rules/addresses"
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible"
import { hashSecret } from "@/platform/secrets"
import type { Services } from "@/platform/services"

const WINDOW_SECONDS = 15 * 60
const FAILURES_PER_SUBJECT = 10
const FAILURES_PER_ADDRESS = 200

function limiter({ pool }: Services, keyPrefix: string, points: number): RateLimiterPostgres {
	return new RateLimiterPostgres({
		storeClient: pool,
		storeType: "pool",
		tableName: "throttles",
		tableCreated: true,
		clearExpiredByTimeout: false,
		keyPrefix,
		points,
		duration: WINDOW_SECONDS
	})
}

/**
 * Limits failed guesses by subject and address together, so that a stranger cannot lock a member out.
 * An attempt counts before it runs and is forgiven if it succeeds, so parallel guesses gain nothing.
 */
export async function throttled<Result>(
	services: Services,
	subject: string,
	ip: string | null,
	attempt: () => Promise<Result>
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
		throw error instanceof RateLimiterRes ? new ApiError("rate_limited", { retryAfter: Math.ceil(error.msBeforeNext / 1000) }) : error
	}

	const result = await attempt()

	await Promise.all([byAddress.reward(network), bySubject.delete(key)])

	return result
}
