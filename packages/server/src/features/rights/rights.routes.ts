import type { grantRoutes } from "@bcs/shared/api/grants"
import type { Handlers } from "@/platform/routing"
import { listGrants, listOpeners } from "./grants.queries"
import { previewGrant, removeGrant, setGrant } from "./setGrant"

export const grantHandlers: Handlers<typeof grantRoutes> = {
	listGrants: ({ context, params }) => listGrants(context, params.id),
	setGrant: ({ context, params, body }) => setGrant(context, params.id, body),
	previewGrant: ({ context, params, body }) => previewGrant(context, params.id, body),
	removeGrant: ({ context, params }) => removeGrant(context, params.id, params.principalId),
	listOpeners: ({ context, params, query }) => listOpeners(context, params.id, query)
}
