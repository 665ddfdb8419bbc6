/* eslint-disable @typescript-eslint/no-explicit-any -- tests read whatever is answered */
import { randomUUID } from "node:crypto"
import { type Route, successStatusOf } from "@bcs/shared/api/route"
import { type RouteName, routes } from "@bcs/shared/api/routes"
import { errors } from "@bcs/shared/errors"
import axios, { type CreateAxiosDefaults } from "axios"
import { mapValues } from "es-toolkit"
import { expect, onTestFinished } from "vitest"
import { createFakeServer, FAKE_ADMIN } from "../../../mobile/src/fake/fakeServer"
import { multipart, OFFICE, PASSWORD } from "./client"
import { startLine } from "./line"
import { startCompany, startServer } from "./server"

export const HOTEL = "198.51.100.9"
export const DEVICE = { installId: "0123456789abcdef", deviceName: "Phone", model: "Pixel 9", os: "Android 16" }

/** `reading` is what the test's receipt says: the server then runs recognition, and the fake proposes those values. */
type Needs = { reading?: { txDate: string; counterparty: string; amountYen: number } }
type Backend = { options: CreateAxiosDefaults; credentials: object; comeFrom: (ip: string) => void; connect: (isUp: boolean) => void }
type Input = { id?: string; params?: object; query?: object; body?: unknown; headers?: Record<string, string> }
export type Api = Record<RouteName, (input?: Input) => Promise<any>>

async function realServer({ reading }: Needs): Promise<Backend> {
	const { server, admin } = await startCompany(reading && (await startServer()))
	const deadLine = await startLine(server.url)
	let baseURL = server.url
	let ip = OFFICE

	deadLine.down()
	onTestFinished(() => void deadLine.close())
	await (reading && server.startWorkers())

	const adapter: CreateAxiosDefaults["adapter"] = config =>
		axios.getAdapter("fetch")({ ...config, baseURL, headers: config.headers.set("x-forwarded-for", ip) })

	return {
		options: { adapter },
		credentials: admin.signInBody(),
		comeFrom: given => (ip = given),
		connect: isUp => (baseURL = isUp ? server.url : deadLine.url)
	}
}

async function fake(needs: Needs): Promise<Backend> {
	const { adapter, controls } = createFakeServer()

	Object.assign(controls, needs)

	return {
		options: { adapter },
		credentials: { ...DEVICE, ...FAKE_ADMIN },
		comeFrom: ip => (controls.ip = ip),
		connect: isUp => (controls.offline = !isUp)
	}
}

/** Calls routes by name. Every answer is held against the table, and a refusal is thrown as its body. */
export function apiOf(options: CreateAxiosDefaults, token?: string): Api {
	const http = axios.create({ ...options, validateStatus: () => true, headers: token ? { Authorization: `Bearer ${token}` } : {} })

	return mapValues(routes, (route: Route) => async ({ id, params, query, body, headers }: Input = {}) => {
		const reply = await http({
			method: route.method,
			url: route.path.replace(/:(\w+)/g, (_match, name) => ({ id, ...params })[name]),
			params: query,
			data: body ?? (route.method === "POST" ? {} : undefined),
			headers,
			responseType: route.sends ? "arraybuffer" : "json"
		})

		if (reply.status >= 400) {
			const refusal = route.sends ? JSON.parse(Buffer.from(reply.data).toString()) : reply.data

			expect(reply.status).toBe(errors[refusal.code][0])

			throw Object.assign(new Error(refusal.message), refusal)
		}

		expect(reply.status).toBe(headers?.Range ? 206 : successStatusOf(route))

		if (route.reply) {
			expect(reply.data).toEqual(route.reply.parse(reply.data))
		}

		return route.sends || route.tus ? { headers: reply.headers, bytes: Buffer.from(reply.data ?? "") } : reply.data
	})
}

export async function signIn(options: CreateAxiosDefaults, credentials: object) {
	const session = await apiOf(options).signIn({ body: credentials })

	return { ...apiOf(options, session.token), ...session, credentials } as Api & Record<string, any>
}

export function refused(call: Promise<unknown>, code: string, details: object = {}) {
	return expect(call).rejects.toMatchObject({ code, ...details })
}

export function fileForm(name: string, content: string | Uint8Array = name, type = "text/plain") {
	return multipart({ name }, { content, type })
}

/** For `describe.each`: starts a company with an administrator, a member called Jiro and a folder of its own under Shared. */
export const backends = Object.entries({ server: realServer, fake }).map(([name, start]) => ({
	name,
	async company({ approved = true, ...needs }: Needs & { approved?: boolean } = {}) {
		const { options, credentials, comeFrom, connect } = await start(needs)
		const admin = await signIn(options, credentials)
		const email = `${randomUUID()}@example.co.jp`
		const { invitationToken: token } = await admin.inviteMember({ body: { email } })

		await admin.acceptInvitation({ body: { token, displayName: "Jiro", password: PASSWORD } })

		const jiro = await signIn(options, { ...DEVICE, email, password: PASSWORD })
		const home = await admin.getMe()
		const folder = await admin.createFolder({ body: { parentId: home.sharedFolderId, name: "契約" } })

		await (approved && admin.approveDevice({ id: jiro.deviceId }))

		return {
			options,
			admin,
			jiro,
			home,
			folder,
			connect,
			upload: (name: string, content?: string | Uint8Array, by = admin) =>
				by.uploadFile({ id: folder.id, body: fileForm(name, content) }),
			grantJiro: (level: string) =>
				admin.setGrant({ id: folder.id, body: { principalType: "user", principalId: jiro.userId, level } }),
			fromHotel<Result>(call: () => Promise<Result>) {
				comeFrom(HOTEL)

				return call().finally(() => comeFrom(OFFICE))
			}
		}
	}
}))
