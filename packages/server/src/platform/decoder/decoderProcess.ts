import { fork } from "node:child_process"
import { setPriority, getPriority } from "node:os"
import { pick } from "es-toolkit"
import type { Call, Reply } from "./protocol"
import { UnreadableError } from "./unreadable"

export type DecoderProcess = {
	/** One call at a time. Past the time limit the process is killed. */
	call: (call: Call, timeoutMs: number) => Promise<unknown>
	isAlive: () => boolean
	kill: () => Promise<void>
}

const START_TIMEOUT_MS = 60_000

export function startDecoderProcess(script: string, niceness: number): DecoderProcess {
	const child = fork(script, {
		serialization: "advanced",
		execArgv: [],
		// It parses strangers' files, so it is given none of the server's secrets.
		env: pick(process.env, ["PATH", "HOME", "TMPDIR", "LANG", "BCS_DIST"]),
		stdio: ["ignore", "ignore", "pipe", "ipc"]
	})

	let alive = true
	let lastWords = ""
	let deliver: (message: unknown) => void

	const ended = new Promise<void>(resolve => child.on("error", () => resolve()).on("close", () => resolve())).then(() => {
		alive = false
		deliver(undefined)
	})

	child.on("message", message => deliver(message))
	child.stderr?.on("data", (chunk: Buffer) => (lastWords = (lastWords + chunk.toString()).slice(-1000)))

	if (child.pid) {
		setPriority(child.pid, Math.max(niceness, getPriority()))
	}

	function kill(): Promise<void> {
		alive = false
		child.kill("SIGKILL")

		return ended
	}

	/** Undefined when the process ends instead. */
	function nextMessage(timeoutMs: number): Promise<unknown> {
		const timer = setTimeout(kill, timeoutMs)

		return new Promise(resolve => (deliver = resolve)).finally(() => clearTimeout(timer))
	}

	const ready = nextMessage(START_TIMEOUT_MS)

	return {
		isAlive: () => alive,
		kill,
		async call(call, timeoutMs) {
			if (!(await ready) || !alive) {
				throw new Error(`The decoder did not start. ${lastWords}`)
			}

			const answered = nextMessage(timeoutMs)

			// A failed send means that the process has ended, which the answer reports.
			child.send(call, () => undefined)

			const reply = (await answered) as Reply | undefined

			if (!reply) {
				throw new UnreadableError("gave_up", `The decoder ran out of time or memory, or crashed. ${lastWords}`)
			}

			if ("reason" in reply) {
				throw new UnreadableError(reply.reason, reply.message)
			}

			return reply.value
		}
	}
}
