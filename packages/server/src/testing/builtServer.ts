import { execFile, spawn } from "node:child_process"
import { once } from "node:events"
import { randomBytes } from "node:crypto"
import { chmod, mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import { promisify } from "node:util"
import { Client } from "./client"
import { freePorts } from "./seaweed"

const BCS = join(import.meta.dirname, "../../../../dist/bcs.js")

/** `bcs serve` as an operator runs it: default settings, and its own private cluster in a new data folder. */
export async function startBuiltServer(settings: Record<string, string> = {}) {
	const dataDir = await mkdtemp(join(tmpdir(), "bcs-built-"))
	const [port] = await freePorts(1)
	const url = `http://127.0.0.1:${port}`
	const env = { PATH: process.env.PATH, DATA_DIR: dataDir, PORT: String(port), ...settings }

	await chmod(dataDir, 0o711)

	const child = spawn(process.execPath, [BCS, "serve"], { env, stdio: ["ignore", "pipe", "pipe"] })
	const exited = once(child, "exit")
	let output = ""

	for (const stream of [child.stdout, child.stderr]) {
		stream.on("data", (bytes: Buffer) => (output = (output + bytes.toString()).slice(-20_000)))
	}

	async function stop() {
		child.kill("SIGTERM")

		await exited
		await rm(dataDir, { recursive: true, force: true })
	}

	while (!output.includes("is running")) {
		if (child.exitCode !== null) {
			await stop()

			throw new Error(`The server did not start:\n${output}`)
		}

		await sleep(100)
	}

	/** A new organisation with an administrator and a member, both on approved devices. */
	async function createCompany() {
		const email = `${randomBytes(6).toString("hex")}@example.co.jp`
		const command = [BCS, "org", "create", "--name", "Sakura Trading", "--admin-email", email, "--json"]
		const { orgId, invitationToken } = JSON.parse((await promisify(execFile)(process.execPath, command, { env })).stdout)
		const admin = await new Client(url, email, null).join(invitationToken, "Taro")

		return { orgId: orgId as string, admin, member: await admin.addMember("Hanako") }
	}

	return { url, dataDir, pid: child.pid as number, createCompany, output: () => output, stop }
}
