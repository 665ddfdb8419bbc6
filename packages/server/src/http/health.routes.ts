import type { healthRoutes } from "@bcs/shared/api/health"
import { ApiError } from "@bcs/shared/errors"
import { withTimeout } from "es-toolkit"
import { readMarks } from "@/platform/installation/storeMark"
import type { Handlers } from "@/platform/routing"
import type { Services } from "@/platform/services"

const PROBE_TIMEOUT_MS = 3000

async function probe({ pool, store }: Services): Promise<void> {
	const [marks] = await Promise.all([readMarks(store), pool.query("select")])

	// A volume that is not mounted lists as empty. A mark being renewed can be missed once.
	if (marks.length === 0 && (await readMarks(store)).length === 0) {
		throw new Error("The store of contents is empty.")
	}
}

/** Anyone may ask, so callers share the probe that is under way. */
const probes = new WeakMap<Services, Promise<void>>()

export const healthHandlers: Handlers<typeof healthRoutes> = {
	checkHealth: ({ reply }) => reply.send({ status: "ok" }),
	async checkReady({ services, reply }) {
		const probing = probes.get(services) ?? withTimeout(() => probe(services), PROBE_TIMEOUT_MS).finally(() => probes.delete(services))

		probes.set(services, probing)

		await probing.catch((cause: unknown) => Promise.reject(Object.assign(new ApiError("unavailable"), { cause })))

		return reply.send({ status: "ok" })
	}
}
