import { readConfig, type Config } from "@/platform/config/config"
import { OLDEST_POSTGRES } from "@/platform/database/postgresPrograms"
import { startPrivateCluster } from "@/platform/database/privateCluster"
import { postgresMajorOf, withSession } from "@/platform/database/sessionLock"
import { obtainMasterKey, type LocatedConfig } from "@/platform/installation/masterKey"
import { OperatorError } from "@/platform/operatorError"
import { openServices, type ReadyConfig, type Services } from "@/platform/services"

export const KEEP_THE_KEY =
	"No backup holds it, and no file can be read without it. Keep a copy away from this machine and from the backups."

async function checkDatabase(url: string): Promise<void> {
	const major = await withSession(url, postgresMajorOf).catch((error: NodeJS.ErrnoException) => {
		throw new OperatorError(`The database at DATABASE_URL cannot be used: ${error.message || error.code}`)
	})

	if (major < OLDEST_POSTGRES) {
		throw new OperatorError(`DATABASE_URL names PostgreSQL ${major}, and ${OLDEST_POSTGRES} or newer is needed.`)
	}
}

/** Runs `work` with the database up: the one that the settings name, or the private cluster. */
export async function withDatabase(work: (config: LocatedConfig) => Promise<void>): Promise<void> {
	const config: Config = readConfig(process.env)

	if (config.databaseUrl) {
		await checkDatabase(config.databaseUrl)

		return work({ ...config, databaseUrl: config.databaseUrl })
	}

	const cluster = await startPrivateCluster(config.dataDir)

	return work({ ...config, databaseUrl: cluster.url }).finally(cluster.stop)
}

export async function withServices(config: ReadyConfig, work: (services: Services) => Promise<void>): Promise<void> {
	const services = await openServices(config)

	return work(services).finally(services.close)
}

/** Runs a command against the installation that the settings name, and stops whatever it had to start. */
export function withInstallation(work: (services: Services) => Promise<void>): Promise<void> {
	return withDatabase(async config => {
		const masterKey = await obtainMasterKey(config, path => console.error(`\nA new master key is in ${path}.\n${KEEP_THE_KEY}\n`))

		return withServices({ ...config, masterKey }, work)
	})
}
