import { describe, expect, test } from "vitest"
import { apiOf, backends, DEVICE, HOTEL, refused, signIn } from "@/testing/backends"
import { OFFICE, PASSWORD } from "@/testing/client"
import { createFakeServer, FAKE_ADMIN } from "../../../mobile/src/fake/fakeServer"

// What the app relies on about people and networks, asked of the server and of its fake alike.

describe.each(backends)("$name", ({ company }) => {
	test("makes the three checks in their order, and audits each refusal", async () => {
		const { admin, jiro, fromHotel } = await company({ approved: false })

		await refused(jiro.signIn({ body: { ...jiro.credentials, password: "wrong" } }), "unauthenticated")
		await admin.createIpRules({ body: { rules: [{ cidr: OFFICE }] } })
		await admin.setEnforcement({ body: { enforced: true } })
		await refused(fromHotel(jiro.getMe), "device_not_approved")
		await admin.approveDevice({ id: jiro.deviceId })
		await refused(fromHotel(jiro.getMe), "ip_blocked", { ip: HOTEL })
		await refused(jiro.listDevices(), "forbidden")
		await admin.updateMember({ id: jiro.userId, body: { status: "disabled" } })
		await refused(fromHotel(jiro.getMe), "user_disabled")
		await refused(admin.revokeDevice({ id: admin.deviceId }), "would_lock_out")

		const { items } = await admin.listAudit({ query: { action: "refused", userId: jiro.userId } })

		expect(items.map(({ detail }) => detail.code)).toEqual(["user_disabled", "forbidden", "ip_blocked", "device_not_approved"])
		expect(String((await admin.exportAudit({ query: { action: "refused" } })).bytes)).toContain(HOTEL)
	})

	test("takes a request, admits its device when that is allowed, and keeps a marked folder locked to it", async () => {
		const { admin, jiro, fromHotel } = await company()
		const { sharedFolderId: parentId } = await admin.getMe()
		const { id } = await admin.createFolder({ body: { parentId, name: "Payroll" } })
		const inner = await admin.createFolder({ body: { parentId: id, name: "2027" } })
		const mark = { id, body: { companyNetworksOnly: true } }

		await refused(admin.updateFolder(mark), "company_network_required")
		await admin.createIpRule({ body: { cidr: OFFICE } })
		await admin.setEnforcement({ body: { enforced: true } })
		await admin.updateFolder(mark)
		await fromHotel(() => jiro.requestNetwork({ body: { note: "Until Friday" } }))
		await refused(fromHotel(jiro.getMe), "ip_blocked", { request: { ip: HOTEL, declined: false } })

		const [request] = (await admin.listRefusals({ query: { waiting: true } })).items

		expect(request).toMatchObject({ device: { id: jiro.deviceId }, note: "Until Friday" })
		expect(await admin.allowRequest({ id: request.id, body: { scope: "device" } })).toMatchObject({ principalId: jiro.deviceId })
		expect(await admin.getMe()).toMatchObject({ networkRequests: 0, lastMarkedAt: expect.any(String) })
		expect(await jiro.getFolder(inner)).toMatchObject({ inMarkedFolder: true, companyNetworksOnly: false })
		expect((await fromHotel(() => jiro.listChildren({ id: parentId }))).items).toMatchObject([{ id, locked: true }, { locked: false }])

		await refused(admin.declineRequest(request), "wrong_state")
		await refused(
			fromHotel(() => jiro.getFolder(inner)),
			"company_network_required"
		)
	})

	test("shows who was refused, and lets an administrator back in with a recovery code", async () => {
		const { admin, fromHotel } = await company()
		const { codes } = await admin.renewRecoveryCodes()
		const recover = () => fromHotel(() => admin.recoverNetwork({ body: { ...admin.credentials, code: codes[0] } }))

		await admin.createIpRule({ body: { cidr: OFFICE } })
		await admin.setEnforcement({ body: { enforced: true } })
		await refused(fromHotel(admin.getMe), "ip_blocked", { canRecover: true })

		expect((await admin.listRefusals()).items).toMatchObject([{ ip: HOTEL, proof: "device", allowedNow: false }])

		const rule = await recover()

		await refused(recover(), "unauthenticated")

		expect(await fromHotel(admin.getEnforcement)).toMatchObject({ coveredUntil: rule.expiresAt, recoveryCodesLeft: codes.length - 1 })
		expect((await admin.testAddress({ query: { address: HOTEL } })).rules).toMatchObject([{ id: rule.id, principalName: "Taro" }])

		await admin.deleteIpRule(rule)

		expect((await admin.listIpRules()).items).toMatchObject([{ cidr: `${OFFICE}/32` }])
	})

	test("invites members, and changes and resets their passwords", async () => {
		const { options, admin, jiro } = await company()
		const invited = await admin.inviteMember({ body: { email: `new-${jiro.credentials.email}` } })
		const { invitationToken: token } = await admin.resendInvitation(invited)

		await refused(admin.inspectLink({ body: { token: invited.invitationToken } }), "link_expired")
		await refused(admin.inviteMember({ body: { email: jiro.credentials.email } }), "email_taken")

		expect(await admin.inspectLink({ body: { token } })).toMatchObject({ purpose: "invitation", email: invited.email })
		expect((await admin.listMembers({ query: { q: "new-" } })).items).toMatchObject([{ status: "invited" }])
		expect((await jiro.listColleagues({ query: { q: "new-" } })).items).toEqual([])

		await jiro.changePassword({ body: { currentPassword: PASSWORD, newPassword: "another long password" } })
		await refused(jiro.signIn({ body: jiro.credentials }), "unauthenticated")

		const { resetUrl } = await admin.resetMemberPassword({ id: jiro.userId })

		await jiro.resetPassword({ body: { token: resetUrl.split("#token=")[1], password: PASSWORD } })
		await refused(jiro.getMe(), "unauthenticated")

		const again = await signIn(options, jiro.credentials)

		expect(await again.renameOwnDevice({ body: { name: "Desk" } })).toMatchObject({ id: jiro.deviceId, name: "Desk" })

		await again.signOut()
		await refused(again.getMe(), "unauthenticated")
	})

	test("withdraws an invitation, finds devices, and approves several", async () => {
		const { admin, jiro } = await company({ approved: false })
		const group = await admin.createGroup({ body: { name: "Sales" } })
		const invited = await admin.inviteMember({ body: { email: `new-${jiro.credentials.email}`, groupIds: [group.id] } })
		const ids = [jiro.deviceId]

		expect(await admin.getGroup(group)).toMatchObject({ memberIds: [invited.id] })

		await admin.withdrawInvitation(invited)
		await refused(admin.withdrawInvitation({ id: jiro.userId }), "wrong_state")

		expect(await admin.getGroup(group)).toMatchObject({ memberIds: [] })
		expect(await admin.approveDevices({ body: { ids } })).toEqual({ approvedIds: ids, skippedIds: [] })
		expect(await admin.approveDevices({ body: { ids } })).toEqual({ approvedIds: [], skippedIds: ids })
		expect((await admin.listDevices({ query: { q: "ＪＩＲＯ" } })).items).toMatchObject([{ id: jiro.deviceId, lastSeenAt: null }])

		await admin.resetMemberPassword({ id: jiro.userId })
		await refused(jiro.getMe(), "unauthenticated")
		await refused(jiro.signIn({ body: jiro.credentials }), "unauthenticated")
		await refused(admin.resetMemberPassword({ id: admin.userId }), "would_lock_out")
	})

	test("gives rights through a group, and says beforehand who would lose them", async () => {
		const { admin, jiro, folder } = await company()
		const group = await admin.createGroup({ body: { name: "HR" } })
		const grant = { id: folder.id, body: { principalType: "group", principalId: group.id, level: "edit" } }

		expect((await admin.previewGrant(grant)).losing).toContainEqual({ id: jiro.userId, displayName: "Jiro" })

		await admin.setGrant(grant)
		await refused(jiro.getFolder(folder), "not_found")
		await admin.updateGroup({ id: group.id, body: { memberIds: [jiro.userId] } })
		await refused(admin.deleteGroup(group), "group_in_use")

		expect(await jiro.getFolder(folder)).toMatchObject({ level: "edit" })
		expect(await admin.getGroup(group)).toMatchObject({ memberIds: [jiro.userId] })
		expect((await admin.getMember({ id: jiro.userId })).groupIds).toContain(group.id)
		expect((await admin.listOpeners(folder)).items).toContainEqual(
			expect.objectContaining({ level: "edit", through: [{ ...grant.body, name: "HR" }] })
		)

		await admin.removeGrant({ id: folder.id, params: { principalId: group.id } })
		await admin.deleteGroup(group)

		expect(await admin.listGrants(folder)).toMatchObject({ items: [], inherited: [{ level: "edit" }] })
		expect((await jiro.listGroups()).items).not.toContainEqual(expect.objectContaining({ name: "HR" }))
	})

	test("keeps settings and support requests, and rejects a device", async () => {
		const { admin, jiro } = await company({ approved: false })

		await admin.updateOrganisation({ body: { trashDays: 60 } })

		expect(await admin.getMe()).toMatchObject({ organisation: { trashDays: 60 }, pendingDevices: 1 })
		expect(await admin.rejectDevice({ id: jiro.deviceId })).toMatchObject({ status: "rejected" })
		expect(await admin.getFirstSteps()).toMatchObject({ membersInvited: true, accountingFilled: false })
		expect(await admin.askForSupport({ body: { subject: " Help ", message: "Please" } })).toMatchObject({ subject: "Help" })
		expect(JSON.parse((await jiro.checkHealth()).bytes)).toEqual({ status: "ok" })
		expect(JSON.parse((await jiro.checkReady()).bytes)).toEqual({ status: "ok" })

		await refused(admin.getMember({ id: "not-an-id" }), "not_found")
	})
})

test("the fake is set up through its link, once", async () => {
	const { adapter } = createFakeServer()
	const body = { token: "setup", organisationName: "Aoba", email: "a@example.co.jp", displayName: "Aoi", password: PASSWORD }

	await apiOf({ adapter }).setUp({ body })
	await refused(apiOf({ adapter }).setUp({ body }), "link_expired")

	expect(await (await signIn({ adapter }, { ...DEVICE, ...body })).getMe()).toMatchObject({ organisation: { name: "Aoba" } })
})

test("the fake refuses, fails and delays on demand", async () => {
	const { adapter, controls } = createFakeServer()
	const admin = await signIn({ adapter, timeout: 5 }, { ...DEVICE, ...FAKE_ADMIN })

	for (const code of ["user_disabled", "device_not_approved", "ip_blocked", "internal"] as const) {
		controls.failWith = code
		await refused(admin.getMe(), code)
	}

	Object.assign(controls, { failWith: null, delayMs: 60_000 })
	await refused(admin.getMe(), "ECONNABORTED")
})
