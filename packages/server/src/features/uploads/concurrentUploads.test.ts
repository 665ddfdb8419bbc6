import { setTimeout as sleep } from "node:timers/promises"
import { range } from "es-toolkit"
import { expect, test, vi } from "vitest"
import { changeTree } from "@/core/tree/changeTree"
import { asOperator } from "@/platform/context"
import { multipart } from "@/testing/client"
import { startCompany } from "@/testing/server"
import { storedObjects } from "@/testing/storedObjects"

/** Sends uploads while the tree is locked, so that they wait and are then ready together. */
async function sendAtOnce(company, sends) {
	const before = (await storedObjects(company)).length
	let answers

	await changeTree(asOperator(company.server.services, company.orgId), "exclusive", async () => {
		answers = Promise.all(
			sends.map(({ by = company.member, name, content = name, key, route = `/folders/${by.shared}/files` }) =>
				by.call("POST", route, multipart({ name }, { content }), key && { "idempotency-key": key })
			)
		)

		await vi.waitFor(async () => expect(await storedObjects(company)).toHaveLength(before + sends.length), 10_000)
		await sleep(200)
	})

	return answers
}

test("concurrent uploads each get their own file, journal row and audit entry, under their own sender", async () => {
	const company = await startCompany()
	const { admin, member, server, orgId } = company
	const sends = range(12).map(index => ({ by: index % 3 ? member : admin, name: `note-${index}.txt`, key: `key-${index}` }))
	const answers = await sendAtOnce(company, sends)
	const audit = await admin.list("/audit?action=upload")

	const { rows } = await server.services.pool.query(
		"select after_name as name, user_id from changes where org_id = $1 and after_version_id is not null",
		[orgId]
	)

	for (const [index, { by, name }] of sends.entries()) {
		expect(answers[index].body).toMatchObject({ name, owner: { id: by.id }, currentVersion: { number: 1 } })
		expect(String(await by.download(answers[index].body.currentVersion))).toBe(name)
		expect(rows.filter(row => row.name === name)).toMatchObject([{ user_id: by.id }])
		expect(audit.filter(entry => entry.detail.name === name)).toMatchObject([{ user: { id: by.id } }])
	}
})

test("a refused upload takes none of its neighbours with it, and leaves no bytes", async () => {
	const company = await startCompany()
	const { member } = company

	await member.createFolder("taken", member.shared)

	const answers = await sendAtOnce(
		company,
		["a", "b", "c", "taken", "d", "e"].map(name => ({ name }))
	)

	expect(answers.map(answer => answer.body.code ?? answer.body.currentVersion.number)).toEqual([1, 1, 1, "name_taken", 1, 1])
	expect(await member.namesIn(member.shared)).toEqual(["taken", "a", "b", "c", "d", "e"])
	expect(await storedObjects(company)).toHaveLength(5)
})

test("sends that wait together under one key make one voucher", async () => {
	const company = await startCompany()
	const resend = { route: "/vouchers", name: "receipt.txt", key: "once" }
	const answers = await sendAtOnce(company, [{ name: "first" }, resend, resend, resend, resend])
	const vouchers = await company.member.list("/vouchers")

	expect(vouchers).toHaveLength(1)
	expect(answers.slice(1).map(answer => answer.body.id)).toEqual(Array(4).fill(vouchers[0].id))
	expect(await storedObjects(company)).toHaveLength(2)
})

test.each([2, 3, 6])("%i uploads of one name that wait together all become versions, and the last is current", async count => {
	const company = await startCompany()
	const { member } = company
	const contents = range(count).map(index => `draft ${index}`)
	const [, { body: file }] = await sendAtOnce(company, [{ name: "first" }, ...contents.map(content => ({ name: "plan.txt", content }))])
	const versions = await member.list(`/files/${file.id}/versions`)

	expect((await Promise.all(versions.map(version => member.download(version)))).map(String).sort()).toEqual(contents)
	expect((await member.get(`/files/${file.id}`)).currentVersion).toEqual(versions[0])
})
