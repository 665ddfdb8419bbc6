import { createConnection } from "node:net"
import { expect, test } from "vitest"
import { startMailbox } from "@/testing/mailbox"
import { transportTo } from "./transport"

const mail = { from: "files@example.jp", to: "taro@example.jp", subject: "Reset", text: "link" }

test.each(["", "?ignoreTLS=true", "?opportunisticTLS=true&requireTLS=false"])(
	"another machine that offers no TLS is sent nothing: %s",
	async query => {
		const mailbox = await startMailbox()
		const transport = transportTo(`smtp://user:secret@mail.invalid${query}`)

		// The name is never looked up: the connection goes to the mailbox on loopback.
		transport.getSocket = (_options, done) => {
			const connection = createConnection(Number(new URL(mailbox.url).port), "127.0.0.1", () => done(null, { connection }))
		}

		await expect(transport.sendMail(mail)).rejects.toMatchObject({ code: "ETLS" })
		await transportTo(mailbox.url).sendMail(mail)

		expect(mailbox.mailsTo(mail.to)).toHaveLength(1)
	}
)
