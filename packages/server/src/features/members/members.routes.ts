import type { memberRoutes } from "@bcs/shared/api/members"
import { changeAccess } from "@/core/gate/changeAccess"
import type { Handlers } from "@/platform/routing"
import { createGroup, deleteGroup, listGroups, requireGroup, updateGroup } from "./groups"
import { inviteMember, resendInvitation } from "./inviteMember"
import { firstStepsOf, listMembers, requireMember } from "./members.queries"
import { resetMemberPassword } from "./resetMemberPassword"
import { updateMember } from "./updateMember"
import { withdrawInvitation } from "./withdrawInvitation"

export const memberHandlers: Handlers<typeof memberRoutes> = {
	listColleagues: ({ context, query }) => listMembers(context, query, "active"),
	listGroups: ({ context, query }) => listGroups(context, query),
	listMembers: ({ context, query }) => listMembers(context, query),
	inviteMember: ({ context, body }) => inviteMember(context, body),
	getMember: ({ context, params }) => requireMember(context, params.id),
	updateMember: ({ context, params, body }) => changeAccess(context, change => updateMember(change, params.id, body)),
	resendInvitation: ({ context, params }) => resendInvitation(context, params.id),
	withdrawInvitation: ({ context, params }) => changeAccess(context, change => withdrawInvitation(change, params.id)),
	resetMemberPassword: ({ context, params }) => resetMemberPassword(context, params.id),
	createGroup: ({ context, body }) => changeAccess(context, change => createGroup(change, body)),
	getGroup: ({ context, params }) => requireGroup(context, params.id),
	updateGroup: ({ context, params, body }) => changeAccess(context, change => updateGroup(change, params.id, body)),
	deleteGroup: ({ context, params }) => changeAccess(context, change => deleteGroup(change, params.id)),
	getFirstSteps: ({ context }) => firstStepsOf(context)
}
