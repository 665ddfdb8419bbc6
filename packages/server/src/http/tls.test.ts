import { execFileSync } from "node:child_process"
import { once } from "node:events"
import { get } from "node:https"
import { join } from "node:path"
import { expect, test } from "vitest"
import { readConfig } from "@/platform/config/config"
import { scratchFolder } from "@/testing/installation"
import { startServer } from "@/testing/server"

test("with TLS_CERT and TLS_KEY the server speaks HTTPS, and nothing plain", async () => {
	const folder = scratchFolder()
	const [TLS_CERT, TLS_KEY] = [join(folder, "cert.pem"), join(folder, "key.pem")]
	const subject = ["-subj", "/CN=localhost", "-addext", "subjectAltName=IP:127.0.0.1"]

	execFileSync("openssl", ["req", "-x509", "-newkey", "rsa:2048", "-nodes", "-keyout", TLS_KEY, "-out", TLS_CERT, ...subject], {
		stdio: "ignore"
	})

	const { tls } = readConfig({ TLS_CERT, TLS_KEY })
	const { url } = await startServer({ tls })
	const [response] = await once(get(`${url}/ready`, { ca: tls.cert }), "response")

	expect(response.resume().statusCode).toBe(200)

	await expect(fetch(`${url.replace("https", "http")}/ready`)).rejects.toThrow()
})
