import type { Form } from "./documentType"

/** How well a label's date stands for the day of the transaction: on each form named, and on any `other`. */
type Ranks = Partial<Record<Form, number>> & { other: number }

/** The ranks that other rules refer to. `never` is below what is proposed, however well the date is borne out. */
export const RANKS = { own: 9, issued: 6.5, unlabelled: 4, inSentence: 3.25, lineItem: 2.5, never: -4 }

const { own: OWN, never: NEVER } = RANKS

/** The first that matches decides. Pictures lose their kana and some kanji, so お支払期限 is known by 期限, and 発行日 by 行日. */
const LABELS: [RegExp, Ranks][] = [
	[/表示|印刷|印字日|出力|閲覧|照会|再.?行|ダウンロード|print|viewed|generated|download|accessed/i, { other: NEVER }],
	[/期限|期日|有効|失効|納期|期間|予定|希望|指定日|前回|次回|生年|設立|登録(年月)?日|改[定訂]|満了|開始|終了/, { other: NEVER }],
	[/入[庫館場能]|開催|公演|搭乗|出発|到着|宿泊|チェックイン/, { other: NEVER }],
	[/due|until|expir|valid|period|deadline|next|renew|start|since|check-?in|arriv|depart|pay(able|ment)?(by|before)/i, { other: NEVER }],
	[/請求書?(年月)?日|(invoice|bill(ing)?|statement)date|dateofinvoice|(billed|invoiced)on/i, { invoice: OWN, other: 5 }],
	[/見積書?(年月)?日|(quot(e|ation)|estimate)date/i, { quote: OWN, other: NEVER }],
	[/(契約|締結)(年月)?日/, { contract: OWN, other: NEVER }],
	[/((?<!検)収|受領)(年月)?日|receiptdate/i, { invoice: 3, other: OWN }],
	[
		/(支.?|決済|入金.?.?|振.|振替|引き?落と?し?|納付)(年月)?日|paid|paymentdate|dateofpayment|charged/i,
		{ receipt: 8.5, invoice: NEVER, other: 3 }
	],
	[/(取[引扱]|利用|買.?上.?|購入|売上)(年月)?日|精算|出庫|(transaction|purchase)date|dateofpurchase/i, { invoice: 3, other: 8 }],
	[/乗車(年月)?日/, { invoice: 3, other: 7.5 }],
	[/(注文|発注|受注|申込み?)(年月)?日|注文確定|order(date|placed|ed)|dateoforder/i, { order: OWN, receipt: 7.25, other: 2 }],
	[
		/(納品|納入|出荷|発送|届け?)(年月)?日|(deliver(y|ed)|ship(ping|ped)?)(date|on)/i,
		{ delivery: OWN, order: NEVER, quote: NEVER, other: 2.75 }
	],
	[/発行|行日|作成(年月)?日|issue/i, { other: RANKS.issued }],
	[/締/, { invoice: 3.5, other: 2.75 }],
	[/チェックアウト|check-?out/i, { other: 2.75 }],
	[/日付|日時|年月日|(^|[^a-z])dated?:?$/i, { other: 5.5 }]
]

/** Words that label the date before them, and the label that each stands for. */
const LABELS_AFTER: [RegExp, string][] = [
	[/^(\(.\))?(~|〜|まで|迄|から|より|以[降前後]|to\d|-\d{4})/, "期間"],
	[/^(\(.\))?([\d:]{4,8})?\(?(印刷|出力|表示|再発行)(?!日)/, "印刷"],
	[/^(\(.\))?[\d:]{4,8}(現在|時点)/, "印刷"],
	[/^(\(.\))?締(?!結|切?日)/, "締"],
	[/^(\(.\))?(発行|作成)(?![日者元])/, "発行"]
]

export function rankOfLabel(label: string, form: Form | null): number | undefined {
	const ranks = LABELS.find(([pattern]) => pattern.test(label))?.[1]

	return ranks && (ranks[form ?? "other"] ?? ranks.other)
}

export function labelAfter(text: string): string {
	return LABELS_AFTER.find(([pattern]) => pattern.test(text))?.[1] ?? ""
}
