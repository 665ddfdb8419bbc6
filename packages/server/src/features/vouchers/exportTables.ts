import type { Voucher, VoucherEdit } from "@bcs/shared/api/vouchers"
import { formatInJapan } from "@bcs/shared/rules/japanTime"
import type { CsvCell } from "@/platform/csv"

/** A version's place in the archive. */
export type ExportedFile = { path: string; sha256: string }

// The reader is a Japanese tax officer, whatever the member's language.
const FIELDS: Record<VoucherEdit["field"], string> = {
	txDate: "日付",
	amountYen: "金額",
	counterparty: "取引先",
	memo: "備考",
	docType: "書類種別",
	source: "保存区分",
	receivedDate: "受領日",
	registrationNumber: "登録番号",
	ledgerRef: "伝票番号",
	file: "ファイルの版",
	confirmed: "確認",
	checked: "経理チェック",
	deleted: "削除"
}

const WORDS: Partial<Record<VoucherEdit["field"], Record<string, string>>> = {
	docType: { invoice: "請求書", receipt: "領収書", quote: "見積書", contract: "契約書", other: "その他" },
	source: { scan: "スキャナ保存", electronic: "電子取引" },
	confirmed: { true: "確認済み", false: "未確認" },
	checked: { true: "チェック済み", false: "未チェック" },
	deleted: { true: "削除済み", false: "有効" }
}

const KEEP_PAPER = { low_resolution: "解像度不足", not_colour: "カラーでない", late: "入力期限超過" }

function inWords(field: VoucherEdit["field"], value: string | null): string | null {
	return value === null ? null : (WORDS[field]?.[value] ?? value)
}

function inJapan(instant: string): string {
	return formatInJapan(instant, "yyyy-MM-dd HH:mm:ss")
}

const ATTRIBUTES = [
	"txDate",
	"amountYen",
	"counterparty",
	"memo",
	"docType",
	"source",
	"receivedDate",
	"registrationNumber",
	"ledgerRef",
	"deleted"
] as const

export const INDEX_HEADER = [
	"連番",
	...ATTRIBUTES.map(field => FIELDS[field]),
	FIELDS.confirmed,
	"原本保管が必要な理由",
	"保存日時（JST）",
	"提出者",
	"版",
	"元のファイル名",
	"ファイル名",
	"SHA-256",
	"証憑ID",
	FIELDS.checked,
	"重複の可能性",
	"確認者",
	"確認日時（JST）"
]

export function indexRow(serial: number, voucher: Voucher, version: number, file: ExportedFile): CsvCell[] {
	return [
		serial,
		...ATTRIBUTES.map(field => inWords(field, voucher[field]?.toString() ?? null)),
		inWords("confirmed", String(voucher.confirmed)),
		voucher.keepPaper.map(reason => KEEP_PAPER[reason]).join("、"),
		inJapan(voucher.savedAt),
		voucher.submittedBy.displayName,
		version,
		voucher.name,
		file.path,
		file.sha256,
		voucher.id,
		inWords("checked", String(voucher.checked)),
		voucher.duplicate ? "あり" : null,
		voucher.confirmedBy?.displayName ?? null,
		voucher.confirmedAt && inJapan(voucher.confirmedAt)
	]
}

export const HISTORY_HEADER = [
	"連番",
	"日時（JST）",
	"項目",
	"変更前",
	"変更後",
	"理由",
	"操作者",
	"変更前のファイル名",
	"変更前のSHA-256",
	"証憑ID"
]

export function historyRow(serial: number, voucher: Voucher, edit: VoucherEdit, replaced: ExportedFile | undefined): CsvCell[] {
	return [
		serial,
		inJapan(edit.at),
		FIELDS[edit.field],
		inWords(edit.field, edit.oldValue),
		inWords(edit.field, edit.newValue),
		edit.reason,
		edit.user.displayName,
		replaced?.path ?? null,
		replaced?.sha256 ?? null,
		voucher.id
	]
}

export const PARTIAL_NOTICE = {
	name: "NOTICE.txt",
	text: [
		"\ufeffこの出力には、出力した人が閲覧できる証憑だけが含まれます。会社のすべての証憑が必要な場合は、管理者が出力してください。",
		"This export covers only the vouchers that the person who made it can see. For all of the company's vouchers, ask an administrator.",
		""
	].join("\r\n")
}

export const MISSING = {
	name: "MISSING.txt",
	/** Stands in the tables where the file's name would. */
	path: "（原本なし：MISSING.txt を参照）",
	heading: [
		"\ufeff次の原本は、サーバー上で失われているか破損しているため、このZIPに含まれていません。バックアップからの復旧を運用担当者に依頼してください。",
		"These originals are lost or damaged on the server, and are not in this ZIP. Ask the operator to restore them from a backup.",
		"",
		""
	].join("\r\n")
}

export function missingLine(voucher: Voucher, version: number, file: ExportedFile): string {
	return `${file.path}  元のファイル名：${voucher.name}  版：${version}  証憑ID：${voucher.id}  SHA-256：${file.sha256}\r\n`
}
