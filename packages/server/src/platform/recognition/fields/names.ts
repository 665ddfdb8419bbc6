import { compact } from "./labels"

const FORMS = String.raw`株式会社|有限会社|合同会社|合資会社|合名会社|\([株有同]\)|(?:一般|公益)[社財]団法人|(?:医療|学校|宗教|社会福祉|独立行政|特定非営利活動|NPO|税理士|弁護士|司法書士|監査)法人|協同組合`

export const LEGAL_FORM = new RegExp(String.raw`${FORMS}|\b(?:Co\.?,? ?Ltd|Inc|LLC|Ltd|Corp|Corporation|K\.K|G\.K)\b`, "i")

/** What the first reading makes of a legal form. It is enough to earn the line a close reading. */
export const LEGAL_FORM_HINT = /株|[式限同]会|会社|法人|組合|\(有\)|Ltd|Inc\b|LLC|Corp|K\.K/i

export const ADDRESS =
	/〒|^\d{3}-\d{4}(?!-)|^(?:東京都|北海道|京都府|大阪府|.{2,3}県).{1,6}[市区郡町村]|[市区郡町村].*\d+(?:丁目(?!店)|番|号(?!店)|-\d)|^\D{1,4}[市区]\D{1,6}[区町]\D*\d|\d ?(?:階|F)$/

const JAPANESE = String.raw`[\p{Script=Han}ぁ-ヿ]`

/** Mends what recognition and letter-spacing do to a name, and drops the label and ornaments around it. */
export function tidyName(text: string): string {
	const name = text
		.replace(/^.*?(?:事業者名?|会社名|発行[元者]|販売[元者]|運営(?:会社)?|店舗?名|請求[元者]|加盟店名?)(?:称)?[ :]+/, "")
		.replace(/(?:TEL|電話|Tel|登録番号|\(?0\d{1,4}[-()]\d).*$/, "")
		.replace(/(?<=[ァ-ヶ])[一-](?!\d)/g, "ー")
		.replace(/ー+/g, "ー")
		.replace(new RegExp(`(?<=^| )(${JAPANESE}) (?=${JAPANESE}( |$))`, "gu"), "$1")
		.replace(/[『』「」【】[\]<>《》_|"〓]/g, " ")
		.replace(/^(?:(?!\([株有同]\))[^\p{L}\d]|[ーッァィゥェォっ])+|(?:[^\p{L}\d.)]|(?<![A-Za-z])\.| [印®])+$/gu, "")
		.replace(/\s+/g, " ")

	return /^(\w )+\w$/.test(name) ? compact(name) : name
}
