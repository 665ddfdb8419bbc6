import type { Language } from "@bcs/shared/api/accounts"
import { uniq } from "es-toolkit"
import { mailAdministrators } from "@/core/mailAdministrators"
import { organisationOf } from "@/core/organisation"
import { asOperator, inTransaction, type Context } from "@/platform/context"
import type { Job } from "@/platform/jobs/job"
import { awaitsApproval, selectDevices } from "./devices.queries"

const DEVICES_NAMED = 20

type Digest = { organisation: string; count: number; lines: string; url: string }

const WORDING: Record<Language, (digest: Digest) => { subject: string; text: string }> = {
	ja: ({ organisation, count, lines, url }) => ({
		subject: `【${organisation}】承認待ちの端末が${count}台あります`,
		text: `次の端末が承認を待っています。\n\n${lines}\n\nご本人の端末であることを確認のうえ、アプリの「その他 › 端末」から承認してください。\n${url}\n`
	}),
	en: ({ organisation, count, lines, url }) => ({
		subject: `${count === 1 ? "1 device is" : `${count} devices are`} waiting for approval at ${organisation}`,
		text: `Waiting for approval:\n\n${lines}\n\nCheck that each is its member's own, then approve it under More > Devices.\n${url}\n`
	})
}

async function mailDigest(change: Context): Promise<void> {
	const { name: organisation, language } = await organisationOf(change)
	const waiting = await selectDevices(change).where(awaitsApproval).orderBy("requestedAt", "desc").execute()
	const named = waiting.slice(0, DEVICES_NAMED).map(({ user, name, os }) => `- ${user.displayName} <${user.email}>: ${name} (${os})`)
	const lines = [...named, ...(waiting.length > named.length ? [`… +${waiting.length - named.length}`] : [])].join("\n")
	const mail = WORDING[language]({ organisation, count: waiting.length, lines, url: `${change.config.publicUrl}/app/admin/devices` })

	await mailAdministrators(change, mail)
}

/** One mail to each administrator for all the devices that wait, whenever a new one has joined them. */
export const announceDevicesJob: Job<unknown> = {
	name: "announce_devices",
	workerPool: "general",
	maxAttempts: 3,
	schedule: "*/5 * * * *",
	async run(services) {
		if (!services.config.smtpUrl) {
			return
		}

		await inTransaction(services, async change => {
			// One that is being decided just now is passed over, so that this never waits for an administrator.
			const unannounced = change.db.selectFrom("devices").select("id").where("announced", "=", false).where(awaitsApproval)

			const devices = await change.db
				.updateTable("devices")
				.set({ announced: true })
				.where("id", "in", unannounced.forNoKeyUpdate().skipLocked())
				.returning("orgId")
				.execute()

			for (const orgId of uniq(devices.map(device => device.orgId))) {
				await mailDigest(asOperator(change, orgId))
			}
		})
	}
}
