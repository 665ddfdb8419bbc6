import type { healthRoutes } from "@bcs/shared/api/health"
import { ApiError } from "@bcs/shared/errors"
import { withTimeout } from "es-toolkit"
import { readMarkers } from "@/platform/installation/storeMarker"
import type { Handlers } from "@/platform/routing"
import type { Services } from "@/platform/services"

const PROBE_TIMEOUT_MS = 3000

async function probe({ pool, store }: Services): Promise<void> {
	const [markers] = await Promise.all([readMarkers(store), pool.query("select")])

	// An unmounted volume lists as empty. The marker is read twice, since one listing can miss it while it is being replaced.
	if (markers.length === 0 && (await readMarkers(store)).length === 0) {
		throw new Error("The store of contents is empty.")
	}
}

/** The route needs no sign-in, so concurrent callers share one probe to limit its cost. */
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
