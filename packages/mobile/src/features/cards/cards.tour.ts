import { until } from "@/testing/lifecycle"
import { launchAsAdmin } from "@/testing/screens"

test("cards: a card is typed in, linked to a file and edited", async () => {
	const { app, admin } = await launchAsAdmin(({ admin }) => admin.upload(admin.root, "contract.txt"))

	await app.openTab("Cards")
	await app.press("Add a card")
	await app.press("Type it in")
	await app.type("Name", "Ichiro Aoki")
	await app.press("Save")

	await app.press("Link file")
	await app.press(/^contract\.txt/)
	await app.type("Note (optional)", "Renews in April")
	await app.press("Link")
	await app.see(/Renews in April/)

	await app.press("Edit")
	await app.type("Company", "Aoba Trading")
	await app.press("Save")
	await until(async () => expect(await admin.list("/cards")).toMatchObject([{ personName: "Ichiro Aoki", company: "Aoba Trading" }]))
})
