import { line, until } from "@/testing/lifecycle"
import { launchAsAdmin } from "@/testing/screens"

test("devices: a double tap on Approve decides one device", async () => {
	const { app, admin } = await launchAsAdmin(async ({ admin }) => {
		await admin.addMember("Ken", { approved: false })
		await admin.addMember("Mika", { approved: false })
	})

	await app.openTab("More")
	await app.press(/^Devices/)
	await app.see("Mika")
	await Promise.all([app.press("Approve", { pageX: 90, pageY: 300 }), app.press("Reject", { pageX: 95, pageY: 305 })])
	await until(() => expect(app.screen.queryAllByText("Approve").length).toBe(1))
	expect(await admin.list("/devices?status=pending")).toHaveLength(1)
	expect(line.calls(/^POST \/devices\/.*\/(approve|reject)/)).toMatchObject([{ call: expect.stringMatching(/approve$/) }])
})

test("devices: the chosen ones are approved together, and one is found by its member's name and revoked", async () => {
	const { app, admin } = await launchAsAdmin(async ({ admin }) => {
		for (const name of ["Ken", "Mika", "Stranger"]) {
			await admin.addMember(name, { approved: false })
		}
	})
	const membersWith = async status => (await admin.list(`/devices?status=${status}`)).map(device => device.user.displayName)

	await app.openTab("More")
	await app.press(/^Devices/)
	await app.press("Select")
	await app.press(/^Ken/)
	await app.press(/^Mika/)
	await app.press("Approve 2 devices")
	await app.seeNo("Mika")
	expect(await membersWith("pending")).toEqual(["Stranger"])

	await app.type("Search by member or device", "hana")
	await app.press("Revoke")
	await app.see("Revoke Test phone?")
	await app.press("Revoke")
	await until(async () => expect(await membersWith("revoked")).toEqual(["Hanako"]))
})
