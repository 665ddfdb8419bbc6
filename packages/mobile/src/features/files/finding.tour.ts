import { launchAsAdmin } from "@/testing/screens"

test("finding: a search shows each result's folder and narrows to this one, and Recent leads back to a file's folder", async () => {
	const { app } = await launchAsAdmin(async ({ admin, member }) => {
		await member.upload(await admin.createFolder("Sales", admin.shared), "髙橋 quote.txt")
		await admin.upload(await admin.createFolder("Board"), "quote 高橋.txt")
	})

	await app.press(/^Shared$|^Shared [^w]/)
	await app.see("Sales")
	await app.press("Search")
	await app.type("Search all folders by name", "高橋 quote")
	await app.see("quote 高橋.txt")
	await app.press("In this folder")
	await app.seeNo("quote 高橋.txt")
	await app.see("髙橋 quote.txt")
	await app.see("Sales")

	await app.openTab("More")
	await app.press("Recent")
	await app.press("Actions for quote 高橋.txt")
	await app.press("Open its folder")
	await app.control("Upload")
	await app.see("quote 高橋.txt")
})
