import type { coreErrors, coreProblems } from "@bcs/shared/errors/core"
import type { Sentences } from "@/locales/types"

export const coreErrorTexts: Sentences<typeof coreErrors> = {
	invalid: "入力内容に誤りがあります。",
	link_expired: "このリンクは有効期限が切れているか、すでに使用されています。再発行をご依頼ください。",
	unauthenticated: "続けるにはログインしてください。",
	user_disabled: "このアカウントは利用を停止されています。管理者にお問い合わせください。",
	device_not_approved: "この端末は管理者に承認されていません。",
	ip_blocked: "このネットワークからのアクセスは許可されていません",
	forbidden: "この操作を行う権限がありません。",
	not_found: "対象が存在しないか、アクセス権がありません。",
	stale: "他のメンバーが先に更新しました。再読み込みしてから、もう一度お試しください。",
	would_lock_out: "ログインできる管理者がいなくなるため、この操作はできません。",
	name_taken: "同じ名前がすでに使われています。",
	email_taken: "このメールアドレスのアカウントはすでに存在します。",
	built_in: "標準の項目のため、移動や削除はできません。",
	wrong_state: "現在の状態ではこの操作はできません。再読み込みしてご確認ください。",
	move_into_itself: "フォルダを、そのフォルダ自身や配下のフォルダへ移動することはできません。",
	too_deep: "フォルダの階層は64階層までです。",
	offset_mismatch: "アップロードの再開位置が一致しません。もう一度お試しください。",
	tus_version: "このアップロード方式には対応していません。アプリを更新してください。",
	unsupported_media_type: "送信されたデータの形式が正しくありません。",
	key_reused: "この送信キー（Idempotency-Key）は、別の操作ですでに使用されています。",
	group_in_use: "このグループはフォルダ権限またはIPアドレス制限で使用されています。先にそれらの設定を解除してください。",
	too_large: "サイズが上限を超えています。1ファイルあたり2GBまでです。",
	range_not_satisfiable: "指定された範囲がファイルのサイズを超えています。",
	rate_limited: "試行回数が上限に達しました。数分待ってから、もう一度お試しください。",
	busy: "サーバーが混み合っています。少し待ってから、もう一度お試しください。",
	damaged: "保存されているファイルが破損しています。再試行では解決しません。管理者を通じてサポートへお問い合わせください。",
	internal: "サーバーでエラーが発生しました。もう一度お試しください。",
	unavailable: "現在サーバーを利用できません。しばらくしてから、もう一度お試しください。",
	storage_full: "ストレージの空き容量が不足しています。管理者を通じてサポートへお問い合わせください。"
}

export const coreProblemTexts: Sentences<typeof coreProblems> = {
	required: "入力してください。",
	malformed: "形式が正しくありません。",
	too_long: "文字数が上限を超えています。",
	control_characters: "制御文字は使用できません。",
	name_too_long: "名前は255文字以内で入力してください。",
	name_slash: "名前に「/」は使用できません。",
	name_dots: "「.」や「..」は名前に使用できません。",
	email_malformed: "name@example.co.jp の形式で入力してください。",
	password_short: "パスワードは12文字以上で入力してください。",
	password_wrong: "パスワードが正しくありません。",
	too_many_files: "一度に送信できるファイル数を超えています。",
	reason_required: "理由を入力してください。証憑の履歴に記録されます。"
}
