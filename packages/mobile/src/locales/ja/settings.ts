import type { settings as english } from "@/locales/en/settings"
import type { Translation } from "@/locales/types"

export const settings: Translation<typeof english> = {
	title: "設定",
	more: "その他",
	administrator: "管理者",
	adminSection: "管理",
	language: "言語",
	renameDevice: "この端末の名前を変更",
	deviceNameHint: "管理者の端末一覧に表示されます。",
	changePassword: "パスワードの変更",
	currentPassword: "現在のパスワード",
	passwordMessage: "変更すると、この端末以外のすべての端末からログアウトされます。",
	passwordChanged: "パスワードを変更しました",
	signOutTitle: "ログアウトしますか？",
	signOutMessage:
		"アプリ内に保存された一覧とダウンロード済みのファイルは消去されます。未送信のスキャンは、次回のログインまで保持されます。",
	ip: "接続元IPアドレス",
	version: "アプリのバージョン",
	usage: {
		title: "ストレージ",
		used: "%{used}を使用中",
		usedOf: "%{quota}のうち%{used}を使用中",
		nearlyFull:
			"使用量が契約容量の90%を超えています。容量を超えるとアップロードできません。容量の追加はサポートへお問い合わせください。",
		see: "内訳を見る",
		files: "ファイル",
		vouchers: "証憑",
		cards: "名刺",
		earlierVersions: "過去のバージョン",
		trash: "ゴミ箱"
	},
	support: {
		title: "お問い合わせ",
		intro: "サポートより%{email}宛てにご連絡します。",
		subject: "件名",
		message: "お問い合わせ内容",
		hint: "操作の内容と発生した現象をご記入ください。パスワードは記入しないでください。",
		send: "送信",
		sent: "送信しました"
	}
}
