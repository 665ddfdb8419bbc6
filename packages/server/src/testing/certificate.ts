import { execFileSync } from "node:child_process"
import { join } from "node:path"

/** A self-signed certificate for 127.0.0.1, and its key, as files in a folder. */
export function makeCertificate(folder: string) {
	const [cert, key] = [join(folder, "cert.pem"), join(folder, "key.pem")]
	const subject = ["-subj", "/CN=localhost", "-addext", "subjectAltName=IP:127.0.0.1,DNS:localhost"]

	execFileSync("openssl", ["req", "-x509", "-newkey", "rsa:2048", "-nodes", "-keyout", key, "-out", cert, ...subject], {
		stdio: "ignore"
	})

	return { cert, key }
}
