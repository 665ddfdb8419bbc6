import { ApiError } from "@bcs/shared/errors"
import { withTimeout } from "es-toolkit"
import { readMarks } from "@/platform/installation/storeMark"
import type { Routes } from "@/platform/routing"
import type { Services } from "@/platform/services"

const PROBE_TIMEOUT_MS = 3000

async function probe({ pool, store }: Services): Promise<void> {
	const [marks] = await Promise.all([readMarks(store), pool.query("select")])

	// A volume that is not mounted lists as empty. A mark being renewed can be missed once.
	if (marks.length === 0 && (await readMarks(store)).length === 0) {
		throw new Error("The store of contents is empty.")
	}
}

export const healthRoutes: Routes = {
	open(app, services) {
		// Anyone may ask, so callers share the probe that is under way.
		let probing: Promise<void> | undefined

		app.get("/health", { exposeHeadRoute: true, schema: { security: [] } }, () => ({ status: "ok" }))

		app.get("/ready", { schema: { security: [] } }, async () => {
			probing ??= withTimeout(() => probe(services), PROBE_TIMEOUT_MS).finally(() => (probing = undefined))

			await probing.catch((cause: unknown) => Promise.reject(Object.assign(new ApiError("unavailable"), { cause })))

			return { status: "ok" }
		})
	}
}
