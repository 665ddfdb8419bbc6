/* eslint-disable @typescript-eslint/no-explicit-any -- tests read whatever the API answers */
import { randomBytes } from "node:crypto"

export const PASSWORD = "correct horse battery"
export const OFFICE = "203.0.113.5"

type Ref = string | { id: string }
type Item = { kind: string; id: string }
type Content = string | Uint8Array
export type Answer = { status: number; headers: Headers; body: any; bytes: Buffer }

const idOf = (ref: Ref) => (typeof ref === "string" ? ref : ref.id)

export function multipart(fields: Record<string, string | undefined>, ...files: { content: Content; name?: string; type?: string }[]) {
	const form = new FormData()

	for (const [name, value] of Object.entries(fields)) {
		if (value !== undefined) {
			form.append(name, value)
		}
	}

	for (const { content, name = "upload", type } of files) {
		form.append("file", new Blob([content as Uint8Array<ArrayBuffer>], { type }), name)
	}

	return form
}

/** One person on one device, over real HTTP. The server trusts loopback as a proxy, so `ip` is the address that it sees. */
export class Client {
	token = ""
	deviceId = ""
	id = ""
	me: any = {}
	installId = randomBytes(32).toString("hex")
	password = PASSWORD
	url: string
	email: string
	ip: string | null

	constructor(url: string, email = "", ip: string | null = OFFICE) {
		this.url = url
		this.email = email
		this.ip = ip
	}

	get root(): string {
		return this.me.rootFolderId
	}

	get shared(): string {
		return this.me.sharedFolderId
	}

	/** The same session from another address, or against another server. */
	from(ip: string | null, url = this.url) {
		return Object.assign(new Client(url), this, { ip, url })
	}

	headers(): Record<string, string> {
		return { ...(this.token && { authorization: `Bearer ${this.token}` }), ...(this.ip && { "x-forwarded-for": this.ip }) }
	}

	/** Any answer, refusals included. */
	async call(method: string, path: string, body?: unknown, headers: Record<string, string> = {}): Promise<Answer> {
		const isJson = body !== undefined && !(body instanceof FormData)

		const response = await fetch(this.url + path, {
			method,
			headers: { ...this.headers(), ...(isJson && { "content-type": "application/json" }), ...headers },
			body: isJson ? JSON.stringify(body) : (body as FormData | undefined)
		})

		const bytes = Buffer.from(await response.arrayBuffer())
		const isParsed =
			bytes.length > 0 && response.headers.get("content-type")?.includes("json") && !response.headers.has("content-disposition")

		return { status: response.status, headers: response.headers, bytes, body: isParsed ? JSON.parse(bytes.toString()) : undefined }
	}

	/** The status and code of an answer, such as "403 forbidden", or "ok". */
	async outcome(method: string, path: string, body?: unknown) {
		const answer = await this.call(method, path, body)

		return answer.status < 300 ? "ok" : `${answer.status} ${answer.body?.code ?? answer.headers.get("x-error-code")}`
	}

	/** The body of an answer that has to succeed. */
	async send(method: string, path: string, body?: unknown, headers?: Record<string, string>) {
		const answer = await this.call(method, path, body, headers)

		if (answer.status >= 300) {
			throw new Error(`${method} ${path} answered ${answer.status}: ${answer.bytes.toString()}`)
		}

		return answer.body
	}

	get(path: string) {
		return this.send("GET", path)
	}

	post(path: string, body?: unknown) {
		return this.send("POST", path, body)
	}

	put(path: string, body?: unknown) {
		return this.send("PUT", path, body)
	}

	patch(path: string, body?: unknown) {
		return this.send("PATCH", path, body)
	}

	/** Every item of a list, through all its pages. */
	async list(path: string): Promise<any[]> {
		const items = []
		let cursor = ""

		do {
			const page = await this.get(cursor ? `${path}${path.includes("?") ? "&" : "?"}cursor=${cursor}` : path)

			items.push(...page.items)
			cursor = page.nextCursor
		} while (cursor)

		return items
	}

	signInBody() {
		return {
			email: this.email,
			password: this.password,
			installId: this.installId,
			deviceName: "Test phone",
			model: "Pixel 9",
			os: "Android 16"
		}
	}

	async signIn() {
		const answer = await this.post("/auth/sign-in", this.signInBody())

		Object.assign(this, { token: answer.token, deviceId: answer.deviceId, id: answer.userId })

		return answer
	}

	/** Accepts an invitation and signs in. With an administrator, the device is approved too. */
	async join(token: string, displayName: string, approver?: Client) {
		await this.post("/auth/invitations/accept", { token, displayName, password: this.password })

		const { deviceStatus } = await this.signIn()

		await approver?.post(`/devices/${this.deviceId}/approve`)

		if (approver || deviceStatus === "approved") {
			this.me = await this.get("/me")
		}

		return this
	}

	async addMember(displayName = "Hanako", { role = "member", approved = true } = {}) {
		const email = `${randomBytes(6).toString("hex")}@example.co.jp`
		const { invitationToken } = await this.post("/members", { email, role })

		return new Client(this.url, email, this.ip).join(invitationToken, displayName, approved ? this : undefined)
	}

	createFolder(name: string, parent: Ref = this.root) {
		return this.post("/folders", { parentId: idOf(parent), name })
	}

	upload(folder: Ref, name: string, content: Content = name, { type, reason }: { type?: string; reason?: string } = {}) {
		return this.post(`/folders/${idOf(folder)}/files`, multipart({ name, reason }, { content, type }))
	}

	async download(version: Ref) {
		const answer = await this.call("GET", `/versions/${idOf(version)}/content`)

		if (answer.status !== 200) {
			throw new Error(`The download answered ${answer.status}: ${answer.bytes.toString()}`)
		}

		return answer.bytes
	}

	grant(folder: Ref, principal: Ref, level: string) {
		return this.put(`/folders/${idOf(folder)}/grants`, {
			principalType: principal instanceof Client ? "user" : "group",
			principalId: idOf(principal),
			level
		})
	}

	delete(item: Item) {
		return this.send("DELETE", `/${item.kind}s/${item.id}`)
	}

	async namesIn(folder: Ref): Promise<string[]> {
		return (await this.list(`/folders/${idOf(folder)}/children`)).map(item => item.name)
	}
}
