import type { usageRoutes } from "@bcs/shared/api/usage"
import type { Handlers } from "@/platform/routing"
import { describeUsage } from "./usage.queries"

export const usageHandlers: Handlers<typeof usageRoutes> = {
	getUsage: ({ context }) => describeUsage(context)
}
