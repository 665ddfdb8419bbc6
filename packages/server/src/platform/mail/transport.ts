import { createTransport, type Transporter } from "nodemailer"

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/

/** Mail holds one-time links, and the log-in a password, so neither leaves this machine without TLS. */
export function transportTo(smtpUrl: string): Transporter {
	const url = new URL(smtpUrl)

	if (!LOOPBACK.test(url.hostname)) {
		url.searchParams.set("requireTLS", "true")
		url.searchParams.delete("ignoreTLS")
		url.searchParams.delete("opportunisticTLS")
	}

	return createTransport(url.href)
}
