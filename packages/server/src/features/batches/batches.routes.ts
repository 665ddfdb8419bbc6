import type { batchRoutes } from "@bcs/shared/api/batches"
import type { Handlers } from "@/platform/routing"
import { compareBatch } from "./compareBatch"
import { uploadBatch } from "./uploadBatch"

export const batchHandlers: Handlers<typeof batchRoutes> = {
	uploadBatch: async ({ request, params }) => ({ items: await uploadBatch(request, params.id) }),
	compareBatch: async ({ context, params, body }) => ({ items: await compareBatch(context, params.id, body.entries) })
}
