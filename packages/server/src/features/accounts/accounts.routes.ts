import type { accountRoutes } from "@bcs/shared/api/accounts"
import { bearerHash, signOut } from "@/core/gate/sessions"
import { inspectLink } from "@/features/links/links"
import type { Handlers } from "@/platform/routing"
import { describeCaller, updateOrganisation } from "./organisation"
import { changePassword } from "./passwords"
import { signIn } from "./signIn"
import { acceptInvitation, resetPassword, setUpFirstOrganisation } from "./useLink"

export const accountHandlers: Handlers<typeof accountRoutes> = {
	signIn: ({ services, body, request }) => signIn(services, body, request.address),
	signOut: ({ services, request }) => signOut(services, bearerHash(request), request.address),
	inspectLink: ({ services, body }) => inspectLink(services, body.token),
	setUp: ({ services, body, request }) => setUpFirstOrganisation(services, body, request.address),
	acceptInvitation: ({ services, body, request }) => acceptInvitation(services, body, request.address),
	resetPassword: ({ services, body, request }) => resetPassword(services, body, request.address),
	getMe: ({ context }) => describeCaller(context),
	changePassword: ({ context, body }) => changePassword(context, body),
	updateOrganisation: ({ context, body }) => updateOrganisation(context, body)
}
