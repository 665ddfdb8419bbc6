import type { Language } from "@bcs/shared/api/accounts"
import type { Alert } from "@bcs/shared/api/alerts"
import { formatInJapan } from "@bcs/shared/rules/japanTime"
import type { Mail } from "@/platform/mail/sendMail"

type Facts = { company: string; member: string; device: string; count: string; since: string; url: string }
type Wording = Omit<Mail, "to">

/** No file or folder is named: mail passes neither the gate nor the access check. */
const WORDING: Record<Language, (facts: Facts, alert: Alert) => Wording> = {
	ja: ({ company, member, device, count, since, url }, { kind, held }) => ({
		subject: `【${company}】${kind === "mass_change" ? "ファイルの大量変更" : "ファイルの大量ダウンロード"}を検知しました`,
		text: [
			kind === "mass_change"
				? "1台の端末から、短時間に多数のファイルが上書き、名前変更、移動または削除されました。"
				: "1台の端末から、短時間に多数のファイルがダウンロードされました。",
			`メンバー：${member}\n端末：${device}\n開始：${since}\nファイル数：${count}件（検知時点）`,
			held ? "管理者が判断するまで、この端末からの変更を保留しています。" : "この端末は現在も利用できる状態です。",
			`次のリンク、またはアプリの「アラート」から内容を確認し、対応してください。\n${url}\n`
		].join("\n\n")
	}),
	en: ({ company, member, device, count, since, url }, { kind, held }) => ({
		subject: `Alert: many files ${kind === "mass_change" ? "changed" : "downloaded"} at ${company}`,
		text: [
			`One device has ${kind === "mass_change" ? "overwritten, renamed, moved or deleted" : "downloaded"} many files in a short time.`,
			`Member: ${member}\nDevice: ${device}\nSince: ${since} (Japan time)\nFiles so far: ${count}`,
			held ? "Its changes are held until an administrator decides." : "The device has not been stopped.",
			`Open this link, or Alerts in the app, to see more and decide:\n${url}\n`
		].join("\n\n")
	})
}

export function alertMail({ name, language }: { name: string; language: Language }, alert: Alert, url: string): Wording {
	const facts = {
		company: name,
		member: alert.user.displayName,
		device: alert.device.name,
		count: alert.count.toLocaleString(language),
		since: formatInJapan(alert.from, "yyyy/MM/dd HH:mm"),
		url
	}

	return WORDING[language](facts, alert)
}
