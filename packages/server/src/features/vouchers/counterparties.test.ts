import { expect, test } from "vitest"
import { recognise } from "@/testing/readings"
import { startCompany } from "@/testing/server"
import { fileVoucher, sendVoucher } from "@/testing/vouchers"

const NUMBER = "T7000012050002"

/** One issuer spelled three ways in the member's six vouchers, and a fourth way in one that only the administrator can see. */
async function startWithSpellings() {
	const company = await startCompany()

	for (const [day, counterparty] of ["株式会社さくら商事", "株式会社さくら商事", "桜商事", "SAKURA", "桜商事", "桜商事"].entries()) {
		await fileVoucher(company.member, { counterparty, registrationNumber: NUMBER, txDate: `2026-12-0${day + 1}` })
	}

	await fileVoucher(company.member, { counterparty: "さくら銀行" })
	await fileVoucher(company.admin, { counterparty: "さくら秘密商事", registrationNumber: NUMBER })

	return company
}

test("names in use are suggested, most used first, by part of the name or by number, from confirmed vouchers that the member can see", async () => {
	const company = await startWithSpellings()
	const { admin, member } = company
	const names = async (client, query) =>
		(await client.list(`/counterparties?limit=2&${new URLSearchParams(query)}`)).map(({ name }) => name)

	await recognise(company, await sendVoucher(member), { counterparty: "さくら誤読" })

	expect(await member.list(`/counterparties?q=${encodeURIComponent("ｻｸﾗ")}`)).toEqual([
		{ name: "株式会社さくら商事", registrationNumber: NUMBER, count: 2 },
		{ name: "さくら銀行", registrationNumber: null, count: 1 }
	])
	expect(await names(admin, { q: "秘密" })).toEqual(["さくら秘密商事"])
	expect(await names(member, { q: "%" })).toEqual([])
	expect(await names(member, { q: " " })).toHaveLength(4)

	for (const query of [{ registrationNumber: NUMBER }, { q: "７０００-0120-50002" }]) {
		expect(await names(member, query)).toEqual(["桜商事", "株式会社さくら商事", "SAKURA"])
	}
})

test("a search by name points to the other vouchers of its results' numbers, within its other conditions and the member's rights", async () => {
	const { admin, member } = await startWithSpellings()
	const others = async (client, query) => (await client.get(`/counterparties/other-spellings?${new URLSearchParams(query)}`)).spellings

	expect(await others(member, { counterparty: "㈱さくら" })).toEqual([
		{ registrationNumber: NUMBER, names: ["桜商事", "SAKURA"], count: 4 }
	])
	expect(await others(admin, { counterparty: "㈱さくら" })).toMatchObject([{ count: 5 }])
	expect(await others(member, { counterparty: "さくら", dateTo: "2026-12-03" })).toMatchObject([{ names: ["桜商事"], count: 1 }])
	expect(await others(member, { counterparty: "秘密" })).toEqual([])
	expect(await others(member, { counterparty: "銀行" })).toEqual([])
	expect(await others(member, {})).toEqual([])
})
