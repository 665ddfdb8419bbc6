import type { voucherErrors, voucherProblems } from "@bcs/shared/errors/voucher"
import type { vouchers as english } from "@/locales/en/vouchers"
import type { Sentences, Translation } from "@/locales/types"

export const vouchers: Translation<typeof english> = {
	title: "証憑",
	one: "証憑の詳細",
	fields: {
		txDate: "取引日",
		counterparty: "取引先",
		amountYen: "金額",
		docType: "書類種別",
		source: "保存区分",
		receivedDate: "受領日",
		registrationNumber: "登録番号",
		ledgerRef: "伝票番号",
		memo: "備考",
		file: "ファイル",
		deleted: "削除"
	},
	docType: { invoice: "請求書", receipt: "領収書", quote: "見積書", contract: "契約書", other: "その他" },
	source: { scan: "スキャナ保存（紙）", electronic: "電子取引（データ）" },
	status: { queued: "読み取り中", failed: "読み取り失敗", unconfirmed: "未確認", confirmed: "確認済み", deleted: "削除済み" },
	yen: "円",
	noDate: "日付なし",
	noAmount: "金額なし",
	emptyTitle: "証憑はまだありません",
	emptyHint: "領収書や請求書をスキャンすると、取引日・取引先・金額を自動で読み取ります。",
	totals: "%{number}件　合計 %{total}",
	withoutAmount: "金額未入力 %{count}件",
	onlyVisible: "閲覧できる証憑のみ",
	review: "未確認 %{count}件",
	add: {
		scan: "証憑をスキャン",
		electronic: "電子取引データをアップロード",
		electronicHint: "メールやウェブで受け取ったPDFなど。1ファイルが1件になります。",
		scanned: "スキャン済みの書類をアップロード",
		scannedHint: "複合機やカメラで取り込んだ紙の書類。1ファイルが1件になります。",
		howMany: "%{count}ページを保存",
		howManyHint: "同じ書類のページは1件にまとめ、別の書類は分けて保存してください。",
		together: "1件にまとめる",
		apart: "%{count}件に分ける",
		fileAs: "証憑として登録",
		fileAsHint: "証憑に登録すると、完全に削除したり通常のファイルに戻したりできなくなります。「%{name}」の保存区分を選んでください。",
		open: "証憑を開く",
		empty: "空のファイルは保存できません",
		emptyHint: "次のファイルは中身がありません（0バイト）。ダウンロードまたはスキャンをやり直してください。%{names}",
		searchLeft: "追加した証憑を表示するため、検索条件を解除しました。",
		searchAgain: "検索に戻る"
	},
	search: {
		title: "証憑を検索",
		dateFrom: "取引日（開始）",
		dateTo: "取引日（終了）",
		amountFrom: "金額（下限）",
		amountTo: "金額（上限）",
		receivedFrom: "受領日（開始）",
		receivedTo: "受領日（終了）",
		savedFrom: "保存日（開始）",
		savedTo: "保存日（終了）",
		confirmed: "確認状況",
		empty: "未入力の項目",
		deleted: "削除済み",
		submittedBy: "提出者",
		deletedOptions: { exclude: "含めない", include: "含める", only: "削除済みのみ" },
		any: "指定なし",
		more: "その他の条件",
		clear: "検索条件をクリア",
		remove: "条件「%{condition}」を解除",
		range: "%{from}〜%{to}",
		noResultsHint: "すべての条件に一致する証憑はありません。"
	},
	export: "ZIPでダウンロード",
	exportHint: "税務調査用に、原本・以前のバージョン・索引簿・履歴を出力します。",
	print: "印刷",
	printList: "この一覧を印刷",
	printedAt: "印刷日時 %{time}（日本時間）",
	tooManyToPrint: "印刷できるのは%{number}件までです。条件を絞り込むか、ZIPをダウンロードして index.csv を印刷してください。",
	details: "保存情報",
	history: "編集履歴",
	reading: "書類を読み取っています。取引日・取引先・金額がまもなく入力されます。",
	readFailed: "このファイルは読み取れませんでした。ファイルは保存されています。内容は手で入力できます。",
	readAgain: "再読み取り",
	proposed: "自動入力",
	proposedHint: "自動入力された内容を書類と照合してください。保存すると確認済みになります。",
	or: "候補",
	useReading: "%{field}を%{value}にする",
	moreFields: "その他の項目",
	badCheckDigit: "チェックデジットが一致しません。書類の番号をご確認ください。このまま保存することもできます。",
	reason: "変更理由",
	reasonHint: "確認済みの証憑を変更するときに必要です。編集履歴に残ります。",
	skip: "スキップ",
	saveAndNext: "保存して次へ",
	allConfirmed: "すべて確認しました",
	searchConfirmed: "この検索結果はすべて確認しました",
	stillUnconfirmed: "未確認の証憑が%{count}件残っています。",
	readingAfterSave: "書類を読み取っています。保存済みの内容と異なる場合は、ここに表示します。",
	looksScanned:
		"このファイルは紙面の画像のみのため、保存区分を「スキャナ保存」にしました。データで受け取った場合は、下の「保存区分」を変更してください。",
	ask: {
		reading: "まだ読み取り中です",
		readingHint: "このまま保存すると、読み取りを待たずに確認済みになります。読み取り結果は、あとで各項目の下に表示されます。",
		empty: "未入力の項目があります",
		emptyHint: "%{fields}が未入力です。電子帳簿保存法では、取引日・取引先・金額で検索できることが求められます。",
		separator: "・",
		differs: "読み取り結果を反映せずに保存しますか？",
		saveAnyway: "このまま保存"
	},
	differs: {
		title: "読み取り結果と異なる項目があります",
		applied: "差し替えにより自動入力の内容が変わりました",
		line: "%{title}：%{change}",
		read: "読み取り結果",
		use: "読み取り結果を反映",
		reason: "書類の記載に合わせて訂正"
	},
	spellings: {
		found: "登録番号（%{registrationNumber}）が同じで、取引先の表記が異なる証憑が他に%{count}件あります。%{names}",
		show: "この登録番号で検索"
	},
	missing: {
		title: "原本%{count}件がZIPに含まれていません",
		more: "他%{count}件",
		hint: "上記の原本はサーバー上で失われているか破損しています。一覧はZIP内の MISSING.txt にあり、その他の証憑はすべて出力しました。バックアップからの復旧を運用担当者に依頼してください。"
	},
	changedMeanwhile:
		"編集中にこの証憑が更新されました。入力した内容を残したまま最新の状態にしましたので、確認してもう一度保存してください。",
	isDeleted: "この証憑はゴミ箱にあります。消去されることはなく、復元すると編集できます。",
	keepPaper: {
		title: "原本保管が必要",
		low_resolution: "解像度が200dpiに満たない可能性があります。",
		not_colour: "カラーでスキャンされていません。",
		late: "受領から2か月と7営業日を過ぎて保存されました。",
		presumed: "取引日より後に受け取った場合は、「その他の項目」に受領日を入力してください。"
	},
	issuer: {
		not_found: "国税庁の公表情報にない登録番号です",
		cancelled: "登録が取り消されています",
		expired: "登録が失効しています",
		asOf: "%{number}を%{date}時点の公表情報と照合しました。",
		endedOn: "%{number}は%{date}以降、無効です。",
		checkNumber: "書類の番号と見比べ、誤りがなければ発行元にご確認ください。",
		datedBefore: "この証憑の取引日は、それより前です。",
		checkCredit: "適格請求書に該当しない可能性があります。仕入税額控除の扱いをご確認ください。"
	},
	duplicate: {
		title: "重複している可能性があります",
		file: "同じファイルを%{person}さんが%{date}に保存しています。",
		attributes: "取引日・取引先・金額が同じ証憑を%{person}さんが%{date}に保存しています。",
		more: "ほかにも同様の証憑があります。",
		open: "その証憑を開く"
	},
	savedAt: "保存日時",
	confirmedBy: "確認者",
	fileName: "ファイル名",
	showFile: "ファイルの詳細を開く",
	replace: "ファイルを差し替える",
	deleteTitle: "この証憑を削除しますか？",
	deleteHint: "ゴミ箱に移動しますが、消去はされません。管理者は引き続き検索できます。",
	deleteReason: "削除理由",
	edits: {
		empty: "（未入力）",
		change: "%{from} → %{to}",
		version: "バージョン%{number}",
		deleted: "削除",
		restored: "復元",
		reason: "理由：%{reason}",
		first: "保存",
		showVersion: "バージョン%{number}を表示",
		earlierVersion: "バージョン%{number}（差し替え前）",
		more: "以前の履歴を表示"
	}
}

export const voucherErrorTexts: Sentences<typeof voucherErrors> = { already_voucher: "このファイルはすでに証憑として登録されています。" }

export const voucherProblemTexts: Sentences<typeof voucherProblems> = {
	file_empty: "空のファイル（0バイト）は証憑として保存できません。",
	date_malformed: "「2027/1/6」のように入力してください。",
	date_future: "未来の日付は入力できません。",
	date_too_early: "2000年以降の日付を入力してください。",
	amount_malformed: "「5,500」のように、0以上の整数で入力してください。",
	amount_too_large: "金額は1兆円以下で入力してください。",
	registration_malformed: "登録番号は「T」と13桁の数字で入力してください。",
	range_reversed: "範囲の開始と終了が逆になっています。"
}
