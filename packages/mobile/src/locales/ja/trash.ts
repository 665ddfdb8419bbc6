import type { restorationErrors, restorationProblems } from "@bcs/shared/errors/restoration"
import type { trash as english } from "@/locales/en/trash"
import { rewind } from "@/locales/ja/rewind"
import type { Sentences, Translation } from "@/locales/types"

export const trash: Translation<typeof english> = {
	title: "ゴミ箱",
	search: "ゴミ箱を検索",
	empty: "ゴミ箱は空です",
	emptyHint: "削除した項目は%{count}日間ここに保管されます。証憑は期限なく保存されます。",
	emptyFolder: "このフォルダは空です",
	notHere: "ゴミ箱にありません",
	notHereHint: "すでに復元されたか、完全に削除されたか、アクセス権がありません。",
	folder: "フォルダ",
	daysLeft: "残り%{count}日",
	retained: "期限なし",
	retainedHint: "証憑は完全には削除されないため、いつでも復元できます。",
	retainedFolder: "このフォルダ内の証憑は期限なく保存されます。その他のファイルの保管期限は%{date}です。",
	ordinaryFilesLeft: "証憑以外のファイルは残り%{count}日",
	purgedFiles: "次の%{count}件は保管期間を過ぎて完全に削除されたため、復元できません：%{names}",
	noPreview: "このファイルはプレビューできません。復元してからご確認ください。",
	originalPlace: "元の場所",
	deletedBy: "削除した人",
	deletedAt: "削除日時",
	keptUntil: "保管期限",
	size: "サイズ",
	select: "選択",
	selectFirst: "復元する項目を選択してください。",
	restore: "復元",
	restoreNamed: "%{name}を復元",
	restoreFolder: "フォルダごと復元",
	restoreSelected: "%{count}件を復元",
	deletedOne: "「%{name}」をゴミ箱に移動しました",
	deletedMany: "%{count}件をゴミ箱に移動しました",
	undo: "元に戻す",
	filter: {
		anyone: "全員",
		when: "削除日",
		anyTime: "すべての期間",
		today: "今日",
		yesterday: "昨日",
		week: "過去7日間",
		month: "過去30日間",
		chooseDates: "期間を指定",
		dateFrom: "開始日",
		dateTo: "終了日",
		none: "条件に一致する項目はゴミ箱にありません。",
		clear: "条件をクリア"
	},
	folderGone: {
		title: "元のフォルダも削除されています",
		one: "「%{name}」もゴミ箱に入っています。",
		many: "「%{name}」など%{count}件のフォルダもゴミ箱に入っています。",
		together: "フォルダも一緒に復元",
		togetherHint: "フォルダの中身ごと、元の場所に戻ります。",
		alone: "選んだ項目だけ復元",
		aloneHint: "「ファイル」の最上位に戻ります。閲覧できる人は変わりません。"
	},
	restored: {
		title: "%{count}件を復元しました",
		to: "「%{folder}」に復元しました",
		open: "開く",
		movedToRoot: "元のフォルダがないため、最上位に戻しました。権限は元のフォルダのままです。",
		renamed: "同じ名前の項目があるため、名前を変更しました。"
	},
	days: {
		title: "ゴミ箱の保管期間",
		current: "%{count}日間",
		label: "完全に削除するまでの日数",
		hint: "すでにゴミ箱にある項目にも適用されます。短縮しても、期限が今日から%{grace}日後より前に早まることはありません。証憑は期限なく保存されます。",
		shortenTitle: "ゴミ箱の%{count}件の期限が早まります",
		shortenMessage: "最も早いものは%{date}に完全に削除され、復元できなくなります。",
		shorten: "短縮する"
	},
	versions: {
		title: "バージョン履歴",
		number: "バージョン%{number}",
		restoredFrom: "バージョン%{number}から復元",
		current: "現在",
		older: "さらに古いバージョンを表示",
		restoreNumber: "バージョン%{number}を復元",
		restoreThis: "このバージョンを復元",
		question: "バージョン%{number}を復元しますか？",
		explanation: "この内容を新しいバージョンとして追加します。現在のバージョンも履歴に残ります。",
		reason: "理由",
		restored: "復元しました"
	},
	rewind
}

export const restorationErrorTexts: Sentences<typeof restorationErrors> = {
	device_held: "管理者がアラートを確認するまで、この端末からの変更は保留されています。ファイルの閲覧はできます。",
	being_purged: "保管期間を過ぎたため、完全に削除しています。含まれる証憑は数分後に復元できます。",
	rewind_too_large: "変更された項目が200,000件を超えています。サブフォルダまたはメンバーごとに巻き戻してください。"
}

export const restorationProblemTexts: Sentences<typeof restorationProblems> = {
	too_many_items: "一度に復元できるのは1,000件までです。",
	trash_days_range: "1から3,650までの日数を入力してください。",
	too_many_excepted: "巻き戻しの対象から外せるのは10,000件までです。",
	time_malformed: "14:05 のように入力してください。",
	moment_in_future: "現在より前の日時を指定してください。"
}
