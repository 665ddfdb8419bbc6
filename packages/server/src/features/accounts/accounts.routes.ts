import {
	acceptInvitationBody,
	changePasswordBody,
	linkBody,
	linkInfo,
	linkUsed,
	me,
	organisation,
	resetPasswordBody,
	setupBody,
	signedIn,
	signInBody,
	updateOrganisationBody
} from "@bcs/shared/api/accounts"
import { bearerHash, signOut } from "@/core/gate/sessions"
import { inspectLink } from "@/features/links/links"
import type { Routes } from "@/platform/routing"
import { describeCaller, updateOrganisation } from "./organisation"
import { changePassword } from "./passwords"
import { signIn } from "./signIn"
import { acceptInvitation, resetPassword, setUpFirstOrganisation } from "./useLink"

export const accountRoutes: Routes = {
	open(app, services) {
		app.post("/auth/sign-in", { schema: { security: [], body: signInBody, response: { 200: signedIn } } }, ({ body, address }) =>
			signIn(services, body, address)
		)

		app.post("/auth/sign-out", async (request, reply) => {
			await signOut(services, bearerHash(request), request.address)

			return reply.code(204).send()
		})

		app.post("/auth/links/inspect", { schema: { security: [], body: linkBody, response: { 200: linkInfo } } }, ({ body }) =>
			inspectLink(services, body.token)
		)

		const linkReply = { security: [], response: { 200: linkUsed } }

		app.post("/auth/setup", { schema: { ...linkReply, body: setupBody } }, ({ body, address }) =>
			setUpFirstOrganisation(services, body, address)
		)

		app.post("/auth/invitations/accept", { schema: { ...linkReply, body: acceptInvitationBody } }, ({ body, address }) =>
			acceptInvitation(services, body, address)
		)

		app.post("/auth/password-reset", { schema: { ...linkReply, body: resetPasswordBody } }, ({ body, address }) =>
			resetPassword(services, body, address)
		)
	},

	member(app) {
		app.get("/me", { schema: { response: { 200: me } } }, ({ context }) => describeCaller(context))

		app.post("/me/password", { schema: { body: changePasswordBody } }, async ({ context, body }, reply) => {
			await changePassword(context, body)

			return reply.code(204).send()
		})
	},

	admin(app) {
		app.patch("/organisation", { schema: { body: updateOrganisationBody, response: { 200: organisation } } }, ({ context, body }) =>
			updateOrganisation(context, body)
		)
	}
}
