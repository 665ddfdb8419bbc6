import { once } from "node:events"
import { get } from "node:https"
import { expect, test } from "vitest"
import { readConfig } from "@/platform/config/config"
import { makeCertificate } from "@/testing/certificate"
import { scratchFolder } from "@/testing/installation"
import { startServer } from "@/testing/server"

test("with TLS_CERT and TLS_KEY the server speaks HTTPS, and nothing plain", async () => {
	const { cert: TLS_CERT, key: TLS_KEY } = makeCertificate(scratchFolder())
	const { tls } = readConfig({ TLS_CERT, TLS_KEY })
	const { url } = await startServer({ tls })
	const [response] = await once(get(`${url}/ready`, { ca: tls.cert }), "response")

	expect(response.resume().statusCode).toBe(200)

	await expect(fetch(`${url.replace("https", "http")}/ready`)).rejects.toThrow()
})
