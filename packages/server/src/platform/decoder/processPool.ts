import { Semaphore } from "es-toolkit"
import { startDecoderProcess, type DecoderProcess } from "./decoderProcess"
import type { Operations } from "./protocol"

export type PoolOptions = { script: string; processes: number; niceness: number; timeoutMs: number }

export type ProcessPool<Known extends Operations> = {
	operation: <Name extends keyof Known & string>(name: Name) => Known[Name]
	close: () => Promise<void>
}

const IDLE_MS = 5 * 60_000

/** A queue served by a few child processes. They start when needed, and end when idle to give their memory back. */
export function createProcessPool<Known extends Operations>({ script, processes, niceness, timeoutMs }: PoolOptions): ProcessPool<Known> {
	const turns = new Semaphore(processes)
	const busy = new Set<DecoderProcess>()
	const idle = new Map<DecoderProcess, NodeJS.Timeout>()

	let closed = false

	function takeProcess(): DecoderProcess {
		if (closed) {
			throw new Error("The decoder is closed.")
		}

		for (const [child, timer] of idle) {
			clearTimeout(timer)
			idle.delete(child)

			if (child.isAlive()) {
				return child
			}
		}

		return startDecoderProcess(script, niceness)
	}

	async function run(name: string, args: unknown[]): Promise<unknown> {
		const child = takeProcess()

		busy.add(child)

		try {
			return await child.call({ name, args }, timeoutMs)
		} catch (error) {
			// A shutdown is not the file's fault.
			throw closed ? new Error("The decoder is closed.") : error
		} finally {
			busy.delete(child)
			idle.set(child, setTimeout(child.kill, IDLE_MS).unref())
		}
	}

	return {
		operation<Name extends keyof Known & string>(name: Name) {
			const queued: Operations[string] = async (...args) => {
				await turns.acquire()

				return run(name, args).finally(() => turns.release())
			}

			return queued as Known[Name]
		},
		async close() {
			closed = true

			await Promise.all([...busy, ...idle.keys()].map(child => child.kill()))
		}
	}
}
