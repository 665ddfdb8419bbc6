import type { supportRoutes } from "@bcs/shared/api/support"
import type { Handlers } from "@/platform/routing"
import { askForSupport } from "./supportRequests"

export const supportHandlers: Handlers<typeof supportRoutes> = {
	askForSupport: ({ context, body }) => askForSupport(context, body)
}
