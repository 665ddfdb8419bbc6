import { join } from "node:path"
import type pg from "pg"
import type { Logger } from "pino"
import { createContents, type Contents } from "./blobs/contents"
import { openObjectStore, type ObjectStore } from "./blobs/objectStore"
import { roomOnDisk, withReserve, type Room } from "./blobs/reserve"
import type { Config } from "./config/config"
import { BY_INDEX, openPool, queryBuilderOn } from "./database/connect"
import type { Db } from "./database/db"
import { migrate } from "./database/migrate"
import { prepareRequestRole } from "./database/requestRole"
import { withLock } from "./database/sessionLock"
import { createDecoder, type Decoder } from "./decoder/decoder"
import { createQueues, type Queues } from "./fairness/queues"
import { enterInstallation } from "./installation/installation"
import { createLog } from "./log"

export type ReadyConfig = Config & { databaseUrl: string; masterKey: Buffer }

export type Services = {
	config: ReadyConfig
	log: Logger
	/** The restricted role. Requests and jobs use this one. */
	db: Db
	pool: pg.Pool
	/** The role that owns the tables: for migrations, the queue and backups. */
	ownerPool: pg.Pool
	store: ObjectStore
	contents: Contents
	decoder: Decoder
	queues: Queues
	/** Unlimited where the contents lie in a bucket. */
	room: Room
	/** The only clock. Queries are given its time and never ask the database for one. */
	now: () => Date
	close: () => Promise<void>
}

export async function openServices(config: ReadyConfig, now: () => Date = () => new Date()): Promise<Services> {
	const log = createLog(config.logLevel)
	const ownerPool = openPool(config.databaseUrl, 8, log)
	const store = await openObjectStore(config)

	await withLock(config.databaseUrl, { name: "migrations" }, () => migrate(ownerPool, log))

	// Before the role is prepared, as a wrong key would change its password under the servers that are running.
	await enterInstallation({ config, log, ownerPool, store })

	const requestUrl = await prepareRequestRole(queryBuilderOn(ownerPool), config.databaseUrl, config.masterKey)
	const pool = openPool(requestUrl, 11, log)
	const lookUpPool = openPool(requestUrl, 5, log, BY_INDEX)
	const db = queryBuilderOn(pool, lookUpPool)

	const decoder = createDecoder()

	const room = config.s3 ? async () => Infinity : roomOnDisk(join(config.dataDir, "objects"), config.minFreeBytes)

	const contents = createContents({
		store: withReserve(store, room),
		masterKey: config.masterKey,
		async wrappedKeyOf(orgId) {
			return (await db.selectFrom("organisations").select("wrappedKey").where("id", "=", orgId).executeTakeFirstOrThrow()).wrappedKey
		}
	})

	return {
		config,
		log,
		db,
		pool,
		ownerPool,
		store,
		contents,
		decoder,
		queues: createQueues(),
		room,
		now,
		async close() {
			await decoder.close()
			await contents.close()
			await Promise.all([store.close(), pool.end(), lookUpPool.end(), ownerPool.end()])
		}
	}
}
