import type { moveIn as english } from "@/locales/en/moveIn"
import type { Translation } from "@/locales/types"

export const moveIn: Translation<typeof english> = {
	dropHere: "ドロップして「%{name}」にアップロード",
	dropForEmptyFolders: "空のフォルダも残すには、フォルダをこの画面にドラッグしてください。",
	notOnDevice: "この端末の内部ストレージにあるフォルダを選択してください。他のアプリのフォルダは一括で読み込めません。",
	andOthers: "%{name}ほか%{count}件",
	preparing: "送信が必要なファイルを確認しています",
	filesDone: "%{done} / %{total} 件",
	keepOpen: "完了までアプリを開いたままにしてください。中断した場合は、同じフォルダをもう一度送ると残りだけがアップロードされます。",
	stop: "中止",
	hide: "閉じて続行",
	done: "完了",
	resume: "再開",
	seeSummary: "結果を確認",
	clashTitle: "同じ名前の項目が%{count}件あります",
	clashMessage: "保存済みのものとは内容が異なります。選択した処理をすべてに適用します。",
	andMore: "ほか%{count}件",
	onClash: { version: "新しいバージョンとして保存", keepBoth: "両方を残す", skip: "スキップ" },
	replaceVouchers: "%{count}件の証憑を差し替えますか？",
	replaceVouchersHint: "以前のバージョンは保存され、理由は各証憑の履歴に記録されます。",
	complete: "アップロードが完了しました。",
	someFailed: "%{count}件をアップロードできませんでした。",
	stopped: "アップロードを中断しました",
	stoppedHint: "送信済みのファイルは保存されています。再開すると残りを送信します。",
	outcomes: { created: "追加", versioned: "新しいバージョン", unchanged: "保存済み（変更なし）", skipped: "スキップ" },
	unsent: "未送信",
	files: "%{number}件",
	failures: "失敗（%{number}件）",
	litter: "除外したシステムファイル（%{number}件）",
	showMore: "さらに表示"
}
