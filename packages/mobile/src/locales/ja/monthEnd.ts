import type { monthEnd as english } from "@/locales/en/monthEnd"
import type { Translation } from "@/locales/types"

export const monthEnd: Translation<typeof english> = {
	periods: { thisMonth: "今月", lastMonth: "先月", thisYear: "今期", lastYear: "前期" },
	marks: {
		unconfirmed: "未確認",
		unchecked: "未チェック",
		incomplete: "未入力あり",
		duplicate: "重複の可能性",
		keepPaper: "原本保管が必要"
	},
	counted: "%{label} %{number}",
	undated: "取引日なし（期間外）",
	checked: "チェック済み",
	notYet: "未チェック",
	checkedBy: "経理チェック",
	dateColumn: "取引日",
	checkColumn: "経理",
	check: "チェック済みにする",
	uncheck: "チェックを外す",
	checkAndNext: "チェックして次へ",
	next: "次へ",
	doneChecking: "%{count}件をチェック済みにしました",
	doneClearing: "%{count}件のチェックを外しました",
	unconfirmedTitle: "未確認の証憑が%{count}件あります",
	unconfirmedHint: "チェックしても確認済みにはなりません。後から確認すると、チェックは外れます。",
	changedMeanwhile: "表示した後に更新された証憑があります。内容を見直してから、もう一度チェックしてください。",
	notChecked: "「%{name}」をチェックできませんでした",
	start: "最初の証憑を開く",
	startTitle: "証憑を選択してください",
	allChecked: "この一覧の証憑はすべてチェック済みです",
	leftToCheck: "未チェックの証憑が%{count}件あります",
	keys: { move: "↑↓ 移動", accept: "Enter 実行", edit: "E 編集", leave: "Esc 入力終了", select: "X 選択" },
	exportList: "一覧をCSVでダウンロード",
	exportListHint: "原本を含めず、一覧のみを表示順に出力します。",
	fiscalYear: "期首月の設定",
	monthPattern: "M月",
	edits: { checked: "経理チェック済み", cleared: "経理チェックを解除" }
}
