import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto"
import type { MailOutcome } from "@bcs/shared/api/members"
import { withTimeout } from "es-toolkit"
import { enqueue, type Job } from "@/platform/jobs/job"
import { deriveKey } from "@/platform/secrets"
import type { Services } from "@/platform/services"
import { transportTo } from "./transport"

export type Mail = { to: string; subject: string; text: string; replyTo?: string }

/** A mail can hold a one-time link, so it waits in the queue encrypted. Each part is base64. */
type SealedMail = { iv: string; body: string; tag: string }

export const sendMailJob: Job<SealedMail> = {
	name: "send_mail",
	workerPool: "general",
	maxAttempts: 10,
	async run({ config }, { iv, body, tag }) {
		const decipher = createDecipheriv("aes-256-gcm", deriveKey(config.masterKey, "mail"), Buffer.from(iv, "base64"))

		decipher.setAuthTag(Buffer.from(tag, "base64"))

		const mail = JSON.parse(Buffer.concat([decipher.update(body, "base64"), decipher.final()]).toString()) as Mail

		if (!config.smtpUrl) {
			throw new Error("A mail is waiting, but this worker has no SMTP_URL.")
		}

		await transportTo(config.smtpUrl).sendMail({ ...mail, from: config.mailFrom })
	}
}

/** Queues a mail with the transaction. Returns false, and does nothing, where no SMTP server is set. */
export async function queueMail({ db, config }: Services, mail: Mail): Promise<boolean> {
	if (!config.smtpUrl) {
		return false
	}

	const iv = randomBytes(12)
	const cipher = createCipheriv("aes-256-gcm", deriveKey(config.masterKey, "mail"), iv)
	const body = Buffer.concat([cipher.update(JSON.stringify(mail)), cipher.final()])

	await enqueue(db, sendMailJob, {
		iv: iv.toString("base64"),
		body: body.toString("base64"),
		tag: cipher.getAuthTag().toString("base64")
	})

	return true
}

// Well within the app's 20 s for a call.
const WAIT_FOR_MAIL_MS = 10_000

/** For a mail whose sender must learn that it failed. It is tried once. Call it after the commit, so that no lock waits for it. */
export async function sendMailNow({ config: { smtpUrl, mailFrom }, log }: Services, mail: Mail): Promise<MailOutcome> {
	if (!smtpUrl) {
		return { mailed: false, mailFailure: null }
	}

	try {
		await withTimeout(() => transportTo(smtpUrl).sendMail({ ...mail, from: mailFrom }), WAIT_FOR_MAIL_MS)

		return { mailed: true, mailFailure: null }
	} catch (error) {
		const { message, response } = error as Error & { response?: string }

		log.warn(`A mail was not sent: ${message}`)

		return { mailed: false, mailFailure: { answer: response?.slice(0, 300) ?? null } }
	}
}
