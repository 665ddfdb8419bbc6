import { routes } from "@bcs/shared/api/routes"
import { NO_OFFLINE_COPY, SAFE_TO_KEEP } from "@bcs/shared/rules/markedFolders"
import type { Api } from "@/platform/routing"

const SAFE_PATHS = new Set<string | undefined>(SAFE_TO_KEEP.map(name => routes[name].path))

/** Tells the app which replies it must not keep for offline use. Where marked folders are open, that is any reply not known to be safe. */
export function forbidOfflineCopies(app: Api): void {
	app.addHook("onSend", (request, reply, _payload, done) => {
		const caller = request.context?.caller

		if (caller?.lastMarkedAt && !caller.marksLocked) {
			if (!SAFE_PATHS.has(request.routeOptions.url) || [...(caller.opened?.values() ?? [])].includes(true)) {
				reply.header(NO_OFFLINE_COPY, "true")
			}
		}

		done()
	})
}
