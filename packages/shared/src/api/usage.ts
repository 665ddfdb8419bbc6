import { z } from "zod"
import type { RouteTable } from "./route"

/** In bytes. Each stored version counts under the first that fits: trash, earlier versions, vouchers, cards, files. */
export const usageByKind = z.object({
	files: z.number(),
	vouchers: z.number(),
	cards: z.number(),
	earlierVersions: z.number(),
	trash: z.number()
})

export const usage = z.object({ usedBytes: z.number(), quotaBytes: z.number().nullable(), byKind: usageByKind })

export const usageRoutes = {
	getUsage: { method: "GET", path: "/organisation/usage", scope: "admin", reply: usage }
} as const satisfies RouteTable

export type Usage = z.infer<typeof usage>
export type UsageKind = keyof Usage["byKind"]
