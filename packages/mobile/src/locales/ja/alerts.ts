import type { alerts as english } from "@/locales/en/alerts"
import type { Translation } from "@/locales/types"

export const alerts: Translation<typeof english> = {
	title: "アラート",
	detailTitle: "アラート",
	views: { open: "未対応", closed: "対応済み" },
	none: { open: "未対応のアラートはありません", closed: "対応済みのアラートはありません" },
	rule: "1台の端末が%{minutes}分以内に既存のファイルを%{changes}件変更・削除するか、%{downloads}件ダウンロードすると通知します。",
	hold: "検知した端末の変更を保留",
	holdHint: "管理者が判断するまで、その端末は閲覧のみになります。正当な一括作業も止まります。",
	held: "保留中",
	heldHere: "この端末からの変更は保留中です。管理者にご連絡ください。",
	waiting: "未対応のアラートが%{count}件あります",
	kinds: { mass_change: "ファイルの大量変更（%{number}件）", mass_download: "大量ダウンロード（%{number}件）" },
	outcomes: { undone: "変更を元に戻しました", revoked: "端末の承認を取り消しました", intended: "意図した操作" },
	standing: {
		running: "この端末は現在も利用できます。心当たりのない操作であれば、すぐに承認を取り消してください。",
		held: "対応が決まるまで、この端末からの変更を保留しています。閲覧は引き続きできます。",
		revoked: "この端末は承認が取り消されており、操作できません。"
	},
	member: "メンバー",
	from: "開始",
	to: "最後の操作",
	where: "場所",
	files: "%{number}件",
	otherFolders: "その他のフォルダ",
	revoke: { mass_change: "承認を取り消して変更を元に戻す", mass_download: "この端末の承認を取り消す" },
	revokeMessage: {
		mass_change: "%{member}さんは、この端末から直ちにアクセスできなくなります。元に戻す内容は、次の画面で実行前に確認できます。",
		mass_download: "%{member}さんは、この端末から直ちにアクセスできなくなります。アプリの外に保存されたファイルは回収できません。"
	},
	undo: "この端末の変更を元に戻す",
	undoTitle: "変更を元に戻す",
	undoIntro: "%{member}さんが「%{name}」で%{time}以降に行った変更を、すべてのフォルダで元に戻します。他のメンバーの作業は残ります。",
	apply: "元に戻す",
	intended: "意図した操作だった",
	close: "対応済みにする",
	closeTitle: "このアラートを対応済みにしますか？",
	closeMessage: "変更は元に戻しません。あとから「巻き戻し」で戻すこともできます。",
	closeHeldMessage: "変更は元に戻さず、この端末の保留を解除します。",
	closed: "対応済みにしました"
}
