import { text } from "node:stream/consumers"
import { once } from "es-toolkit"
import { SMTPServer } from "smtp-server"
import { onTestFinished } from "vitest"

/** It answers 550 to the addresses in `refused`. */
export async function startMailbox() {
	const mails = []
	const refused = new Set()

	const smtp = new SMTPServer({
		authOptional: true,
		disabledCommands: ["STARTTLS"],
		disableReverseLookup: true,
		onRcptTo: ({ address }, _session, done) =>
			done(refused.has(address) ? Object.assign(new Error("No such mailbox"), { responseCode: 550 }) : null),
		onData: (stream, { envelope }, done) =>
			text(stream).then(source => {
				mails.push({
					to: envelope.rcptTo.map(each => each.address).join(),
					source: source.replaceAll("=\r\n", "").replaceAll("=3D", "=")
				})
				done()
			})
	})

	await new Promise(resolve => smtp.listen(0, "127.0.0.1", resolve))

	const close = once(() => new Promise<void>(resolve => smtp.close(resolve)))

	onTestFinished(close)

	return {
		url: `smtp://127.0.0.1:${smtp.server.address().port}`,
		refused,
		close,
		mailsTo: address => mails.filter(mail => mail.to === address)
	}
}
