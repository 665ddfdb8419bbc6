import type { Language } from "@bcs/shared/api/accounts"
import { sql, type SqlBool } from "kysely"
import { recordAudit } from "@/core/audit/recordAudit"
import { mailAdministrators } from "@/core/mailAdministrators"
import { organisationOf } from "@/core/organisation"
import { asOperator, inTransaction, type Context } from "@/platform/context"
import type { Job } from "@/platform/jobs/job"
import { OperatorError } from "@/platform/operatorError"
import type { Services } from "@/platform/services"
import { usedBytes } from "./usage.queries"

const WARNINGS: Record<Language, { subject: string; text: string }> = {
	ja: {
		subject: "ストレージの使用量が90%に達しました",
		text: "ストレージの使用量が契約容量の90%に達しました。容量を超えると、アップロードができなくなります。\n内訳は、アプリの「その他」›「ストレージ」でご確認いただけます。容量の追加はサポートへお問い合わせください。"
	},
	en: {
		subject: "Your storage is 90% full",
		text: "Your company has used 90% of its storage. Uploads stop when it is full.\nMore › Storage in the app shows what uses it. Contact support for more."
	}
}

const isNearlyFull = sql<SqlBool>`(quota_bytes is not null and ${usedBytes} >= quota_bytes * 0.9)`

/** Mails a company's administrators once each time that its use rises to 90%. */
export function warnOfFullStorage(services: Services): Promise<void> {
	return inTransaction(services, async change => {
		const changed = await change.db
			.updateTable("organisations")
			.set(eb => ({ storageNearlyFull: eb.not("storageNearlyFull") }))
			.where(isNearlyFull, "<>", sql.ref<boolean>("storageNearlyFull"))
			.returning(["id", "language", "storageNearlyFull"])
			.execute()

		for (const { id, language } of changed.filter(company => company.storageNearlyFull)) {
			await mailAdministrators(asOperator(change, id), WARNINGS[language])
		}
	})
}

/** An administrator who is only invited counts too, so that a new company can be given its quota at once. */
export async function organisationRunBy({ db }: Services, email: string): Promise<string> {
	const found = await db
		.selectFrom("users")
		.select(["orgId", "status"])
		.where(eb => eb.and({ email, role: "admin" }))
		.where("status", "<>", "disabled")
		.execute()

	const admin = found.length === 1 ? found[0] : found.find(({ status }) => status === "active")

	if (!admin) {
		throw new OperatorError(
			found.length > 1 ? `${email} is invited to several organisations.` : `No administrator has the address ${email}.`
		)
	}

	return admin.orgId
}

export async function setQuota(context: Context, quotaBytes: number | null): Promise<void> {
	await inTransaction(context, async change => {
		const { id, quotaBytes: before } = await organisationOf(change)

		await change.db.updateTable("organisations").set({ quotaBytes }).where("id", "=", id).execute()
		await recordAudit(change, "setting_change", { type: "organisation", id }, { before: { quotaBytes: before }, after: { quotaBytes } })
	})

	await warnOfFullStorage(context)
}

export const countUsageJob: Job = {
	name: "count_usage",
	workerPool: "general",
	maxAttempts: 1,
	schedule: "* * * * *",
	async run(services) {
		await sql`
			with merged as (
				delete from storage_use where org_id in (select org_id from storage_use group by org_id having count(*) > 1) returning *
			)
			insert into storage_use select org_id, sum(bytes) from merged group by org_id`.execute(services.db)

		await warnOfFullStorage(services)
	}
}
