import { spawn } from "node:child_process"
import { once } from "node:events"
import { randomBytes } from "node:crypto"
import { join } from "node:path"
import { text } from "node:stream/consumers"
import { Client } from "./client"

export type Settings = Record<string, string>

const BUILT = join(import.meta.dirname, "../../../../dist/bcs.js")

/** The built `bcs` command, run as an operator runs it, with these settings and no others. */
export function commandWith(settings: Settings, program = BUILT) {
	const url = `http://127.0.0.1:${settings.PORT}`

	function start(args: string[], input = "") {
		const child = spawn(process.execPath, [program, ...args], { env: { PATH: process.env.PATH, ...settings } })

		child.stdin.on("error", () => undefined).end(input)

		return child
	}

	const run = (...args: string[]) => runWithInput("", ...args)

	async function runWithInput(input: string, ...args: string[]) {
		const child = start(args, input)
		const [stdout, stderr, [status]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, "close")])

		return { status: status as number, stdout, stderr }
	}

	/** What a command prints, where it has to succeed. */
	async function succeed(...args: string[]) {
		const { status, stdout, stderr } = await run(...args)

		if (status !== 0) {
			throw new Error(`bcs ${args.join(" ")} failed:\n${stdout}${stderr}`)
		}

		return stdout
	}

	async function serve(...args: string[]) {
		const child = start(["serve", ...args])
		const exited = once(child, "close")
		let output = ""

		await new Promise<void>((resolve, reject) => {
			for (const stream of [child.stdout, child.stderr]) {
				stream.setEncoding("utf8").on("data", (piece: string) => {
					output = (output + piece).slice(-50_000)

					if (piece.includes("is running")) {
						resolve()
					}
				})
			}

			void exited.then(() => reject(new Error(`The server did not start:\n${output}`)))
		})

		return {
			pid: child.pid as number,
			exited,
			output: () => output,
			/** Gives the exit status. */
			async stop(signal: NodeJS.Signals = "SIGTERM") {
				child.kill(signal)

				return (await exited)[0] as number | null
			}
		}
	}

	/** A new organisation with an administrator and a member, both on approved devices. */
	async function createCompany() {
		const email = `${randomBytes(6).toString("hex")}@example.co.jp`
		const created = JSON.parse(await succeed("org", "create", "--name", "Sakura Trading", "--admin-email", email, "--json"))
		const admin = await new Client(url, email, null).join(created.invitationToken, "Taro")

		return { orgId: created.orgId as string, admin, member: await admin.addMember("Hanako") }
	}

	return { url, settings, run, runWithInput, succeed, serve, createCompany }
}
