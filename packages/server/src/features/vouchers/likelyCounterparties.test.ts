import { writeFileSync } from "node:fs"
import { join } from "node:path"
import { expect, test, vi } from "vitest"
import { importIssuers } from "@/features/issuers/importIssuers"
import { scratchFolder } from "@/testing/installation"
import { READING, recognise } from "@/testing/readings"
import { registerLine } from "@/testing/register"
import { startCompany, startServer } from "@/testing/server"
import { saveVoucher, sendVoucher } from "@/testing/vouchers"
import { recogniseVoucherJob } from "./recogniseVoucher"

const [SHOP, PERSON, OURS, UNKNOWN] = ["T7000012050002", "T7123456789012", "T3000000000003", "T4000000000004"]
const PHONE = ["0355500123"]

async function companyWithRegister() {
	const company = await startCompany(await startServer())
	const path = join(scratchFolder(), "all.csv")

	writeFileSync(
		path,
		registerLine({ number: SHOP, name: "株式会社あおば", tradeName: "あおば文具" }) +
			registerLine({ number: PERSON }) +
			registerLine({ number: OURS, name: "Sakura Trading株式会社" })
	)
	await importIssuers(company.server.services, [path], false)

	async function read(reading) {
		const voucher = await sendVoucher(company.member)

		await recognise(company, voucher, { counterparty: "あおは文貝", ...reading })

		return company.member.get(`/vouchers/${voucher.id}`)
	}

	const namesFor = reading => read(reading).then(voucher => [voucher.counterparty, ...voucher.alternatives.counterparty])
	const confirm = async (reading, counterparty) => saveVoucher(company.member, await read(reading), { counterparty })

	return { namesFor, confirm }
}

test("the registered name is proposed, unless the heading is a brand or the company has confirmed another for that number", async () => {
	const { namesFor, confirm } = await companyWithRegister()

	await confirm({ phoneNumbers: PHONE }, "電話の主")

	expect(await namesFor({ registrationNumber: SHOP, phoneNumbers: PHONE })).toEqual(["株式会社あおば", "あおば文具", "あおは文貝"])
	expect(await namesFor({ registrationNumber: SHOP, counterparty: null })).toEqual(["株式会社あおば", "あおば文具"])
	expect(await namesFor({ registrationNumber: PERSON })).toEqual(["あおは文貝"])
	expect(await namesFor({ registrationNumber: UNKNOWN })).toEqual(["あおは文貝"])
	expect(await namesFor({ registrationNumber: SHOP, counterparty: "LAWSON", counterpartyRole: "brand" })).toEqual([
		"LAWSON",
		"株式会社あおば",
		"あおば文具"
	])

	await confirm({ registrationNumber: SHOP }, "あおば")

	expect(await namesFor({ registrationNumber: SHOP })).toEqual(["あおば", "株式会社あおば", "あおば文具", "あおは文貝"])
})

test("the company's own numbers lead neither to itself nor to its last customer", async () => {
	const { namesFor, confirm } = await companyWithRegister()

	await confirm({ registrationNumber: UNKNOWN, phoneNumbers: PHONE }, "前の得意先")

	expect(await namesFor({ registrationNumber: OURS, counterparty: null })).toEqual([null])
	expect(
		await namesFor({ registrationNumber: UNKNOWN, phoneNumbers: PHONE, counterparty: "次の得意先", counterpartyRole: "addressee" })
	).toEqual(["次の得意先"])
})

test("recognition is told the company's name", async () => {
	const { server, orgId, member } = await startCompany()
	const { id } = await sendVoucher(member)
	const decoder = { ...server.services.decoder, inspectScan: vi.fn(), readVoucher: vi.fn().mockResolvedValue(READING) }

	await recogniseVoucherJob.run({ ...server.services, decoder }, { orgId, voucherId: id }, { isLast: false })

	expect(decoder.readVoucher).toHaveBeenCalledWith(expect.anything(), expect.objectContaining({ ownNames: ["Sakura Trading"] }))
})
