import { randomBytes } from "node:crypto"
import { join } from "node:path"
import pg from "pg"
import { afterAll, inject } from "vitest"
import { createOrganisation } from "@/features/accounts/createOrganisation"
import { watchForAlerts } from "@/features/alerts/detectAlerts"
import { jobs } from "@/features/jobs"
import { buildApp } from "@/http/app"
import { readConfig } from "@/platform/config/config"
import { startWorkers } from "@/platform/jobs/workers"
import { openServices, type ReadyConfig } from "@/platform/services"
import { Client } from "./client"

export type TestServer = Awaited<ReturnType<typeof startServer>>

const running: { close: () => Promise<void> }[] = []
let usual: Promise<TestServer> | undefined

afterAll(async () => {
	await Promise.all(running.splice(0).map(server => server.close()))
	usual = undefined
})

/** A migrated, empty database of its own. */
export async function newDatabase() {
	const url = new URL(inject("templateUrl"))
	const name = `test_${randomBytes(6).toString("hex")}`
	const template = url.pathname.slice(1)

	url.pathname = "/postgres"

	const client = new pg.Client(url.href)

	await client.connect()
	await client.query(`create database ${name} template ${template}`).finally(() => client.end())

	url.pathname = `/${name}`

	return url.href
}

/** The real server on a loopback port. Pass another server's `services.config` to share its database and contents. */
export async function startServer(settings: Partial<ReadyConfig> = {}) {
	const dataDir = join(inject("scratchDir"), randomBytes(6).toString("hex"))
	const defaults = readConfig({
		DATA_DIR: dataDir,
		MAIL_FROM: "files@example.jp",
		TRUSTED_PROXIES: "127.0.0.1",
		LOG_LEVEL: process.env.LOG_LEVEL ?? "error"
	})
	const config = { ...defaults, masterKey: randomBytes(32), ...settings, databaseUrl: settings.databaseUrl ?? (await newDatabase()) }

	/** Real time, until a test freezes it. */
	const clock = { frozenAt: null as Date | null }
	const services = await openServices(config, () => clock.frozenAt ?? new Date())
	const app = buildApp(services)
	const routes: { method: string; url: string }[] = []

	app.addHook("onRoute", ({ method, url }) => [method].flat().forEach(each => routes.push({ method: each, url })))

	const url = await app.listen({ host: config.host, port: 0 })
	let workers: ReturnType<typeof startWorkers> | undefined
	let watcher: ReturnType<typeof watchForAlerts> | undefined
	let closing: Promise<void> | undefined

	async function stop() {
		app.server.closeAllConnections()
		await app.close()
		await (await workers)?.stop()
		await watcher?.stop()
		await services.close()
	}

	const server = {
		url,
		app,
		routes,
		services,
		clock,
		/** Jobs wait in the queue, and no alert is raised, until this is called. */
		startWorkers() {
			watcher ??= watchForAlerts(services)

			return (workers ??= startWorkers(services, jobs))
		},
		close: () => (closing ??= stop())
	}

	running.push(server)

	return server
}

/** A new organisation with an administrator and a member, both on approved devices. A file's companies share one server. */
export async function startCompany(given?: TestServer) {
	const server = given ?? (await (usual ??= startServer()))
	const adminEmail = `${randomBytes(6).toString("hex")}@example.co.jp`
	const { orgId, invitationToken } = await createOrganisation(server.services, { name: "Sakura Trading", adminEmail, language: "en" })
	const admin = await new Client(server.url, adminEmail).join(invitationToken, "Taro")

	return { server, orgId, admin, member: await admin.addMember("Hanako") }
}
