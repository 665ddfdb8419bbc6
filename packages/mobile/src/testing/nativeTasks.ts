import { randomUUID } from "node:crypto"
import { EventEmitter } from "node:events"
import fs from "node:fs"
import { type ClientRequest, type IncomingMessage, request } from "node:http"
import { basename, join } from "node:path"
import { Platform } from "react-native"
import { type FileSystemFile, requireFreeBytes } from "./nativeFiles"

// expo-file-system's transfers, behaving as its Swift and Kotlin sources do, over real HTTP.

type Options = {
	httpMethod?: string
	headers?: Record<string, string>
	uploadType?: number
	fieldName?: string
	mimeType?: string
	parameters?: object
}

const { setTimeout: systemTimeout } = globalThis
const SENT_AT_ONCE = 256 * 1024
const NEVER = new Promise<never>(() => {})

class Task {
	events = new EventEmitter()
	call?: ClientRequest
	process = phone.process

	addListener(name: string, listener: (data: object) => void) {
		this.events.on(name, listener)

		return { remove: () => this.events.off(name, listener) }
	}

	report(progress: object) {
		if (!phone.isLocked && this.process.alive) {
			this.events.emit("progress", progress)
		}
	}

	ask(url: string, method: string, headers: Options["headers"], body = Buffer.of()) {
		return new Promise<IncomingMessage>((resolve, reject) => {
			if (this.process.alive) {
				const sized = { ...headers, ...(method !== "GET" && { "Content-Length": body.length }) }

				this.call = request(url, { method, headers: sized, agent: false }, resolve).on("error", reject)
				this.process.onKill.push(() => this.call?.destroy())
				void this.write(this.call, body)
			}
		})
	}

	async write(call: ClientRequest, body: Buffer) {
		for (let sent = 0; sent < body.length && !call.destroyed; sent += SENT_AT_ONCE) {
			const error = await new Promise(resolve => call.write(body.subarray(sent, sent + SENT_AT_ONCE), resolve))

			if (!error) {
				this.report({ bytesSent: Math.min(sent + SENT_AT_ONCE, body.length), totalBytes: body.length })
			}
		}

		call.end()
	}

	cancel() {
		this.call?.destroy()
	}
}

export class FileSystemDownloadTask extends Task {
	state = "active"
	paused = { url: "", partial: "", headers: {} as Options["headers"] }

	/** iOS gathers the bytes in a file of its own, and Android in the destination. */
	start(url: string, to: FileSystemFile, { headers }: Options) {
		return this.run(url, to, Platform.OS === "ios" ? join(phone.root, "system", randomUUID()) : to.path, headers, 0)
	}

	resume(url: string, to: FileSystemFile, resumeData: string, { headers }: Options) {
		if (Platform.OS === "android") {
			return this.run(url, to, to.path, headers, Number(resumeData))
		}

		const old = JSON.parse(atob(resumeData))

		return this.run(old.url, to, old.partial, old.headers, fs.statSync(old.partial).size)
	}

	pause() {
		this.state = "paused"
		super.cancel()

		return { resumeData: fs.existsSync(this.paused.partial) ? btoa(JSON.stringify(this.paused)) : null }
	}

	cancel() {
		this.state = "cancelled"
		super.cancel()
	}

	async run(url: string, to: FileSystemFile, partial: string, headers: Options["headers"], offset: number) {
		this.paused = { url, partial, headers }

		try {
			const reply = await this.ask(url, "GET", { ...headers, ...(offset > 0 && { Range: `bytes=${offset}-` }) })
			let bytesWritten = reply.statusCode === 206 ? offset : 0

			if (Number(reply.statusCode) >= 300) {
				throw new Error(
					`Unable to download a file: ${Platform.OS === "ios" ? "server returned " : ""}HTTP ${reply.resume().statusCode}`
				)
			}

			requireFreeBytes(Number(reply.headers["content-length"]))
			fs.appendFileSync(partial, "")
			fs.truncateSync(partial, bytesWritten)

			for await (const chunk of reply) {
				fs.appendFileSync(partial, chunk)
				this.report({ bytesWritten: (bytesWritten += chunk.length) })
			}

			fs.renameSync(partial, to.path)

			return to.uri
		} catch (error) {
			if (!this.process.alive || (this.state === "cancelled" && Platform.OS === "android")) {
				return NEVER
			}

			return this.state === "paused" ? null : Promise.reject(error)
		}
	}
}

export class FileSystemUploadTask extends Task {
	isCancelled = false

	cancel() {
		this.isCancelled = true
		super.cancel()
	}

	async start(
		url: string,
		file: FileSystemFile,
		{ httpMethod = "POST", headers, uploadType, fieldName, mimeType, parameters = {} }: Options
	) {
		const part = "--boundary\r\nContent-Disposition: form-data; name="
		const fields = Object.entries(parameters).map(([name, value]) => `${part}"${name}"\r\n\r\n${value}\r\n`)
		const opening = `${fields.join("")}${part}"${fieldName ?? basename(file.path)}"; filename="${basename(file.path)}"\r\nContent-Type: ${mimeType}\r\n\r\n`
		const content = fs.readFileSync(file.path)
		const body = uploadType ? Buffer.concat([Buffer.from(opening), content, Buffer.from("\r\n--boundary--\r\n")]) : content

		const allHeaders = { ...(uploadType && { "Content-Type": "multipart/form-data; boundary=boundary" }), ...headers }

		// iOS writes a form to disk first.
		requireFreeBytes(uploadType && Platform.OS === "ios" ? body.length : 0)

		while (!this.isCancelled) {
			try {
				const reply = await this.ask(url, httpMethod, allHeaders, body)

				return { status: reply.statusCode, body: Buffer.concat(await reply.toArray()).toString() }
			} catch (error) {
				if (!this.process.alive || Platform.OS === "android") {
					return this.process.alive ? Promise.reject(error) : NEVER
				}

				// A background session reports no lost connection. It waits, and sends the request again from its start.
				await new Promise(resolve => systemTimeout(resolve, 200))
			}
		}

		throw new Error("Upload was cancelled")
	}
}
