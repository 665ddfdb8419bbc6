import { launchAsAdmin } from "@/testing/screens"

test("settings: the password is changed and the language switched", async () => {
	const { app, admin } = await launchAsAdmin()
	const password = "a brand new password"

	await app.openTab("More")
	await app.press("Settings")
	await app.press("Change password")
	await app.type("Current password", admin.password)
	await app.type("New password", password)
	await app.press("Save")

	await app.press(/^Language/)
	await app.press("日本語")
	await app.control("ログアウト")
	expect(await admin.outcome("POST", "/auth/sign-in", { ...admin.signInBody(), password })).toBe("ok")
})
