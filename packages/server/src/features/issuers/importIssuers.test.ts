import { randomUUID } from "node:crypto"
import { writeFileSync } from "node:fs"
import { join } from "node:path"
import { strToU8, zipSync } from "fflate"
import { range } from "es-toolkit"
import { expect, test } from "vitest"
import { newInstallation, scratchFolder } from "@/testing/installation"
import { registerLine } from "@/testing/register"
import { startServer } from "@/testing/server"
import { fileVoucher } from "@/testing/vouchers"
import { importIssuers } from "./importIssuers"
import { lookUpIssuer } from "./issuers.queries"

const [A, B, C, D, E] = ["T7000012050002", "T7123456789012", "T3000000000003", "T4000000000004", "T5000000000005"]

function fileOf(content: string | Uint8Array) {
	const path = join(scratchFolder(), randomUUID())

	writeFileSync(path, content)

	return path
}

const zipOf = (...lines: string[]) => zipSync({ "all.csv": strToU8(lines.join("")), "all.csv.asc": strToU8("signature") }, { level: 0 })
const download = (...lines: string[]) => fileOf(zipOf(...lines))

test("the operator loads the register beside a running server, and vouchers then say what it says", async () => {
	const bcs = await newInstallation()

	await bcs.serve()

	const { member } = await bcs.createCompany()
	const vouchers = await Promise.all([A, B, C, D, E, null].map(registrationNumber => fileVoucher(member, { registrationNumber })))

	expect(vouchers.map(voucher => voucher.issuer)).toEqual(Array(6).fill(null))

	const companies = download(
		registerLine({ number: A, name: '株式会社ＡＢＣ　"東京",大阪' }),
		registerLine({ number: A, name: "株式会社旧名", latest: "0", process: "03", expiredOn: "2024-01-01", updatedOn: "2024-01-05" }),
		registerLine({ number: B, name: "有限会社みなと", process: "04", cancelledOn: "2025-04-01", updatedOn: "2025-04-02" })
	)
	const people = fileOf(`\ufeff${registerLine({ number: C })}\n${registerLine({ number: D, process: "02", expiredOn: "2025/1/1" })}`)

	expect(await bcs.succeed("issuers", "import", companies, people)).toMatch(/5 rows, of which 1 were superseded.*2025-04-02/)

	const issuers = await Promise.all(vouchers.map(async ({ id }) => (await member.get(`/vouchers/${id}`)).issuer))

	expect(issuers).toMatchObject([
		{ status: "registered", name: '株式会社ABC "東京",大阪', endedOn: null, asOf: "2025-04-02" },
		{ status: "cancelled", name: "有限会社みなと", endedOn: "2025-04-01" },
		{ status: "registered", name: null },
		{ status: "expired", endedOn: "2025-01-01" },
		{ status: "not_found" },
		null
	])
	expect(await bcs.run("issuers", "import", "missing.zip")).toMatchObject({ status: 1, stderr: expect.stringMatching(/^ENOENT.*\n$/) })
})

test("daily files change and delete rows, in any order and any number of times", async () => {
	const { services } = await startServer()
	const many = range(6000).map(index => registerLine({ number: `T${1e12 + index}`, name: `会社${index}` }))
	const whole = download(...many, registerLine({ number: A, name: "旧名" }), registerLine({ number: B, name: "誤登録" }))
	const daily = download(
		registerLine({ number: A, name: "新名", process: "02", updatedOn: "2026-11-13" }),
		registerLine({ number: B, process: "99", latest: "", updatedOn: "" })
	)

	for (const files of [[whole, daily], [daily, whole, whole], [whole]]) {
		await Promise.all([importIssuers(services, files, false), importIssuers(services, [daily], false)])

		expect(await lookUpIssuer(services.db, A)).toMatchObject({ name: "新名", asOf: "2026-11-13" })
		expect(await lookUpIssuer(services.db, B)).toMatchObject({ status: "not_found", name: null })
		expect(await lookUpIssuer(services.db, "T1000000004999")).toMatchObject({ name: "会社4999" })
	}

	await importIssuers(services, [download(registerLine({ number: C }))], true)

	expect(await lookUpIssuer(services.db, A)).toMatchObject({ status: "not_found", asOf: "2022-06-13" })
})

test("a fault in any file is named, and leaves the register as it was", async () => {
	const { services } = await startServer()
	const good = registerLine({ number: B, name: "AAAA" })
	const flipped = Buffer.from(Buffer.from(zipOf(good)).toString("latin1").replace("AAAA", "AAAB"), "latin1")

	await importIssuers(services, [download(registerLine({ number: A, name: "あおば" }))], false)

	for (const [content, message] of [
		[zipOf(good, "1,2,3\n"), /all\.csv: Row 2 has 3 columns/],
		[registerLine({ number: "登録番号" }), /Row 1, column 2: "登録番号" is not a registration number/],
		[registerLine({ number: B, process: "21" }), /column 3: "21"/],
		[registerLine({ number: B, expiredOn: "2025-02-30" }), /column 11: "2025-02-30" is not a date/],
		[`${good}2,"T70`, /not the register's CSV/],
		[Buffer.of(0x8a, 0x94, 0x8e, 0xae), /not UTF-8/],
		[zipOf(good).subarray(0, -30), /damaged/],
		[flipped, /damaged/],
		[zipSync({ "all.json": strToU8("[]") }), /in CSV format/],
		["", /no rows/]
	] as const) {
		await expect(importIssuers(services, [download(good), fileOf(content)], true)).rejects.toThrow(message)
	}

	expect(await lookUpIssuer(services.db, A)).toMatchObject({ name: "あおば" })
	expect(await lookUpIssuer(services.db, B)).toMatchObject({ status: "not_found" })
})
