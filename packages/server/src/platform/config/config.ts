import { resolve } from "node:path"
import envPaths from "env-paths"
import { settingsSchema } from "@/platform/config/settings"
import { readTls } from "@/platform/config/readTls"
import { OperatorError } from "@/platform/operatorError"

export type Config = {
	dataDir: string
	host: string
	port: number
	/** How many processes answer requests. */
	processes: number
	/** With no slash at its end. */
	publicUrl: string
	/** The contents of the two PEM files. */
	tls: { cert: string; key: string } | null
	trustedProxies: string[]
	databaseUrl: string | null
	s3: { endpoint: string; bucket: string } | null
	masterKey: Buffer | null
	smtpUrl: string | null
	/** Set whenever `smtpUrl` is. */
	mailFrom: string | undefined
	supportEmail: string | null
	maxFileBytes: number
	/** Null for the default, which depends on the size of the disk. */
	minFreeBytes: number | null
	logLevel: string
}

const PRODUCT = "business-cloud-storage"

function defaultDataDir(): string {
	// Root's home is closed to the user that PostgreSQL runs as.
	return process.getuid?.() === 0 ? `/var/lib/${PRODUCT}` : envPaths(PRODUCT, { suffix: "" }).data
}

/** Throws with every wrong setting and its cause. Values are never repeated, as some are secrets. */
export function readConfig(env: NodeJS.ProcessEnv): Config {
	const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined])
	const { data: settings, error } = settingsSchema.safeParse(Object.fromEntries(given))

	if (error) {
		throw new OperatorError(error.issues.map(issue => `${String(issue.path[0])} ${issue.message}.`).join("\n"))
	}

	const tls = settings.TLS_CERT && settings.TLS_KEY ? readTls(settings.TLS_CERT, settings.TLS_KEY) : null

	return {
		dataDir: resolve(settings.DATA_DIR ?? defaultDataDir()),
		host: settings.HOST,
		port: settings.PORT,
		processes: settings.PROCESSES,
		publicUrl: settings.PUBLIC_URL ?? `${tls ? "https" : "http"}://localhost:${settings.PORT}`,
		tls,
		trustedProxies: settings.TRUSTED_PROXIES,
		databaseUrl: settings.DATABASE_URL ?? null,
		s3: settings.S3_ENDPOINT && settings.S3_BUCKET ? { endpoint: settings.S3_ENDPOINT, bucket: settings.S3_BUCKET } : null,
		masterKey: settings.MASTER_KEY ?? null,
		smtpUrl: settings.SMTP_URL ?? null,
		mailFrom: settings.MAIL_FROM ?? settings.SUPPORT_EMAIL,
		supportEmail: settings.SUPPORT_EMAIL ?? null,
		maxFileBytes: settings.MAX_FILE_BYTES,
		minFreeBytes: settings.MIN_FREE_BYTES ?? null,
		logLevel: settings.LOG_LEVEL
	}
}
