import type { accounts as english } from "@/locales/en/accounts"
import type { Translation } from "@/locales/types"

export const accounts: Translation<typeof english> = {
	signIn: "ログイン",
	signOut: "ログアウト",
	backToSignIn: "ログイン画面に戻る",
	checkAgain: "再確認",
	continue: "次へ",
	server: "サーバーのアドレス",
	serverHint: "https:// で始まるアドレスです。不明な場合は管理者にご確認ください。",
	email: "メールアドレス",
	password: "パスワード",
	newPassword: "新しいパスワード",
	passwordHint: "12文字以上で設定してください。",
	displayName: "氏名",
	organisationName: "会社名",
	deviceName: "端末名",
	wrongCredentials: "メールアドレスまたはパスワードが正しくありません。",
	sessionEnded: "セッションが終了しました。もう一度ログインしてください。",
	forgot: "パスワードをお忘れの場合",
	forgotMessage: "社内の管理者にパスワードの再設定をご依頼ください。新しいパスワードを設定するためのリンクが発行されます。",
	openInApp: "アプリで開く",
	pasteLink: "招待リンクをお持ちの場合",
	pasteLinkMessage: "招待またはパスワード再設定のリンクを、そのまま貼り付けてください。",
	linkLabel: "リンク",
	pending: {
		title: "端末の承認待ち",
		closedTitle: "この端末は利用できません",
		requestedAt: "申請日時",
		unchanged: "この端末はまだ承認されていません。",
		because: {
			pending: "この端末を利用するには、管理者の承認が必要です。",
			rejected: "この端末の申請は却下されました。利用が必要な場合は、管理者にご依頼ください。",
			revoked: "この端末の承認は取り消され、端末内の会社のファイルは消去されました。再度利用するには、管理者にご依頼ください。"
		}
	},
	link: {
		unusable: "このリンクは使用できません",
		setup: { title: "初期設定", message: "会社と、最初の管理者を登録します。", submit: "登録して始める" },
		invitation: { title: "アカウント登録", message: "氏名とパスワードを設定してください。", submit: "アカウントを登録" },
		reset: {
			title: "パスワード再設定",
			message: "新しいパスワードを設定し、各端末でログインし直してください。",
			submit: "パスワードを設定"
		}
	}
}
