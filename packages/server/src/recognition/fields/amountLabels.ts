export type Role =
	"billed" | "total" | "price" | "subtotal" | "taxable" | "tax" | "tendered" | "change" | "paid" | "discount" | "aside" | "item"

// The recogniser has no 込 and few kana, and takes a double-width 計 for its halves or for a look-alike.
const KEI = "(?:計|言十|[針訂討許封升十])"

/** The first that matches decides. */
const ROLES: [Role, RegExp][] = [
	[
		"aside",
		/点数|個数|数量|人数|残高|残額|前[回月]|先月|繰越|(?<!投)入金|累計|獲得|付与|番号|単価|距離|時間|限度|資本金|収入印紙|No\.?$|TEL|FAX|[@〒×]$/i
	],
	["aside", /上限|賠償|違約金/],
	["aside", /previous|forward|unitprice|qty|quantity/i],
	["change", /釣|[鉤約鈞]銭?.?$|つり|返金|(?<!ex)change|refund/i],
	["tendered", /預|あずかり|投入|受取金$|tender/i],
	["subtotal", /(金額|額|計|価格)\(?(税[抜別技]|本体)|(ページ|頁)合?計|excl|beforetax|pre-?tax|^net(amount|total)/i],
	["billed", /(請求|領収|受領|見積も?り?|契約)(金額|額|合計|総額)|差引.?(支払|振込|合計|金額)/],
	["billed", /(amount|balance|total|payment)(due|paid|payable|topay|charged)/i],
	["discount", /(値引|割引|還元|クーポン|ポイント|源泉|discount|withh)(?!.{0,4}後)/i],
	["taxable", /対象|課税|税対|対.額|taxable/i],
	["subtotal", new RegExp(`小${KEI}|^小$|税抜|本体|税別|商品(代金|${KEI}|合計)|sub-?total`, "i")],
	["tax", /消費|[内外]税|税(額|等|合計|計|金額?)|標準税|軽減税|[湯泊油用]税|%税?\)?$|^\(?税$|tax(?!i)|(?<!i)vat|jct/i],
	["total", new RegExp(`[合総会]${KEI}|[含台舎]計|総額|買.?上.?(金?額|計)|売上(金額|計)|支払.?(金額|額|総額)|^[合計]$|total`, "i")],
	["total", /(利用|振込|払込|納付|取引|決済|注文|発注|購入|納品)(金額|額)/],
	[
		"paid",
		/現[金計]|^信|信計|クレジット|カード|電子|交通系|支払|決済|商品券|金券|pay|visa|master|jcb|amex|suica|pasmo|icoca|waon|nanaco|edy|^iD|card|credit|cash/i
	],
	["price", /金額|料金|運賃|代金|品代|会費|amount|fare/i]
]

/** What the payer keeps back from the total. */
export const DEDUCTION = /源泉|振込手数料|前受|内金|手付|withh/i

/** Elsewhere than under a deduction, this is a balance carried over. */
export const REMAINDER = /^差引/

const WITH_TAX =
	/\((消費)?税[^抜別技)]{0,3}\)|\([^)]*(込|含|incl)[^)]*\)|税込み?|税[遅辺入送達認](?=.)|incl(\.|uding)?tax|taxincl(\.|uded)?/gi

export function roleOf(label: string): Role {
	// 税込合計 and 合計(税込) are totals, whatever else they say about tax.
	const plain = label.replace(WITH_TAX, "").replace(/[:¥*・]+$/, "")
	const role = ROLES.find(([, pattern]) => pattern.test(plain))?.[0] ?? "item"

	return /^税込み?(金?額)?[:¥]*$/.test(label) ? "total" : role
}
