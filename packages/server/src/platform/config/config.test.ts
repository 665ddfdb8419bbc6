import { expect, test } from "vitest"
import { readConfig } from "@/platform/config/config"

test("with no settings the server listens on loopback and trusts no proxy", () => {
	expect(readConfig({ DATABASE_URL: "", PORT: " " })).toMatchObject({
		host: "127.0.0.1",
		publicUrl: "http://localhost:8080",
		trustedProxies: [],
		databaseUrl: null
	})
})

test("settings are taken as people write them", () => {
	expect(
		readConfig({
			PUBLIC_URL: "https://Files.Example.jp/",
			TRUSTED_PROXIES: "10.0.0.0/8, 127.0.0.1,::1,",
			MASTER_KEY: `${"AB".repeat(32)}\n`
		})
	).toMatchObject({
		publicUrl: "https://files.example.jp",
		trustedProxies: ["10.0.0.0/8", "127.0.0.1", "::1"],
		masterKey: Buffer.alloc(32, 0xab)
	})
})

test.each(["1610612736", "1,610,612,736", "1.5GB", "１．５ ＧＢ", "1536 MiB", "1.5g"])("%s is a size", size => {
	expect(readConfig({ MIN_FREE_BYTES: size }).minFreeBytes).toBe(1.5 * 2 ** 30)
})

test.each(["0.0.0.0/0", "::/0", "0.0.0.0/1,128.0.0.0/1", "::ffff:0:0/96", "::/8", "2000::/3"])("trusting %s is refused", ranges => {
	expect(() => readConfig({ TRUSTED_PROXIES: ranges })).toThrow(/TRUSTED_PROXIES.*any caller choose its own address/)
})

test.each([
	[{ TRUSTED_PROXIES: "*" }, /TRUSTED_PROXIES has "\*"/],
	[{ TRUSTED_PROXIES: "10.0.0.0/33" }, /not an address or a range/],
	[{ MIN_FREE_BYTES: "lots" }, /MIN_FREE_BYTES must be a number of bytes/],
	[{ PORT: "http" }, /PORT must be a whole number/],
	[{ HOST: "localhost:80" }, /HOST must be/],
	[{ PUBLIC_URL: "files.example.jp" }, /PUBLIC_URL must be an address/],
	[{ PUBLIC_URL: "https://example.jp/files" }, /PUBLIC_URL must have no path/],
	[{ S3_BUCKET: "contents" }, /S3_ENDPOINT must be set together with S3_BUCKET/],
	[{ SMTP_URL: "smtps://mail.example.jp" }, /MAIL_FROM must be set/],
	[{ SMTP_URL: "smtps://mail.example.jp", MAIL_FROM: "files@localhost" }, /MAIL_FROM must be set/],
	[{ TLS_CERT: "/nowhere/cert.pem", TLS_KEY: "/nowhere/key.pem" }, /TLS_CERT.*no such file/]
])("%o stops the start with its cause", (env, cause) => {
	expect(() => readConfig(env)).toThrow(cause)
})

test("every wrong setting is named at once, and no secret is repeated", () => {
	const read = () => readConfig({ MASTER_KEY: "hunter2", DATABASE_URL: "mysql://bcs:hunter2@localhost/bcs" })

	expect(read).toThrow(/DATABASE_URL[^]*MASTER_KEY/)
	expect(read).not.toThrow(/hunter2/)
})
