import { z } from "zod"
import { expectedValues } from "../rules/conflicts"
import { lineOfText } from "../rules/text"
import { displayName, email, role, user } from "./accounts"
import { id, idParams, pageOf, pageQuery, person } from "./common"
import type { RouteTable } from "./route"

export const member = user.extend({
	groupIds: z.array(id),
	/** An administrator has reset the password, and the member has not yet set a new one. */
	passwordEnded: z.boolean()
})
export const colleague = person.extend({ email: z.string() })
export const membersQuery = pageQuery.extend({ q: lineOfText(200).optional() })

/** What became of a link's mail. `mailFailure` is null when it was sent, and when the server sends no mail. */
export const mailOutcome = z.object({
	mailed: z.boolean(),
	/** `answer` is the mail server's own refusal. It is null when that server could not be reached. */
	mailFailure: z.object({ answer: z.string().nullable() }).nullable()
})

export const inviteBody = z.object({ email, role: role.default("member"), groupIds: z.array(id).max(100).default([]) })
export const invitation = user.extend({ invitationToken: z.string(), invitationUrl: z.string(), ...mailOutcome.shape })

export const updateMemberBody = z.object({
	role: role.optional(),
	status: z.enum(["active", "disabled"]).optional(),
	displayName: displayName.optional()
})

/** Where the link is mailed, the administrator does not get to see it. */
export const passwordReset = mailOutcome.extend({ resetUrl: z.string().nullable() })

export const groupName = lineOfText(100).min(1, "required")
export const group = z.object({
	id,
	name: z.string(),
	builtIn: z.enum(["everyone", "accounting", "voucher_readers"]).nullable(),
	memberIds: z.array(id)
})
const memberIds = z.array(id).max(10_000)

export const createGroupBody = z.object({ name: groupName, memberIds: memberIds.default([]) })
export const updateGroupBody = z.object({
	name: groupName.optional(),
	/** Replaces the whole list. The next two leave alone whoever they do not name. */
	memberIds: memberIds.optional(),
	addMemberIds: memberIds.optional(),
	removeMemberIds: memberIds.optional(),
	expected: expectedValues(["name"])
})

/** What a new organisation has done so far of what keeps it safe and useful. */
export const firstSteps = z.object({ secondWayIn: z.boolean(), membersInvited: z.boolean(), accountingFilled: z.boolean() })

export const memberRoutes = {
	// Whoever shares a file or manages a folder has to name colleagues and groups.
	listColleagues: { method: "GET", path: "/colleagues", scope: "member", query: membersQuery, reply: pageOf(colleague) },
	listGroups: { method: "GET", path: "/groups", scope: "member", query: pageQuery, reply: pageOf(group) },
	listMembers: { method: "GET", path: "/members", scope: "admin", query: membersQuery, reply: pageOf(member) },
	inviteMember: { method: "POST", path: "/members", scope: "admin", body: inviteBody, reply: invitation, creates: true },
	getMember: { method: "GET", path: "/members/:id", scope: "admin", params: idParams, reply: member },
	updateMember: { method: "PATCH", path: "/members/:id", scope: "admin", params: idParams, body: updateMemberBody, reply: member },
	resendInvitation: { method: "POST", path: "/members/:id/invitation", scope: "admin", params: idParams, reply: invitation },
	withdrawInvitation: { method: "DELETE", path: "/members/:id/invitation", scope: "admin", params: idParams },
	resetMemberPassword: { method: "POST", path: "/members/:id/password-reset", scope: "admin", params: idParams, reply: passwordReset },
	createGroup: { method: "POST", path: "/groups", scope: "admin", body: createGroupBody, reply: group, creates: true },
	getGroup: { method: "GET", path: "/groups/:id", scope: "admin", params: idParams, reply: group },
	updateGroup: { method: "PATCH", path: "/groups/:id", scope: "admin", params: idParams, body: updateGroupBody, reply: group },
	deleteGroup: { method: "DELETE", path: "/groups/:id", scope: "admin", params: idParams },
	getFirstSteps: { method: "GET", path: "/organisation/first-steps", scope: "admin", reply: firstSteps }
} as const satisfies RouteTable

export type Member = z.infer<typeof member>
export type Colleague = z.infer<typeof colleague>
export type MembersQuery = z.infer<typeof membersQuery>
export type MailOutcome = z.infer<typeof mailOutcome>
export type InviteBody = z.infer<typeof inviteBody>
export type Invitation = z.infer<typeof invitation>
export type UpdateMemberBody = z.infer<typeof updateMemberBody>
export type PasswordReset = z.infer<typeof passwordReset>
export type Group = z.infer<typeof group>
export type CreateGroupBody = z.infer<typeof createGroupBody>
export type UpdateGroupBody = z.infer<typeof updateGroupBody>
export type FirstSteps = z.infer<typeof firstSteps>
