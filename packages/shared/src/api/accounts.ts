import { z } from "zod"
import { expectedValues } from "../rules/conflicts"
import { MIN_PASSWORD_LENGTH } from "../rules/limits"
import { MAX_TRASH_DAYS } from "../rules/restoration"
import { lengthOf, lineOfText } from "../rules/text"
import { id, instant } from "./common"
import { deviceName, deviceStatus } from "./devices"
import type { RouteTable } from "./route"

export const role = z.enum(["member", "admin"])
export const userStatus = z.enum(["invited", "active", "disabled"])
export const language = z.enum(["ja", "en"])

export const email = z
	.string("required")
	.normalize("NFKC")
	.trim()
	.toLowerCase()
	.min(1, "required")
	.max(254, "too_long")
	.regex(z.regexes.html5Email, "email_malformed")
export const displayName = lineOfText(100).min(1, "required")
export const organisationName = lineOfText(200).min(1, "required")

// A Japanese keyboard may type the same password in full-width characters.
export const typedPassword = z.string("required").min(1, "required").max(1024, "too_long").normalize("NFKC")
export const newPassword = typedPassword.refine(text => lengthOf(text) >= MIN_PASSWORD_LENGTH, "password_short")

/** A random secret made on the device. The app uses 256 bits, as 64 hex digits. */
export const installId = z.string("required").min(16, "malformed").max(256, "too_long")

export const signInBody = z.object({ email, password: typedPassword, installId, deviceName, model: lineOfText(200), os: lineOfText(200) })
export const signedIn = z.object({ token: z.string(), deviceId: id, deviceStatus, userId: id })

/** One-time links read `<server>/app/link#token=…`. The fragment keeps the token out of servers' and proxies' logs. */
export const linkBody = z.object({ token: z.string("required").min(1, "required").max(200, "too_long") })
export const linkInfo = z.object({
	purpose: z.enum(["setup", "invitation", "reset"]),
	email: z.string().nullable(),
	organisationName: z.string().nullable()
})
export const acceptInvitationBody = linkBody.extend({ displayName, password: newPassword })
export const setupBody = acceptInvitationBody.extend({ organisationName, email, language: language.default("ja") })
export const resetPasswordBody = linkBody.extend({ password: newPassword })
export const linkUsed = z.object({ email: z.string() })

export const changePasswordBody = z.object({ currentPassword: typedPassword, newPassword })

export const user = z.object({ id, email: z.string(), displayName: z.string(), role, status: userStatus })
export const organisation = z.object({
	id,
	name: z.string(),
	ipEnforced: z.boolean(),
	trashDays: z.number(),
	/** An alert about changes also holds the device's further changes. */
	holdOnAlert: z.boolean(),
	/** From 1 to 12. */
	fiscalYearStartMonth: z.number(),
	createdAt: instant
})
export const updateOrganisationBody = z.object({
	name: organisationName.optional(),
	trashDays: z.number().int().min(1).max(MAX_TRASH_DAYS).optional(),
	holdOnAlert: z.boolean().optional(),
	fiscalYearStartMonth: z.number().int().min(1).max(12).optional(),
	expected: expectedValues(["name", "trashDays"])
})

export const me = z.object({
	user,
	organisation,
	device: z.object({ id, name: z.string(), status: deviceStatus, requestedAt: instant, held: z.boolean() }),
	ip: z.string().nullable(),
	rootFolderId: id,
	sharedFolderId: id,
	/** The member's own folder, where their scans go. */
	voucherFolderId: id,
	everyoneGroupId: id,
	accountingGroupId: id,
	voucherReadersGroupId: id,
	/** True for Accounting and administrators. */
	mayCheckVouchers: z.boolean(),
	/** When a folder was last marked as being for company networks only. Null where none is. */
	lastMarkedAt: instant.nullable(),
	/** These three are always 0 for a member who is no administrator. */
	pendingDevices: z.number(),
	openAlerts: z.number(),
	networkRequests: z.number(),
	/** The company has used 90% of its quota. Only an administrator is told. */
	storageNearlyFull: z.boolean(),
	/** Shares that came since the member last looked at their list. */
	newShares: z.number()
})

export const accountRoutes = {
	signIn: { method: "POST", path: "/auth/sign-in", scope: "open", body: signInBody, reply: signedIn },
	signOut: { method: "POST", path: "/auth/sign-out", scope: "token" },
	inspectLink: { method: "POST", path: "/auth/links/inspect", scope: "open", body: linkBody, reply: linkInfo },
	setUp: { method: "POST", path: "/auth/setup", scope: "open", body: setupBody, reply: linkUsed },
	acceptInvitation: { method: "POST", path: "/auth/invitations/accept", scope: "open", body: acceptInvitationBody, reply: linkUsed },
	resetPassword: { method: "POST", path: "/auth/password-reset", scope: "open", body: resetPasswordBody, reply: linkUsed },
	getMe: { method: "GET", path: "/me", scope: "member", reply: me },
	changePassword: { method: "POST", path: "/me/password", scope: "member", body: changePasswordBody },
	updateOrganisation: { method: "PATCH", path: "/organisation", scope: "admin", body: updateOrganisationBody, reply: organisation }
} as const satisfies RouteTable

export type Role = z.infer<typeof role>
export type UserStatus = z.infer<typeof userStatus>
export type Language = z.infer<typeof language>
export type SignInBody = z.infer<typeof signInBody>
export type SignedIn = z.infer<typeof signedIn>
export type LinkInfo = z.infer<typeof linkInfo>
export type AcceptInvitationBody = z.infer<typeof acceptInvitationBody>
export type SetupBody = z.infer<typeof setupBody>
export type ResetPasswordBody = z.infer<typeof resetPasswordBody>
export type ChangePasswordBody = z.infer<typeof changePasswordBody>
export type UpdateOrganisationBody = z.infer<typeof updateOrganisationBody>
export type User = z.infer<typeof user>
export type Organisation = z.infer<typeof organisation>
export type Me = z.infer<typeof me>
