import pg from "pg"

const LOCK_NOT_AVAILABLE = "55P03"

type Lock = { name: string; shared?: boolean; waitMs?: number }

/** A connection outside the pools, for whatever must end when this process does. */
export async function openSession(url: string): Promise<pg.Client> {
	const client = new pg.Client({ connectionString: url, keepAlive: true, connectionTimeoutMillis: 15_000 }).on("error", () => {})

	await client.connect()

	// Without these, the locks of a machine that lost power would stand for two hours.
	await client.query("set tcp_keepalives_idle = 20; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 4")

	return client
}

export async function withSession<Result>(url: string, work: (client: pg.Client) => Promise<Result>): Promise<Result> {
	const client = await openSession(url)

	return work(client).finally(() => client.end())
}

/** Runs `work` under a lock that every process of the installation sees, and that a crash releases. */
export function withLock<Result>(url: string, lock: Lock, work: () => Promise<Result>): Promise<Result> {
	return withSession(url, async client => {
		await client.query("select set_config('lock_timeout', $1, false)", [lock.waitMs ?? 0])
		await client.query(`select pg_advisory_lock${lock.shared ? "_shared" : ""}(hashtext($1), 0)`, [lock.name])

		return work()
	})
}

export function isLockTimeout(error: unknown): boolean {
	return error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE
}

export async function postgresMajorOf(client: pg.Client): Promise<number> {
	const { rows } = await client.query<{ major: number }>("select current_setting('server_version_num')::integer / 10000 as major")

	return Number(rows[0]?.major)
}
