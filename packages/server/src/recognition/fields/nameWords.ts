import { compact } from "./labels"
import { ADDRESS, coreOf, LEGAL_FORM } from "./names"

function anyOf(...tables: string[]): string {
	return tables.flatMap(table => table.trim().split(/\s+/)).join("|")
}

const TITLES = String.raw`^領 領.?収 収[書証] ^\p{Script=Han}{1,3}[書証票]$ 請求 見積 納品 受領[書証] 注文 発注 契約書 計算書 レシート 明細 証明 売上票 買上 控え?\)?$
	^(?:e?receipt|eipt$|(?:tax)?invoice|quot(?:e|ation)$|estimate$) (?:invoice|receipt|quotation|statement|(?:credit|delivery)note)$`

const LABELS = String.raw`営業時間 定休 年中無休 [番香]号 年月日 ^\p{Script=Han}{2,5}[日額]$ 担当 責任 取[引扱] 伝票 印紙 税(?!理士) 合計 小計 金額 但し 件名 発行 日付 時刻 事業者 カード会社 加盟店
	^(?:会社|店舗?|氏|品|商品)名?$ ^(?:住所|所在地|電話|レジ|端末|内容|摘要|備考|数量|単価|現金|以上|拝啓|敬具|様) 代表(?:取締|者|社員) テー[ブプ]ル 精算機 券売機 人数 点数 曜日 会員 支払
	No[.:] ^(?:tel|fax|date|total|subtotal|description|registration|terms|order|page\d)`

const SENTENCES = String.raw`ありがと 有難 ござい ください 下さい ます ませ です いらっしゃ ようこそ 毎度 またの ご?来店 利用 上記 下記 問い?合 募集 クーポン ポイント
	キャンペーン アプリ 実施中 受付中 。 [!]$ を [のとで]\P{Script=Hiragana}{2,}[のとで]\P{Script=Hiragana}{2,}[のとで] ^(?:thank|welcome|please|your(?:invoice|receipt|order|payment))`

const CODES = String.raw`(?<![A-Z\d])\d{5} \d[時:]\d \d{3}-\d{3} 金\d{3} ^[ぁ-ん]{2}$ # ¥ http www @ \.jp \.com`

/** A line of nothing but these says what is sold or where, and not by whom. */
const TRADES = String.raw`coffee caf[eé] bar restaurant dining kitchen bakery ramen sushi grill tea foods? sweets shop store market drug books? hotel
	museum official since est and the of
	カフェ コーヒー 珈琲 喫茶 レストラン ダイニング ベーカリー ラーメン らーめん うどん そば 寿司 焼肉 焼鳥 とんかつ 居酒屋 酒場 中華 和食 洋食 料理 お?食事処 食堂 定食
	[和洋御]?菓子[司処]? 銘菓 お?土産 おみやげ 弁当 スーパー(?:マーケット)? ドラッグ(?:ストア)? くすり 調剤 薬局 ホームセンター ショップ ストア オフィシャル ミュージアム
	売店 専門店? 本格 元祖 名物 炭火 手打ち? 自家製 生鮮 食品 創業 老舗 総本家 本店 公式 乗車券 入場券 駐車場`

const PLACES = String.raw`japan tokyo osaka kyoto kansai hokkaido sapporo otaru fukuoka hakata nagoya yokohama kobe nara okinawa ginza
	日本 東京 大阪 京都 北海道 札幌 小樽 福岡 博多 名古屋 横浜 神戸 奈良 沖縄 銀座`

const NOT_A_NAME = new RegExp(anyOf(TITLES, LABELS, SENTENCES, CODES), "iu")
const DESCRIPTION = new RegExp(String.raw`^(?:${anyOf(TRADES, PLACES)}|\P{L})+$`, "iu")
const TRADE_WORD = new RegExp(String.raw`(?<![a-z])(?:${anyOf(TRADES)})(?![a-z])`, "giu")

/** Where a branch stands. */
const SITE =
	/駅|空港|ターミナル|モール|丁目|タワー|プラザ|ビル|地下街|センター|パーク|シティ|タウン|号館|広場|通り|[東西南北]口|CITY|TOWER|MALL/i

const BRANCH = /(?:店|店舗|営業所|販売所|案内所|所内|駅前?|[東西南北]口)$/

/** These end like a branch, and are names. */
const FIRM = /(?:[商書酒肉花茶理門食物貨子具器品転車琲務服]|パン|カメラ)店$/

/** How the name of a practice or a family firm ends, which has no legal form. */
export const TRADE_NAME = /..(?:事務所|商店会?|商会|工務店|製作所|工房|印房|医院|クリニック)$/

/** A bank, a card company or a landlord, who is named on others' documents. */
export const THIRD_PARTY = /カード|振込|口座|名義|銀行.*支店|信用金庫|提供|商標|決済|ペイメント|powered|\bbank\b/i

export function mayBeName(name: string): boolean {
	if (name.length > 50 || !/\p{L}.*\p{L}/u.test(name)) {
		return false
	}

	return LEGAL_FORM.test(name)
		? compact(coreOf(name)).length > 1 && !/ます|です$|ください|。/.test(name)
		: !isOtherText(name) && !DESCRIPTION.test(name)
}

/** What can be ruled out even before its kana are read. */
export function isOtherText(text: string): boolean {
	return NOT_A_NAME.test(compact(text)) || ADDRESS.test(text)
}

/** The part of a name that tells it from others of its trade. */
export function withoutTradeWords(name: string): string {
	return name.replace(TRADE_WORD, "")
}

export function endsInBranch(name: string): boolean {
	return BRANCH.test(name) && !FIRM.test(name)
}

/** 新宿駅前店 does not say whose branch it is. A name before the place shows in a space, or in the line's length. */
export function isBranchAlone(name: string): boolean {
	const place = SITE.exec(name)?.index ?? name.length - 1
	const [first = "", ...rest] = name.split(" ")

	if (LEGAL_FORM.test(name) || !endsInBranch(name) || (rest.length > 0 && !SITE.test(first) && !DESCRIPTION.test(first))) {
		return false
	}

	return place <= (/^[\p{Script=Han}\d]+$/u.test(name) ? 7 : 6)
}
