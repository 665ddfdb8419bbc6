import { mapValues } from "es-toolkit"
import { runMigrations } from "graphile-worker"
import { Kysely, Migrator, PostgresDialect, sql } from "kysely"
import type pg from "pg"
import type { Logger } from "pino"
import { queueLogger } from "@/platform/jobs/queueLogger"
import { OperatorError } from "@/platform/operatorError"
import { foldAgain } from "./foldAgain"
import { migrations } from "./migrations"

/** Refuses a database that a newer release has migrated. */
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

	if (error instanceof Error && error.message.startsWith("corrupted migrations")) {
		throw new OperatorError("This database was migrated by a newer release. Run that release or a later one.")
	}

	if (error) {
		throw error
	}

	await foldAgain(ownerPool, log)
}
