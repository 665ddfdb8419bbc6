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
