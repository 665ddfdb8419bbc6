import { foldLetters } from "@bcs/shared/rules/text"
import { minBy, range } from "es-toolkit"
import { distance } from "fastest-levenshtein"
import { compact } from "./labels"

const FORMS = String.raw`株式会社|有限会社|合同会社|合資会社|合名会社|\([株有同]\)|(?:一般|公益)[社財]団法人|(?:医療|学校|宗教|社会福祉|独立行政|特定非営利活動|NPO|税理士|弁護士|司法書士|監査)法人|協同組合|有限公司`

export const LEGAL_FORM = new RegExp(
	String.raw`${FORMS}|(?<=\S[ ,.]*)\b(?:Co\.?,? ?Ltd|Inc|LLC|LLP|GmbH|Ltd|Corp|Corporation|K\.K|G\.K)\b`,
	"i"
)

/** How the fast engine misreads a legal form such as 株式会社. A match has the line read again by the Japanese engine. */
export const LEGAL_FORM_HINT = /株|[式限同]会|会社|法人|組合|\(有\)|Ltd|Inc\b|LL[CP]|GmbH|公司|Corp|K\.K/i

export const ADDRESS =
	/〒|丁目\d|番地|号室|(?:ビル|ハイツ|マンション|コーポ)[\dA-Z ]*$|^T?\d{3}-\d{4}(?!-)|\d[-ー]\d+[-ー]\d|-(?:ku|shi|cho)\b|^\p{Script=Han}{2,7}[市郡]\p{Script=Han}{1,4}[区町村](?!店|役)|^(?:東京都|北海道|京都府|大阪府|.{2,3}県).{1,6}[市区郡町村]|[市区郡町村].*\d+(?:丁[目自](?!店)|番|号(?!店)|-\d)|^\D{1,4}[市区]\D{1,6}[区町]\D*\d|\d ?(?:階|F)$/u

const JAPANESE = String.raw`[\p{Script=Han}ぁ-ヿ]`

const MENDS: [RegExp, string][] = [
	// A mail's sender introduces itself, and a contract is signed with the address and the name on one line.
	[
		/^(?:.*。)?([^。、はがを]*(?:株式|有限|合同)会社[^。、はがを]*?)(?:の\p{Script=Han}{1,4})?(?:です|でございます|と申します)。.*$/u,
		"$1"
	],
	[/^.*[市区町村]\D*\d+(?:-\d+)+ ?(?=\D*(?:株式|有限|合同)会社)/, ""],
	[
		/^.*?(?:(?:事業者|会社|店舗|加盟店)名称?[^\p{L}(]*|(?:事業者|発行[元者]|販売[元者]|運営(?:会社)?|店名|請求[元者]|賃?貸[人主]|差出人)(?:[ :;]+|(?=[株有合(])))/u,
		""
	],
	[/^(?:(?:from|seller|supplier|vendor|issued by|sold by) ?:|\(?[甲乙]\)?[ :]|\([甲乙]\))/i, ""],
	[/^\p{Script=Han}{2,5}[:!;] ?(?=[株有合(])/u, ""],
	[/\(以下.*$|<?[\w.+-]+@.*$/, ""],
	[/(?:TEL|電話|Tel|登録番号|\(?0\d{1,4}[-()]\d|お客(?:様|さま)(?:相談|セン|窓口)|コールセンター).*$/, ""],
	[/[株林抹殊珠朱棟様妹休味床秣栋]?式会社|株\p{Script=Han}会社|株式\p{Script=Han}社|株式会[^社]?$/u, "株式会社"],
	[/^.(?=\([株有]\).{2})/, ""],
	[/(?<=[ァ-ヶ])[一-](?=[ァ-ヶ ]|$)/g, "ー"],
	[/(?<=[A-Z]{2})0(?=[A-Z]|20\d\d$)/g, "O"],
	[/ー+/g, "ー"],
	// Letter-spacing, as in 山 田 商 店.
	[new RegExp(`(?<=^| )(${JAPANESE}) (?=${JAPANESE}( |$))`, "gu"), "$1"],
	[/[『』「」【】[\]<>《》_|"〓]/g, " "],
	[/^(?:(?!\([株有同]\))[^\p{L}\d]|[ーッァィゥェォっ])+/u, ""],
	[/(?:[^\p{L}\d.)]|(?<!Inc|Ltd|Corp|Co|K)\.| 印)+$/iu, ""],
	[/\s+/g, " "]
]

/** Mends what recognition does to a name, and drops the label and ornaments around it. */
export function tidyName(text: string): string {
	const name = MENDS.reduce((rest, [pattern, replacement]) => rest.replace(pattern, replacement), text.slice(0, 200))

	return /^(\w )+\w$/.test(name) ? compact(name) : name
}

/** The name without its legal form, which is spelled and placed in many ways. */
export function coreOf(name: string): string {
	return name.replace(new RegExp(LEGAL_FORM, "gi"), " ").replace(/^[ .,]+|[ .,]+$/g, "")
}

/** Recognition drops and swaps the marks that part ヒ, ビ and ピ. */
export function unmarked(text: string): string {
	return foldLetters(text)
		.normalize("NFD")
		.replace(/[\u3099\u309a]/g, "")
}

/** The part of a line that spells this name, give or take one misread character in three, without cutting a word in two. */
export function spellingIn(line: string, name: string): string | undefined {
	const [plain, wanted] = [compact(line), unmarked(name)]
	const isInsideWord = (at: number): boolean => at > 0 && /^([ァ-ヶー]{2}|[A-Za-z]{2})$/.test(plain.slice(at - 1, at + 1))
	const cuts = range(plain.length + 1).filter(at => !isInsideWord(at))
	const parts = cuts.flatMap(start =>
		cuts.filter(end => end > start && Math.abs(end - start - wanted.length) <= 2).map(end => plain.slice(start, end))
	)
	const closest = minBy(parts, part => distance(unmarked(part), wanted) + 0.1 * Math.abs(part.length - wanted.length))

	return closest && distance(unmarked(closest), wanted) <= (wanted.length < 4 ? 0 : 0.4 * wanted.length) ? closest : undefined
}
