import { readFileSync } from "node:fs"
import { createSecureContext } from "node:tls"
import { OperatorError } from "@/platform/operatorError"

export function readTls(certPath: string, keyPath: string): { cert: string; key: string } {
	try {
		const tls = { cert: readFileSync(certPath, "utf8"), key: readFileSync(keyPath, "utf8") }

		createSecureContext(tls)

		return tls
	} catch (error) {
		throw new OperatorError(`TLS_CERT and TLS_KEY must name a PEM certificate and its key: ${(error as Error).message}`)
	}
}
