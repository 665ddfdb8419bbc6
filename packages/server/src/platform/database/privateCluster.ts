import { resolve } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import pg from "pg"
import { CLUSTER_OWNER, clusterAccount, prepareClusterFolder } from "@/platform/database/clusterFolder"
import { lastLogLines, runPostmaster, socketFolder, stopPostmaster, type Cluster } from "@/platform/database/postmaster"
import { OperatorError } from "@/platform/operatorError"

export type PrivateCluster = { url: string; stop(): Promise<void> }

const DATABASE = "bcs"
const IN_USE_LOCK = 1
const CREATION_LOCK = 2
const STARTING_OR_STOPPING = "57P03"
const MOST_FAILED_STARTS = 20

async function urlOf(cluster: Cluster, database: string): Promise<string> {
	return `postgresql://${CLUSTER_OWNER}@localhost:5432/${database}?host=${encodeURIComponent(await socketFolder(cluster))}`
}

/** A connection that marks the cluster as in use, starting PostgreSQL if nothing answers. */
async function hold(cluster: Cluster): Promise<pg.Client> {
	let starting = false
	let failedStarts = 0
	let fault: unknown

	while (failedStarts < MOST_FAILED_STARTS && !fault) {
		const client = new pg.Client(await urlOf(cluster, "postgres")).on("error", () => {})

		try {
			await client.connect()
			await client.query("select pg_advisory_lock_shared($1)", [IN_USE_LOCK])

			return client
		} catch (error) {
			await client.end()

			if (!starting && (error as pg.DatabaseError).code !== STARTING_OR_STOPPING) {
				starting = true

				// After a crash it refuses to start until the last of its old processes has gone.
				void runPostmaster(cluster)
					.then(() => sleep(250, undefined, { ref: false }))
					.catch((cause: unknown) => (fault = cause))
					.finally(() => {
						starting = false
						failedStarts++
					})
			}

			await sleep(50)
		}
	}

	throw fault ?? new OperatorError(`PostgreSQL did not start. The end of ${cluster.folder}.log:\n${await lastLogLines(cluster)}`)
}

async function createDatabase(client: pg.Client): Promise<void> {
	await client.query("select pg_advisory_lock($1)", [CREATION_LOCK])

	if ((await client.query("select from pg_database where datname = $1", [DATABASE])).rowCount === 0) {
		await client.query(`create database ${DATABASE}`)
	}

	await client.query("select pg_advisory_unlock($1)", [CREATION_LOCK])
}

/**
 * Starts the cluster in the data folder, or joins it if it is up, and starts it again whenever it dies.
 * Several processes can share it: the last one to call `stop` shuts it down.
 */
export async function startPrivateCluster(dataDir: string): Promise<PrivateCluster> {
	const account = clusterAccount()
	const cluster = { account, folder: await prepareClusterFolder(resolve(dataDir), account) }
	let stopped = false
	let held: Promise<pg.Client | null> = hold(cluster).then(watch)

	function watch(client: pg.Client): pg.Client {
		return client.once("end", () => {
			held = holdAgain()
		})
	}

	async function holdAgain(): Promise<pg.Client | null> {
		while (!stopped) {
			const client = await hold(cluster).catch(() => sleep(1000, null))

			if (client) {
				return watch(client)
			}
		}

		return null
	}

	async function stop(): Promise<void> {
		stopped = true

		const client = await held

		if (!client) {
			return
		}

		await client.query("select pg_advisory_unlock_shared($1)", [IN_USE_LOCK])

		const { rows } = await client.query<{ last: boolean }>("select pg_try_advisory_lock($1) as last", [IN_USE_LOCK])

		if (rows[0]?.last) {
			await stopPostmaster(cluster)
		}

		await client.end()
	}

	await held.then(client => client && createDatabase(client))

	return { url: await urlOf(cluster, DATABASE), stop }
}
