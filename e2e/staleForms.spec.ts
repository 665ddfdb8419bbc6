import { saveVoucher, sendVoucher } from "../packages/server/src/testing/vouchers"
import { actOn, button, dialogButton, expectAccessible, field, openAs, row, text } from "./support/app"
import { expect, test } from "./support/fixtures"

const choice = (page, name) => page.getByRole("radio", { name })

test("a card's form keeps a colleague's other field, and asks about those that both changed", async ({ page, admin, member }) => {
	const { id } = await admin.post("/cards", { personName: "Ichiro Aoki", company: "Aoba" })

	await openAs(page, member, `card/${id}/edit`)
	await field(page, "Company").fill("Aoba Trading")
	await field(page, "Title").fill("Buyer")
	await admin.patch(`/cards/${id}`, { company: "Aoba Holdings", title: "Manager", phone: "03-5550-0123" })
	await button(page, "Save").click()

	await expect(dialogButton(page, "Save my choice")).toBeDisabled()
	await dialogButton(page, "Keep editing").click()
	await expect(field(page, "Title")).toHaveValue("Buyer")
	await button(page, "Save").click()

	await choice(page, /Aoba Holdings/).click()
	await choice(page, /Buyer/).click()
	await expectAccessible(page)
	await dialogButton(page, "Save my choice").click()
	await expect.poll(() => admin.get(`/cards/${id}`)).toMatchObject({ company: "Aoba Holdings", title: "Buyer", phone: "03-5550-0123" })
	await expect(field(page, "Title")).toHaveCount(0)
})

test("a voucher's conflict shows the colleague's amount, and is asked about once", async ({ page, admin, member }) => {
	const voucher = await sendVoucher(member)

	await openAs(page, member, `voucher/${voucher.id}`)
	await expect(button(page, "Read again")).toBeVisible()
	await field(page, "Transaction date").fill("2026/11/6")
	await field(page, "Counterparty").fill("Fuji Taxi")
	await field(page, "Amount").fill("1200")
	await saveVoucher(admin, voucher, { amountYen: 3400, memo: "Taxi" })
	await button(page, "Save").click()

	await expect(choice(page, /3,400/)).toBeVisible()
	await choice(page, /1,200/).click()
	await dialogButton(page, "Save my choice").click()
	await expect(field(page, "Reason for the change")).toHaveAttribute("aria-invalid", "true")
	await field(page, "Reason for the change").fill("Misread")
	await button(page, "Save").click()
	await expect.poll(() => admin.get(`/vouchers/${voucher.id}`)).toMatchObject({ amountYen: 1200, memo: "Taxi" })
})

test("a group, a rule and a name are saved without undoing a colleague's change", async ({ page, admin, member }) => {
	const group = await admin.post("/groups", { name: "Sales", memberIds: [member.id] })

	await openAs(page, admin, `admin/group/${group.id}`)
	await row(page, "Taro").click()
	await admin.patch(`/groups/${group.id}`, { removeMemberIds: [member.id] })
	await button(page, "Save").click()
	await expect.poll(async () => (await admin.get(`/groups/${group.id}`)).memberIds).toEqual([admin.id])
	await expect(button(page, "Save")).toBeDisabled()

	const rule = await admin.post("/ip-rules", { cidr: "203.0.113.0/24", label: "Office" })

	await openAs(page, admin, `admin/ip-rule/${rule.id}`)
	await field(page, "Label (optional)").fill("Head office")
	await admin.patch(`/ip-rules/${rule.id}`, { enabled: false, label: "Tokyo" })
	await button(page, "Save").click()
	await choice(page, /Head office/).click()
	await dialogButton(page, "Save my choice").click()
	await expect(field(page, "Label (optional)")).toHaveCount(0)
	expect(await admin.get(`/ip-rules/${rule.id}`)).toMatchObject({ label: "Head office", enabled: false })

	const file = await admin.upload(admin.shared, "plan.txt")

	await openAs(page, admin, `folder/${admin.shared}`)
	await actOn(page, "plan.txt", "Rename")
	await field(page, "Name").fill("mine.txt")
	await member.patch(`/files/${file.id}`, { name: "theirs.txt" })
	await dialogButton(page, "Save").click()
	await choice(page, /theirs.txt/).click()
	await dialogButton(page, "Save my choice").click()
	await expect(text(page, "theirs.txt")).toBeVisible()
	await expect(page.getByRole("dialog")).toHaveCount(0)
	expect(await admin.namesIn(admin.shared)).toEqual(["theirs.txt"])
})
