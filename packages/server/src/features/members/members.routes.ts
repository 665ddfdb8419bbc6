import { idParams, pageOf, pageQuery } from "@bcs/shared/api/common"
import {
	colleague,
	createGroupBody,
	firstSteps,
	group,
	invitation,
	inviteBody,
	member,
	membersQuery,
	passwordReset,
	updateGroupBody,
	updateMemberBody
} from "@bcs/shared/api/members"
import { changeAccess } from "@/core/gate/changeAccess"
import type { Routes } from "@/platform/routing"
import { createGroup, deleteGroup, listGroups, requireGroup, updateGroup } from "./groups"
import { inviteMember, resendInvitation } from "./inviteMember"
import { firstStepsOf, listMembers, requireMember } from "./members.queries"
import { resetMemberPassword } from "./resetMemberPassword"
import { updateMember } from "./updateMember"

export const memberRoutes: Routes = {
	// Whoever shares a file or manages a folder has to name colleagues and groups.
	member(app) {
		app.get("/colleagues", { schema: { querystring: membersQuery, response: { 200: pageOf(colleague) } } }, ({ context, query }) =>
			listMembers(context, query, "active")
		)

		app.get("/groups", { schema: { querystring: pageQuery, response: { 200: pageOf(group) } } }, ({ context, query }) =>
			listGroups(context, query)
		)
	},

	admin(app) {
		app.get("/members", { schema: { querystring: membersQuery, response: { 200: pageOf(member) } } }, ({ context, query }) =>
			listMembers(context, query)
		)

		app.post("/members", { schema: { body: inviteBody, response: { 201: invitation } } }, async ({ context, body }, reply) =>
			reply.code(201).send(await changeAccess(context, change => inviteMember(change, body)))
		)

		app.get("/members/:id", { schema: { params: idParams, response: { 200: member } } }, ({ context, params }) =>
			requireMember(context, params.id)
		)

		app.patch(
			"/members/:id",
			{ schema: { params: idParams, body: updateMemberBody, response: { 200: member } } },
			({ context, params, body }) => changeAccess(context, change => updateMember(change, params.id, body))
		)

		app.post("/members/:id/invitation", { schema: { params: idParams, response: { 200: invitation } } }, ({ context, params }) =>
			changeAccess(context, change => resendInvitation(change, params.id))
		)

		app.post("/members/:id/password-reset", { schema: { params: idParams, response: { 200: passwordReset } } }, ({ context, params }) =>
			changeAccess(context, change => resetMemberPassword(change, params.id))
		)

		app.post("/groups", { schema: { body: createGroupBody, response: { 201: group } } }, async ({ context, body }, reply) =>
			reply.code(201).send(await changeAccess(context, change => createGroup(change, body)))
		)

		app.get("/groups/:id", { schema: { params: idParams, response: { 200: group } } }, ({ context, params }) =>
			requireGroup(context, params.id)
		)

		app.patch(
			"/groups/:id",
			{ schema: { params: idParams, body: updateGroupBody, response: { 200: group } } },
			({ context, params, body }) => changeAccess(context, change => updateGroup(change, params.id, body))
		)

		app.delete("/groups/:id", { schema: { params: idParams } }, async ({ context, params }, reply) => {
			await changeAccess(context, change => deleteGroup(change, params.id))

			return reply.code(204).send()
		})

		app.get("/organisation/first-steps", { schema: { response: { 200: firstSteps } } }, ({ context }) => firstStepsOf(context))
	}
}
