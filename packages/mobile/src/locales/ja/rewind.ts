import type { rewind as english } from "@/locales/en/rewind"
import type { Translation } from "@/locales/types"

export const rewind: Translation<typeof english> = {
	title: "巻き戻し",
	previewTitle: "巻き戻しの確認",
	undoTitle: "巻き戻しの取り消し",
	allFiles: "すべてのファイル",
	intro: "問題が起きた最初の変更を選んでください。実行する前に、元に戻る内容を確認できます。",
	introOwn:
		"ご自身の変更のうち、問題が起きた最初のものを選んでください。他のメンバーの変更は、フォルダの管理権限を持つ方が巻き戻せます。",
	noActivity: "変更はまだありません",
	noActivityHint: "このフォルダでのアップロード、名前の変更、移動、削除がここに表示されます。",
	chooseMoment: "日時を指定",
	date: "日付",
	time: "時刻（日本時間）",
	whose: "対象のメンバー",
	showChanges: "変更内容を確認",
	burstChanged: "%{number}件を変更",
	burstRewound: "%{number}件を巻き戻し",
	activity: {
		added: "追加 %{number}件",
		overwritten: "上書き %{number}件",
		renamed: "名前の変更 %{number}件",
		moved: "移動 %{number}件",
		deleted: "削除 %{number}件",
		restored: "復元 %{number}件"
	},
	scope: { device: "端末単位", member: "メンバー単位", everyone: "全員" },
	takesBack: {
		device: "%{moment} 以降に、%{member}さんが「%{device}」で行った変更を元に戻します。他の変更はそのまま残ります。",
		member: "%{moment} 以降に、%{member}さんがすべての端末で行った変更を元に戻します。他のメンバーの変更はそのまま残ります。",
		everyone: "%{moment} 以降に、このフォルダで行われた全員の変更を元に戻します。"
	},
	undoIntro: "巻き戻しの直前の状態に戻します。その後に変更された項目はそのまま残ります。",
	effects: { contents: "内容を戻す", names: "名前を戻す", places: "場所を戻す", restored: "ゴミ箱から復元", trashed: "ゴミ箱へ移動" },
	tabs: { changes: "変更 %{number}件", left: "対象外 %{number}件", purged: "復元不可 %{number}件" },
	change: {
		into: "ゴミ箱へ移動します",
		outOf: "ゴミ箱から復元します",
		toVersion: "バージョン%{number}の内容に戻します",
		toName: "名前を「%{name}」にします",
		toFolder: "「%{name}」へ戻します"
	},
	left: {
		changed_afterwards: "その後に別の変更があるため、そのまま残します。",
		holds_other_work: "残す項目が入っているため、ゴミ箱へ移動しません。",
		voucher: "巻き戻しでは、証憑の削除や画像の差し替えは行いません。",
		wider_audience: "アクセスできる人が増えるため、元の場所へは戻しません。",
		no_right: "元に戻す権限がありません。管理者にご依頼ください。",
		folder_gone: "元のフォルダが削除されています。先にフォルダを復元するか、ゴミ箱からこの項目を復元してください。",
		cannot_nest: "フォルダの階層が循環するか深くなりすぎるため、元の場所へは戻しません。",
		name_taken: "元の名前が使われているため、番号を付けます。",
		built_in: "標準のフォルダのため、ゴミ箱へ移動できません。",
		purged: "保管期間を過ぎて完全に削除されたため、復元できません。"
	},
	nothing: "元に戻す項目はありません",
	nothingHint: "すでにその時点と同じ状態です。より前の日時を選ぶか、対象を広げてください。",
	reassurance: "データは失われません。実行後に取り消すこともできます。",
	stale: "確認中に対象の項目が変更されたため、実行しませんでした。最新の内容を確認して、もう一度実行してください。",
	apply: "巻き戻す",
	done: "%{number}件を元に戻しました",
	doneLeft: "%{number}件は、一部または全部を元に戻していません。",
	openFolder: "フォルダを開く",
	undo: "この巻き戻しを取り消す"
}
