import { mapValues } from "es-toolkit"
import { runMigrations } from "graphile-worker"
import { Kysely, Migrator, PostgresDialect, sql } from "kysely"
import type pg from "pg"
import type { Logger } from "pino"
import { queueLogger } from "@/platform/jobs/queueLogger"
import { migrations } from "./migrations"

/** Safe from several processes at once: both migrators lock. */
export async function migrate(ownerPool: pg.Pool, log: Logger): Promise<void> {
	await runMigrations({ pgPool: ownerPool, logger: queueLogger(log) })

	const { error } = await new Migrator({
		db: new Kysely({ dialect: new PostgresDialect({ pool: ownerPool }) }),
		provider: {
			getMigrations: async () =>
				mapValues(migrations, statements => ({
					async up(db: Kysely<unknown>) {
						await sql.raw(statements).execute(db)
					}
				}))
		}
	}).migrateToLatest()

	if (error) {
		throw error
	}
}
