import { MAX_FILE_BYTES } from "@bcs/shared/rules/limits"

export type Config = {
	dataDir: string
	host: string
	port: number
	/** With no slash at its end. */
	publicUrl: string
	tls: { cert: string; key: string } | null
	trustedProxies: string[]
	databaseUrl: string | null
	s3: { endpoint: string; bucket: string } | null
	masterKey: Buffer | null
	smtpUrl: string | null
	mailFrom: string
	supportEmail: string | null
	maxFileBytes: number
	logLevel: string
}

export function readConfig(env: NodeJS.ProcessEnv): Config {
	const port = Number(env.PORT ?? 8080)

	return {
		dataDir: env.DATA_DIR ?? "",
		host: env.HOST ?? "127.0.0.1",
		port,
		publicUrl: env.PUBLIC_URL ?? `http://localhost:${port}`,
		tls: null,
		trustedProxies: env.TRUSTED_PROXIES?.split(",") ?? [],
		databaseUrl: env.DATABASE_URL ?? null,
		s3: null,
		masterKey: env.MASTER_KEY ? Buffer.from(env.MASTER_KEY, "hex") : null,
		smtpUrl: env.SMTP_URL ?? null,
		mailFrom: env.MAIL_FROM ?? env.SUPPORT_EMAIL ?? "no-reply@localhost",
		supportEmail: env.SUPPORT_EMAIL ?? null,
		maxFileBytes: Number(env.MAX_FILE_BYTES ?? MAX_FILE_BYTES),
		logLevel: env.LOG_LEVEL ?? "info"
	}
}
