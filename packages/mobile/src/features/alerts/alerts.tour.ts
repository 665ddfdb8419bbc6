import { range } from "es-toolkit/math/range"
import { until } from "@/testing/lifecycle"
import { launch } from "@/testing/screens"

test("alerts: an administrator turns the hold on, releases intended work, and undoes another device's", async () => {
	const admin = await outside.startCompany()
	const [tidier, intruder] = [await admin.addMember("Jiro"), await admin.addMember("Hanako")]
	const folder = await admin.createFolder("Contracts", admin.shared)
	const app = await launch({ as: admin })

	async function deleteFolderAs(member) {
		await member.delete(folder)
		await until(async () => expect((await member.get("/me")).device.held).toBe(true))
	}

	await Promise.all(range(100).map(number => admin.upload(folder, `${number}.txt`)))
	await app.openTab("More")
	await app.press(/^Alerts/)
	await app.see("No open alerts")
	await app.press("Hold the device's changes")
	await until(async () => expect((await admin.get("/me")).organisation.holdOnAlert).toBe(true))

	await deleteFolderAs(tidier)
	await app.press(/^Jiro/)
	await app.see(/changes are on hold until you decide/)
	await app.press("This was intended")
	await app.press("Close the alert")
	await app.see("Intended")
	await tidier.post("/trash/restore", { items: [{ kind: "folder", id: folder.id }] })

	await deleteFolderAs(intruder)

	const later = await launch()

	await later.press(/100 files changed.*Hanako/)
	await later.press("Revoke this device and undo its changes")
	await later.press("Revoke")
	await later.see("Contracts")
	await later.press("Undo the changes")
	await later.see("1 item was put back")

	expect(await admin.namesIn(folder)).toHaveLength(100)
	expect(await admin.list("/alerts")).toMatchObject([{ outcome: "undone", device: { status: "revoked" } }, { outcome: "intended" }])
})
