import cluster, { type Worker } from "node:cluster"
import { once } from "node:events"
import { buildApp } from "@/http/app"
import { closeGracefully } from "@/http/connections"
import { OperatorError } from "@/platform/operatorError"
import type { Services } from "@/platform/services"

export type Running = { stop: () => Promise<void> }

const RESTART_MS = 1000

export async function listen(services: Services): Promise<Running> {
	const { host, port } = services.config
	const app = buildApp(services)

	await app.ready()
	await app.listen({ host, port }).catch((error: Error) => {
		throw new OperatorError(`Cannot listen on ${host}, port ${port}: ${error.message}. Change HOST or PORT.`)
	})

	return { stop: () => closeGracefully(app) }
}

/** Copies of this command that share one port and only answer requests. One that dies is replaced. */
export async function forkListeners({ config, log }: Services): Promise<Running> {
	const children = new Set<Worker>()
	let serving = false

	function fork(): Worker {
		// Each sync to disk occupies one of libuv's threads, of which there are otherwise four.
		const env = { DATABASE_URL: config.databaseUrl, UV_THREADPOOL_SIZE: process.env.UV_THREADPOOL_SIZE ?? "16" }
		const child = cluster.fork(env).on("error", err => log.warn({ err }, "an API process did not answer"))

		children.add(child)

		return child.once("exit", (code, signal) => {
			children.delete(child)

			setTimeout(() => {
				if (serving) {
					log.error({ code, signal }, "an API process ended, and is replaced")
					fork()
				}
			}, RESTART_MS).unref()
		})
	}

	async function stop(): Promise<void> {
		serving = false
		children.forEach(child => child.process.kill("SIGTERM"))

		await Promise.all([...children].map(child => once(child.process, "exit")))
	}

	const listening = Array.from({ length: config.processes }, fork).map(
		child => new Promise<boolean>(resolve => child.once("listening", () => resolve(true)).once("exit", () => resolve(false)))
	)

	serving = (await Promise.all(listening)).every(Boolean)

	if (!serving) {
		await stop()

		throw new OperatorError("The server did not start.")
	}

	return { stop }
}
