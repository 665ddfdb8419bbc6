import { execFileSync, spawn } from "node:child_process"
import { once } from "node:events"
import { chownSync } from "node:fs"
import { join } from "node:path"
import { retry } from "es-toolkit"
import { onTestFinished } from "vitest"
import { clusterAccount, makeClosedFolder } from "@/platform/database/clusterFolder"
import { findPostgresPrograms } from "@/platform/database/postgresPrograms"
import { makeCertificate } from "./certificate"
import { rowsOf, scratchFolder } from "./installation"
import { freePorts } from "./seaweed"

const account = clusterAccount()
const programOf = name => findPostgresPrograms(name)[0].path

/** Runs PostgreSQL or a pooler until the test ends, and waits until `url` answers. */
export async function startDaemon(program: string, args: string[], url: string, env = {}) {
	const child = spawn(program, args, { ...account, env: { ...account.env, ...env }, stdio: "ignore" })
	const stop = async () => void (child.kill("SIGINT") && (await once(child, "exit")))

	onTestFinished(stop)

	await retry(() => rowsOf(url, "select"), { retries: 300, delay: 100 })

	return { child, stop }
}

/** PostgreSQL as the manual asks for it: on TCP, with passwords and TLS, and a role that is no superuser. */
export async function startOutsidePostgres(databases = ["bcs"]) {
	const folder = await makeClosedFolder(join(scratchFolder(), "postgres"), account)
	const [port] = await freePorts(1)
	const { cert, key } = makeCertificate(folder)
	const data = join(folder, "data")
	const superuser = `postgresql://postgres@localhost:${port}/postgres?host=${folder}`

	chownSync(key, account.uid ?? -1, account.gid ?? -1)
	execFileSync(
		programOf("initdb"),
		["-D", data, "-U", "postgres", "--auth-local=trust", "--auth-host=scram-sha-256", "--no-sync"],
		account
	)

	const settings = [`port=${port}`, "listen_addresses=127.0.0.1", `unix_socket_directories=${folder}`, "ssl=on"]
	const flags = [...settings, `ssl_cert_file=${cert}`, `ssl_key_file=${key}`].flatMap(setting => ["-c", setting])
	const start = (env = {}) => startDaemon(programOf("postgres"), ["-D", data, ...flags], superuser, env)
	let running = await start()

	await rowsOf(superuser, "create role bcs login createrole password 'secret'")

	for (const name of databases) {
		await rowsOf(superuser, `create database ${name} owner bcs encoding 'UTF8' template template0`)
	}

	return {
		folder,
		port,
		cert,
		urlOf: (database: string) => `postgresql://bcs:secret@localhost:${port}/${database}`,
		async restart(env = {}) {
			await running.stop()

			running = await start(env)
		}
	}
}
