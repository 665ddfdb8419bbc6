import { supportBody, supportRequest } from "@bcs/shared/api/support"
import type { Routes } from "@/platform/routing"
import { askForSupport } from "./supportRequests"

export const supportRoutes: Routes = {
	member(app) {
		app.post("/support", { schema: { body: supportBody, response: { 201: supportRequest } } }, async ({ context, body }, reply) =>
			reply.code(201).send(await askForSupport(context, body))
		)
	}
}
