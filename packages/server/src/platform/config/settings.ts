import { isIP } from "node:net"
import { availableParallelism } from "node:os"
import { clamp } from "es-toolkit"
import { z } from "zod"
import { MAX_FILE_BYTES } from "@bcs/shared/rules/limits"
import { trustedProxiesSchema } from "@/platform/config/trustedProxies"

const LOG_LEVELS = ["silent", "fatal", "error", "warn", "info", "debug", "trace"] as const

const PAIRS = [
	["TLS_CERT", "TLS_KEY"],
	["TLS_KEY", "TLS_CERT"],
	["S3_ENDPOINT", "S3_BUCKET"],
	["S3_BUCKET", "S3_ENDPOINT"],
	["S3_ENDPOINT", "AWS_ACCESS_KEY_ID"],
	["S3_ENDPOINT", "AWS_SECRET_ACCESS_KEY"]
] as const

function wholeNumber(least: number, most: number) {
	const error = `must be a whole number from ${least} to ${most}`

	return z.coerce.number({ error }).int({ error }).min(least, { error }).max(most, { error })
}

function address(protocol: RegExp, example: string) {
	return z.url({ protocol, hostname: /./, abort: true, error: `must be an address such as ${example}` })
}

const BYTE_SIZE = /^(\d+(?:\.\d+)?)(?:([KMGT])I?)?B?$/

/** Bytes, or a size such as "500GB". Units step by 1,024, as the app shows them. */
export const byteSize = z
	.string()
	.transform(typed => typed.normalize("NFKC").replace(/[\s,]/g, "").toUpperCase())
	.transform(text => BYTE_SIZE.exec(text) ?? [])
	.transform(([, number, unit]) => Math.round(Number(number) * 1024 ** (unit ? "KMGT".indexOf(unit) + 1 : 0)))
	.pipe(z.int("must be a number of bytes, or a size such as 500GB"))

export const masterKeySchema = z
	.string()
	.regex(/^[0-9a-f]{64}$/i, "must be 64 hex digits (openssl rand -hex 32)")
	.transform(hex => Buffer.from(hex, "hex"))

export const settingsSchema = z
	.object({
		DATA_DIR: z.string().optional(),
		HOST: z
			.string()
			.refine(host => isIP(host) !== 0 || z.hostname().safeParse(host).success, "must be an address to listen on, with no port")
			.default("127.0.0.1"),
		PORT: wholeNumber(1, 65_535).default(8080),
		PROCESSES: wholeNumber(1, 64).default(clamp(Math.floor(availableParallelism() / 2), 2, 4)),
		PUBLIC_URL: address(/^https?$/, "https://files.example.jp")
			.transform(url => new URL(url))
			.refine(url => url.href === `${url.origin}/`, "must have no path, query or password")
			.transform(url => url.origin)
			.optional(),
		TLS_CERT: z.string().optional(),
		TLS_KEY: z.string().optional(),
		TRUSTED_PROXIES: trustedProxiesSchema.default([]),
		DATABASE_URL: address(/^postgres(ql)?$/, "postgresql://user:password@host/database").optional(),
		S3_ENDPOINT: address(/^https?$/, "https://s3.example.jp").optional(),
		S3_BUCKET: z.string().optional(),
		AWS_ACCESS_KEY_ID: z.string().optional(),
		AWS_SECRET_ACCESS_KEY: z.string().optional(),
		MASTER_KEY: masterKeySchema.optional(),
		SMTP_URL: address(/^smtps?$/, "smtps://user:password@mail.example.jp").optional(),
		MAIL_FROM: z.string().includes("@", "must hold an email address").optional(),
		SUPPORT_EMAIL: z.email("must be an email address").optional(),
		MAX_FILE_BYTES: wholeNumber(1, MAX_FILE_BYTES).default(MAX_FILE_BYTES),
		MIN_FREE_BYTES: byteSize.optional(),
		LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`).default("info")
	})
	.superRefine((settings, context) => {
		for (const [given, needed] of PAIRS) {
			if (settings[given] && !settings[needed]) {
				context.addIssue({ code: "custom", path: [needed], message: `must be set together with ${given}` })
			}
		}

		if (settings.SMTP_URL && !/@[^@]+\./.test(settings.MAIL_FROM ?? settings.SUPPORT_EMAIL ?? "")) {
			context.addIssue({
				code: "custom",
				path: ["MAIL_FROM"],
				message: "must be set, to an address at a real domain, together with SMTP_URL"
			})
		}
	})
