import { text } from "node:stream/consumers"
import { SMTPServer } from "smtp-server"
import { onTestFinished } from "vitest"

export async function startMailbox() {
	const mails = []

	const smtp = new SMTPServer({
		authOptional: true,
		disabledCommands: ["STARTTLS"],
		disableReverseLookup: true,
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
	onTestFinished(() => new Promise(resolve => smtp.close(resolve)))

	return { url: `smtp://127.0.0.1:${smtp.server.address().port}`, mailsTo: address => mails.filter(mail => mail.to === address) }
}
