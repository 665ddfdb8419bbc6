import { ApiError } from "@bcs/shared/errors"
import { Semaphore } from "es-toolkit"

export type Bounds = {
	/** How many run at once in this process. */
	total: number
	perCompany: number
	perMember?: number
	/** How many more one member, or one company where members have no bound, may have waiting. */
	waiting: number
	/** For places that are held for long, so that the caller hears before its own timeout. */
	maxWaitMs?: number
}

/** Before sign-in, the caller's network stands for the company. */
export type Asker = { company: string; member?: string }

export type FairQueue = <Result>(asker: Asker, work: () => Promise<Result>) => Promise<Result>

const RETRY_AFTER_SECONDS = 2

function busy(): ApiError {
	return new ApiError("busy", { retryAfter: RETRY_AFTER_SECONDS })
}

/**
 * Bounds one scarce thing. A task queues behind its member's, then behind its company's, and only then in the common line.
 * So no company ever has more than `perCompany` tasks ahead of another's.
 */
export function createFairQueue({ total, perCompany, perMember, waiting, maxWaitMs }: Bounds): FairQueue {
	const lines = new Map<string, { semaphore: Semaphore; length: number }>()

	async function inLine<Result>(key: string, capacity: number, longest: number, next: () => Promise<Result>): Promise<Result> {
		const line = lines.get(key) ?? { semaphore: new Semaphore(capacity), length: 0 }

		if (line.length >= capacity + longest) {
			throw busy()
		}

		lines.set(key, line)
		line.length++

		await line.semaphore.acquire()

		try {
			return await next()
		} finally {
			line.semaphore.release()

			if (--line.length === 0) {
				lines.delete(key)
			}
		}
	}

	return ({ company, member }, work) =>
		new Promise((resolve, reject) => {
			let hasGivenUp = false

			function giveUp(): void {
				hasGivenUp = true
				reject(busy())
			}

			const timer = maxWaitMs === undefined ? undefined : setTimeout(giveUp, maxWaitMs).unref()

			async function start(): Promise<void> {
				clearTimeout(timer)

				return hasGivenUp ? undefined : resolve(await work())
			}

			const common = (): Promise<void> => inLine("all", total, Infinity, start)
			const asCompany = (): Promise<void> => inLine(`company ${company}`, perCompany, perMember ? Infinity : waiting, common)

			;(perMember ? inLine(`member ${company} ${member}`, perMember, waiting, asCompany) : asCompany()).catch(reject)
		})
}
