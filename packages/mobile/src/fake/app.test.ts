import { until } from "@/testing/lifecycle"
import { launch } from "@/testing/screens"
import { FAKE_ADMIN } from "./fakeServer"

beforeAll(() => {
	process.env.EXPO_PUBLIC_FAKE = "1"
	jest.spyOn(console, "info").mockImplementation()
})

afterAll(() => {
	delete process.env.EXPO_PUBLIC_FAKE
})

test("on the fake, an administrator adds, edits and enforces a rule", async () => {
	const app = await launch()

	await app.signIn(FAKE_ADMIN)
	await app.see("Shared")
	await app.press(/^More(, tab|$)/)
	await app.press(/^IP rules/)
	await app.press("Add a rule")
	await app.type("Address or range", "203.0.113.0/24")
	await app.type("Label (optional)", "Office")
	await app.press("Save")

	await app.press(/^Office/)
	await app.see("Will be saved as 203.0.113.0/24")
	await app.type("Address or range", "203.0.113.0/28")
	await app.press("Save")
	await app.see(/^203\.0\.113\.0\/28/)

	const toggle = await until(() => app.screen.getByRole("switch", { name: /^Allow listed networks only/, disabled: false }))

	jest.requireActual("@testing-library/react-native/pure").fireEvent.press(toggle)
	await app.press("Turn on")

	// The codes are offered only once the restriction is on.
	await app.press("Create codes")
	await app.see(/^FAKE-\d{4}/)
})
