/* eslint-disable @typescript-eslint/no-explicit-any -- the suite reads whatever is answered */
import { createHash, randomUUID } from "node:crypto"
import { me, signedIn } from "@bcs/shared/api/accounts"
import { auditEntry } from "@bcs/shared/api/audit"
import { card, cardLink } from "@bcs/shared/api/cards"
import { pageOf } from "@bcs/shared/api/common"
import { device } from "@bcs/shared/api/devices"
import { entry, fileDetail, folder, version } from "@bcs/shared/api/files"
import { folderGrants } from "@bcs/shared/api/grants"
import { member } from "@bcs/shared/api/members"
import { enforcement, ipRule } from "@bcs/shared/api/networks"
import { restoreReply, trashEntry } from "@bcs/shared/api/trash"
import { voucher, voucherDetail, voucherEdit } from "@bcs/shared/api/vouchers"
import axios, { type AxiosRequestConfig, type CreateAxiosDefaults } from "axios"
import { describe, expect, test } from "vitest"
import type { z } from "zod"
import { multipart, OFFICE, PASSWORD } from "@/testing/client"
import { startCompany } from "@/testing/server"
import { createFakeServer, FAKE_ADMIN } from "../../../mobile/src/fake/fakeServer"

// What the app may rely on, asked of the server and of its in-memory fake alike.

type Backend = { options: CreateAxiosDefaults; admin: object; comeFrom: (ip: string) => void }

const DEVICE = { installId: "0123456789abcdef", deviceName: "Phone", model: "Pixel 9", os: "Android 16" }

const backends: Record<string, () => Promise<Backend>> = {
	async server() {
		const { server, admin } = await startCompany()
		let ip = OFFICE

		const adapter: CreateAxiosDefaults["adapter"] = config =>
			axios.getAdapter("fetch")({ ...config, headers: config.headers.set("x-forwarded-for", ip) })

		return { options: { baseURL: server.url, adapter }, admin: admin.signInBody(), comeFrom: given => (ip = given) }
	},

	async fake() {
		const { adapter, controls } = createFakeServer()

		return { options: { adapter }, admin: { ...DEVICE, ...FAKE_ADMIN }, comeFrom: given => (controls.ip = given) }
	}
}

async function signIn({ options }: Backend, credentials: object) {
	const session = signedIn.parse((await axios.create(options).post("/auth/sign-in", credentials)).data)
	const http = axios.create({ ...options, validateStatus: () => true, headers: { Authorization: `Bearer ${session.token}` } })
	const call = (line: string, data: unknown = line.startsWith("POST") ? {} : undefined, more?: AxiosRequestConfig) =>
		http({ method: line.split(" ")[0], url: line.split(" ")[1], data, ...more })

	return {
		...session,
		call,
		send: async (line: string, data?: unknown, more?: AxiosRequestConfig): Promise<any> => (await call(line, data, more)).data,
		outcome: (line: string, data?: unknown) => call(line, data).then(reply => `${reply.status} ${reply.data?.code ?? "ok"}`),
		read: async <Shape>(path: string, schema: z.ZodType<Shape>) => schema.parse((await call(`GET ${path}`)).data),
		list: async <Shape>(path: string, schema: z.ZodType<Shape>) => pageOf(schema).parse((await call(`GET ${path}`)).data).items
	}
}

function form(name: string, content = name, fields = {}) {
	return multipart({ name, ...fields }, { content })
}

describe.each(Object.entries(backends))("the %s", (_name, start) => {
	async function company({ approved = true } = {}) {
		const backend = await start()
		const admin = await signIn(backend, backend.admin)
		const credentials = { ...DEVICE, email: `${randomUUID()}@example.co.jp`, password: PASSWORD }
		const { invitationToken: token } = await admin.send("POST /members", { email: credentials.email })

		await admin.send("POST /auth/invitations/accept", { token, displayName: "Jiro", password: PASSWORD })

		const jiro = await signIn(backend, credentials)

		if (approved) {
			await admin.send(`POST /devices/${jiro.deviceId}/approve`)
		}

		return { backend, admin, jiro, credentials, home: await admin.read("/me", me) }
	}

	test("makes the three checks in their order, and audits each refusal", async () => {
		const { backend, admin, jiro, credentials } = await company({ approved: false })

		expect(await admin.outcome("POST /auth/sign-in", { ...credentials, password: "wrong" })).toBe("401 unauthenticated")
		expect(await admin.list("/devices?status=pending", device)).toMatchObject([{ id: jiro.deviceId }])
		expect(await admin.outcome("PUT /ip-enforcement", { enforced: true })).toBe("409 would_lock_out")

		const rule = ipRule.parse(await admin.send("POST /ip-rules", { cidr: "２０３．０．１１３．７７／２４", label: "Office" }))

		expect(rule).toMatchObject({ cidr: "203.0.113.0/24", lastAddress: "203.0.113.255" })
		expect(enforcement.parse(await admin.send("PUT /ip-enforcement", { enforced: true })).enforced).toBe(true)
		expect(await admin.outcome(`DELETE /ip-rules/${rule.id}`)).toBe("409 would_lock_out")

		async function fromOutside(change: string, body?: object) {
			await admin.send(change, body)
			backend.comeFrom("198.51.100.9")

			return jiro.send("GET /me").finally(() => backend.comeFrom(OFFICE))
		}

		expect(await fromOutside("GET /me")).toMatchObject({ code: "device_not_approved", deviceStatus: "pending", deviceName: "Phone" })
		expect(await fromOutside(`POST /devices/${jiro.deviceId}/approve`)).toMatchObject({ code: "ip_blocked", ip: "198.51.100.9" })
		expect(await jiro.outcome("GET /devices")).toBe("403 forbidden")
		expect(await fromOutside(`POST /devices/${jiro.deviceId}/revoke`)).toMatchObject({ deviceStatus: "revoked" })
		expect(await fromOutside(`PATCH /members/${jiro.userId}`, { status: "disabled" })).toMatchObject({ code: "user_disabled" })
		expect(await admin.list("/members", member)).toContainEqual(expect.objectContaining({ id: jiro.userId, status: "disabled" }))

		const refusals = await admin.list(`/audit?action=refused&userId=${jiro.userId}`, auditEntry)

		expect(refusals.map(({ detail }) => detail.code)).toEqual(
			expect.arrayContaining(["user_disabled", "device_not_approved", "ip_blocked"])
		)
		expect(await admin.outcome(`POST /devices/${admin.deviceId}/revoke`)).toBe("409 would_lock_out")
	})

	test("holds members to their folder rights, also through a card's link", async () => {
		const { admin, jiro, home } = await company()
		const { id } = folder.parse(await admin.send("POST /folders", { parentId: home.sharedFolderId, name: "契約" }))
		const file = await admin.send(`POST /folders/${id}/files`, form("nda.pdf"))
		const person = card.parse(await admin.send("POST /cards", { personName: "ヤマダ", company: "㈱さくら" }))
		const grant = (level: string) => admin.send(`PUT /folders/${id}/grants`, { principalType: "user", principalId: jiro.userId, level })

		await admin.send(`POST /cards/${person.id}/links`, { fileId: file.id })
		await grant("view")

		expect((await admin.read(`/folders/${id}/grants`, folderGrants)).items).toContainEqual(expect.objectContaining({ level: "view" }))
		expect(await jiro.list(`/folders/${id}/children`, entry)).toMatchObject([{ name: "nda.pdf", level: "view" }])
		expect(await jiro.outcome(`DELETE /files/${file.id}`)).toBe("403 forbidden")
		expect(await jiro.list(`/cards?q=${encodeURIComponent("やまだ")}`, card)).toHaveLength(1)

		await grant("none")

		expect(await jiro.outcome(`GET /files/${file.id}`)).toBe("404 not_found")
		expect(await jiro.list(`/cards/${person.id}/links`, cardLink)).toEqual([
			{ id: expect.any(String), accessible: false, addedBy: expect.anything() }
		])
	})

	test("keeps versions, serves ranges, and restores from the trash", async () => {
		const { admin, home } = await company()
		const { id: folderId } = await admin.send("POST /folders", { parentId: home.sharedFolderId, name: "a" })
		const first = await admin.send(`POST /folders/${folderId}/files`, form("ガイド.txt", "first"))

		await admin.send(`POST /folders/${folderId}/files`, form("ガイド.txt".normalize("NFD"), "second"))
		await admin.send(`POST /versions/${first.currentVersionId}/restore`)

		const versions = await admin.list(`/files/${first.id}/versions`, version)
		const rest = await admin.call(`GET /versions/${versions[0]?.id}/content`, undefined, {
			headers: { Range: "bytes=2-" },
			responseType: "arraybuffer"
		})

		expect(versions).toMatchObject([{ number: 3, restoredFrom: 1 }, { size: 6 }, { size: 5 }])
		expect([rest.status, Buffer.from(rest.data).toString()]).toEqual([206, "rst"])
		expect(rest.headers["x-content-sha256"]).toBe(createHash("sha256").update("first").digest("hex"))
		expect((await admin.send(`PATCH /files/${first.id}`, { name: "a/b" })).fields).toEqual({ name: "name_slash" })
		expect(await admin.outcome("POST /folders", { parentId: home.sharedFolderId, name: "a" })).toBe("409 name_taken")
		expect(await admin.outcome(`DELETE /files/${first.id}`)).toBe("204 ok")
		expect(await admin.outcome(`DELETE /folders/${folderId}`)).toBe("204 ok")
		expect(await admin.list("/trash", trashEntry)).toContainEqual(
			expect.objectContaining({ id: first.id, daysLeft: 30, folderGone: true })
		)

		const { items } = restoreReply.parse(await admin.send("POST /trash/restore", { items: [{ kind: "file", id: first.id }] }))

		expect(items).toMatchObject([{ movedToRoot: true }])
		expect(await admin.read(`/files/${first.id}`, fileDetail)).toMatchObject({ folderId: home.rootFolderId, keepsOldRights: true })
	})

	test("files a voucher once, records its edits, and finds it", async () => {
		const { admin, jiro } = await company()
		const send = () => jiro.send("POST /vouchers", form("receipt.pdf"), { headers: { "Idempotency-Key": "one" } })
		const { id, revision, fileId } = voucherDetail.parse(await send())
		const saved = await jiro.send(`PATCH /vouchers/${id}`, { revision, counterparty: "Sakura Trading", amountYen: "５，５００" })
		const change = { revision: saved.revision, amountYen: 5000 }

		expect((await send()).id).toBe(id)
		expect((await jiro.send(`PATCH /vouchers/${id}`, change)).fields).toEqual({ reason: "reason_required" })
		expect((await jiro.send(`POST /files/${fileId}/upload`, form("b.pdf"))).fields).toEqual({ reason: "reason_required" })
		expect(await jiro.outcome(`PATCH /vouchers/${id}`, { ...change, reason: "Misread" })).toBe("200 ok")
		expect(await jiro.outcome(`PATCH /vouchers/${id}`, { ...change, reason: "Again" })).toBe("409 stale")
		expect((await jiro.list(`/vouchers/${id}/edits`, voucherEdit))[0]).toMatchObject({
			oldValue: "5500",
			newValue: "5000",
			reason: "Misread"
		})
		expect(await jiro.list("/vouchers?counterparty=sakura&amountFrom=1000&amountTo=5000", voucher)).toHaveLength(1)
		expect(await jiro.list("/vouchers?amountFrom=5001", voucher)).toEqual([])

		await jiro.send(`DELETE /vouchers/${id}`)

		expect(await admin.list("/vouchers", voucher)).toEqual([])
		expect(await admin.list("/vouchers?deleted=only", voucher)).toHaveLength(1)
	})
})

test("the fake refuses, fails and dawdles on demand", async () => {
	const { adapter, controls } = createFakeServer()
	const admin = await signIn({ options: { adapter } } as Backend, { ...DEVICE, ...FAKE_ADMIN })

	for (const code of ["user_disabled", "device_not_approved", "ip_blocked"] as const) {
		controls.failWith = code
		expect(await admin.outcome("GET /me")).toBe(`403 ${code}`)
	}

	controls.failWith = "internal"
	expect(await admin.outcome("GET /me")).toBe("500 internal")

	Object.assign(controls, { failWith: null, delayMs: 60_000 })
	await expect(admin.call("GET /me", undefined, { timeout: 5 })).rejects.toMatchObject({ code: "ECONNABORTED" })

	Object.assign(controls, { offline: true, delayMs: 0 })
	await expect(admin.call("GET /me")).rejects.toMatchObject({ code: "ERR_NETWORK" })
})
