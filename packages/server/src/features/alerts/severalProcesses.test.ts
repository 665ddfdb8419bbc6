import { randomBytes } from "node:crypto"
import { expect, test } from "vitest"
import { addFiles, overwrite } from "@/testing/alerts"
import { multipart } from "@/testing/client"
import { newInstallation } from "@/testing/installation"
import { startMailbox } from "@/testing/mailbox"
import { newDatabase } from "@/testing/server"

const PATIENT = { timeout: 60_000, interval: 250 }

/** A mail in Japanese is sent in base64. */
const bodyOf = ({ source }) => Buffer.from(source.split("\r\n\r\n")[1], "base64").toString()

test("a burst shared between two server processes raises one alert, is held on both, and mails each administrator once", async () => {
	const mailbox = await startMailbox()
	const mail = { SMTP_URL: mailbox.url, MAIL_FROM: "files@example.co.jp" }
	const shared = { ...mail, DATABASE_URL: await newDatabase(), MASTER_KEY: randomBytes(32).toString("hex") }
	const tokyo = await newInstallation(shared)
	const osaka = await newInstallation({ ...shared, DATA_DIR: tokyo.dataDir })

	await tokyo.serve()
	await osaka.serve()

	const { admin, member } = await tokyo.createCompany()
	const colleague = await admin.addMember("Jiro", { role: "admin" })
	const inOsaka = member.from(null, osaka.url)
	const files = await addFiles(admin, admin.shared, 100)
	const entries = files.slice(50).map(({ name }) => ({ path: name, kind: "file" }))
	const batch = multipart({ manifest: JSON.stringify({ entries }) }, ...entries.map(() => ({ content: "scrambled" })))

	await admin.patch("/organisation", { holdOnAlert: true })
	await Promise.all([overwrite(member, files.slice(0, 50)), inOsaka.post(`/folders/${admin.shared}/batch`, batch)])
	await expect.poll(() => admin.list("/alerts"), PATIENT).toMatchObject([{ count: 100, held: true }])
	await expect.poll(() => tokyo.query("select from graphile_worker.jobs where task_identifier = 'send_mail'"), PATIENT).toEqual([])

	const [alert] = await admin.list("/alerts")
	const mailsTo = ({ email }) =>
		mailbox
			.mailsTo(email)
			.map(bodyOf)
			.filter(text => text.includes(`/app/alerts/${alert.id}`))

	expect([admin, colleague, member].map(client => mailsTo(client).length)).toEqual([1, 1, 0])
	expect(mailsTo(admin)[0]).toMatch(/メンバー：Hanako\s+端末：Test phone.*100件.*保留/s)

	for (const device of [member, inOsaka]) {
		expect(await device.outcome("DELETE", `/files/${files[0].id}`)).toBe("403 device_held")
		expect(await device.outcome("POST", "/uploads")).toBe("403 device_held")
	}
}, 180_000)
