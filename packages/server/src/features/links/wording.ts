import type { Language } from "@bcs/shared/api/accounts"
import { LINK_HOURS } from "./links"

type LinkMail = (organisation: string, url: string) => { subject: string; text: string }

type Wording = {
	root: string
	shared: string
	vouchers: string
	cards: string
	everyone: string
	accounting: string
	voucher_readers: string
	vouchersOf: (member: string) => string
	invitation: LinkMail
	reset: LinkMail
}

const INVITATION_DAYS = LINK_HOURS.invitation / 24

/** What the server itself writes, in the organisation's language. */
export const WORDING: Record<Language, Wording> = {
	ja: {
		root: "ファイル",
		shared: "全社共有",
		vouchers: "証憑",
		cards: "名刺",
		everyone: "全員",
		accounting: "経理",
		voucher_readers: "証憑閲覧者",
		vouchersOf: member => `証憑（${member}）`,
		invitation: (organisation, url) => ({
			subject: `【${organisation}】Business Cloud Storage へのご招待`,
			text: `${organisation}の管理者から招待が届いています。\n次のリンクを開き、お名前とパスワードを設定してください。\n\n${url}\n\nリンクは${INVITATION_DAYS}日間、1回のみ有効です。お心当たりがない場合は、このメールを破棄してください。\n`
		}),
		reset: (organisation, url) => ({
			subject: `【${organisation}】パスワードの再設定`,
			text: `${organisation}の管理者がパスワードを再設定しました。これまでのパスワードは使えません。\n次のリンクを開き、新しいパスワードを設定してください。\n\n${url}\n\nリンクは${LINK_HOURS.reset}時間、1回のみ有効です。お心当たりがない場合は、管理者にご連絡ください。\n`
		})
	},
	en: {
		root: "Files",
		shared: "Shared",
		vouchers: "Vouchers",
		cards: "Cards",
		everyone: "Everyone",
		accounting: "Accounting",
		voucher_readers: "Voucher readers",
		vouchersOf: member => `Vouchers (${member})`,
		invitation: (organisation, url) => ({
			subject: `Join ${organisation} on Business Cloud Storage`,
			text: `An administrator of ${organisation} has invited you.\nOpen this link to set your name and password:\n\n${url}\n\nIt works once, for ${INVITATION_DAYS} days. If you did not expect it, ignore this mail.\n`
		}),
		reset: (organisation, url) => ({
			subject: `Set a new password for ${organisation}`,
			text: `An administrator of ${organisation} has reset your password, and the old one no longer works.\nOpen this link to set a new password:\n\n${url}\n\nIt works once, for ${LINK_HOURS.reset} hours. If you did not expect it, tell your administrator.\n`
		})
	}
}
