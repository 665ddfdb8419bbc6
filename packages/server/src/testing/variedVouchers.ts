import fc from "fast-check"

/** A line is its cells, from left to right. An empty cell keeps its column. */
export type Line = { cells: string[]; isLarge?: boolean }

const ISSUERS = ["株式会社あおば商事", "山川電機株式会社", "有限会社みなと印刷", "合同会社ひかり設計", "株式会社西長谷青果"]
const ITEMS = ["保守料", "コピー用紙", "デザイン制作", "会議室利用料", "配送料"]
const MONTHS = "January February March April May June July August September October November December".split(" ")

const two = (number: number) => String(number).padStart(2, "0")
const grouped = (amount: number) => amount.toLocaleString("en")
const fullWidth = (text: string) => text.replace(/[!-~]/g, character => String.fromCharCode(character.charCodeAt(0) + 0xfee0))
const ordinal = (day: number) => day + ((day > 10 && day < 14 ? undefined : [undefined, "st", "nd", "rd"][day % 10]) ?? "th")

function inKanji(number: number, digits: string, units: string): string {
	const places = [10_000, 1000, 100, 10]
	const index = places.findIndex(place => number >= place)
	const place = places[index]

	return place
		? inKanji(Math.floor(number / place), digits, units) + units[index] + inKanji(number % place, digits, units)
		: (digits[number - 1] ?? "")
}

const plainKanji = (number: number) => inKanji(number, "一二三四五六七八九", "万千百十").replace(/^一十/, "十")

type DateStyle = (year: number, month: number, day: number) => string

const JAPANESE_DATES: DateStyle[] = [
	(y, m, d) => `${y}年${m}月${d}日`,
	(y, m, d) => `${y}年${two(m)}月${two(d)}日(${"日月火水木金土"[new Date(Date.UTC(y, m - 1, d)).getUTCDay()]})`,
	(y, m, d) => fullWidth(`${y}年${m}月${d}日`),
	(y, m, d) => `${y} 年 ${m} 月 ${d} 日`,
	(y, m, d) => `${y}/${two(m)}/${two(d)}`,
	(y, m, d) => `${y}-${two(m)}-${two(d)}`,
	(y, m, d) => `${y}.${m}.${d}`,
	(y, m, d) => `令和${y - 2018}年${m}月${d}日`,
	(y, m, d) => `R${y - 2018}.${m}.${d}`,
	(y, m, d) => `令和${plainKanji(y - 2018)}年${plainKanji(m)}月${plainKanji(d)}日`
]

const ENGLISH_DATES: DateStyle[] = [
	(y, m, d) => `${MONTHS[m - 1]} ${d}, ${y}`,
	(y, m, d) => `${MONTHS[m - 1]?.slice(0, 3)}. ${ordinal(d)}, ${y}`,
	(y, m, d) => `${ordinal(d)} ${MONTHS[m - 1]} ${y}`,
	(y, m, d) => `${ordinal(d)} of ${MONTHS[m - 1]}, ${y}`,
	(y, m, d) => `${two(d)}-${MONTHS[m - 1]?.slice(0, 3).toUpperCase()}-${y % 100}`,
	(y, m, d) => `${y}-${two(m)}-${two(d)}`,
	(y, m, d) => `${two(m)}/${two(d)}/${y}`,
	(y, m, d) => `${two(d)}.${two(m)}.${y}`
]

const ENGLISH_AMOUNTS: ((amount: number) => string)[] = [
	amount => `¥${grouped(amount)}`,
	amount => `¥${grouped(amount)}.00`,
	amount => `JPY ${grouped(amount)}`,
	amount => `${grouped(amount)} JPY`,
	amount => `${grouped(amount)}.00 yen`
]

const JAPANESE_AMOUNTS: typeof ENGLISH_AMOUNTS = [
	...ENGLISH_AMOUNTS.slice(0, 4),
	amount => `${grouped(amount)}円`,
	amount => `${amount}円`,
	amount => `￥${fullWidth(grouped(amount))}－`,
	amount => `¥ ${grouped(amount).replaceAll(",", ", ")}`,
	amount =>
		amount < 10_000 ? `${grouped(amount)}円` : `${Math.floor(amount / 10_000)}万${amount % 10_000 ? grouped(amount % 10_000) : ""}円`,
	amount => `金${inKanji(amount, "壱弐参四伍六七八九", "萬阡百拾")}円也`
]

const JAPANESE = {
	issuers: ISSUERS,
	addressee: "さくら商事株式会社 御中",
	dateStyles: JAPANESE_DATES,
	amountStyles: JAPANESE_AMOUNTS,
	items: ITEMS,
	headings: ["品名", "数量", "金額"],
	sums: ["小計", "消費税(10%)"]
}

/** `otherDates` are printed too, and are not the day of the transaction. */
const FORMS = [
	{
		...JAPANESE,
		docType: "invoice",
		titles: ["請求書", "御 請 求 書", "納品書兼請求書"],
		dates: ["請求日", "発行日", "請求年月日", ""],
		otherDates: ["お支払期限", "お支払日", "納品日", "ご注文日", "振込期日", "印刷日"],
		totals: ["ご請求金額", "合計金額(税込)", "今回御請求額", "合計", "お支払金額"],
		notes: ["領収書は振込明細をもって代えさせていただきます。", "30,000円未満のご注文には送料がかかります。"]
	},
	{
		...JAPANESE,
		docType: "receipt",
		titles: ["領収書", "領 収 証", "受領書"],
		dates: ["領収日", "支払日", "注文日", "ご利用日", "決済日", "発行日", ""],
		otherDates: ["表示日", "印刷日時", "発送日", "ポイント有効期限", "再発行日"],
		totals: ["領収金額", "合計", "金額", "お支払金額", "税込金額"],
		notes: ["カード会社からのご請求額は明細でご確認ください。", "請求書番号 A-1024"]
	},
	{
		...JAPANESE,
		docType: "quote",
		titles: ["御見積書", "見 積 書"],
		dates: ["見積日", "発行日", ""],
		otherDates: ["有効期限", "納期", "納品日"],
		totals: ["御見積金額", "合計"],
		notes: ["請求書は納品後に発行します。"]
	},
	{
		...JAPANESE,
		docType: null,
		titles: ["納品書"],
		dates: ["納品日"],
		otherDates: ["注文日", "出力日"],
		totals: ["合計", "合計金額"],
		notes: ["下記のとおり納品いたします。"]
	},
	{
		issuers: ["Northwind Hosting K.K.", "Bluebell Translation Co., Ltd."],
		addressee: "さくら商事株式会社 様",
		dateStyles: ENGLISH_DATES,
		amountStyles: ENGLISH_AMOUNTS,
		items: ["Managed server", "Proofreading", "Support plan"],
		headings: ["Description", "Qty", "Amount"],
		sums: ["Total excluding tax", "Tax (10%)"],
		docType: "invoice",
		titles: ["INVOICE", "Tax Invoice"],
		dates: ["Invoice date", "Date of issue", "Date"],
		otherDates: ["Due date", "Printed on", "Order date", "Next billing date"],
		totals: ["Total", "Amount due", "Total (incl. tax)", "Balance due"],
		notes: ["A receipt will follow your payment."]
	}
]

function voucherOf(pick: <Value>(values: readonly Value[]) => Value, between: (min: number, max: number) => number) {
	const form = pick(FORMS)
	const [dateStyle, amountStyle] = [pick(form.dateStyles), pick(form.amountStyles)]
	const [year, month, day] = [between(2020, 2026), between(2, 11), between(1, 28)]
	const prices = Array.from({ length: between(1, 4) }, () => between(10, 900) * pick([10, 100, 1000]))
	const net = prices.reduce((sum, price) => sum + price)
	const amountYen = net + net / 10
	const counterparty = pick(form.issuers)

	const labelled = (label: string, value: string): Line[] =>
		label === ""
			? [{ cells: ["", "", value] }]
			: pick([[{ cells: [`${label}: ${value}`] }], [{ cells: [label, value] }], [{ cells: ["", "", `${label} ${value}`] }]])

	// Its day is past the 12th, which shows whether 03/04 has its month or its day first.
	const otherDate = labelled(pick(form.otherDates), dateStyle(year, month + pick([-1, 1]), between(13, 28)))
	const ownDate = labelled(pick(form.dates), dateStyle(year, month, day))
	const [totalLabel, total, sums] = [pick(form.totals), amountStyle(amountYen), [net, net / 10].map(amountStyle)]
	const items = [{ cells: form.headings }, ...prices.map(price => ({ cells: [pick(form.items), "1", grouped(price)] }))]
	const foot = [...form.sums.map((label, index) => ({ cells: ["", label, sums[index] ?? ""] })), { cells: ["", totalLabel, total] }]

	const body = pick<Line[]>([
		labelled(totalLabel, total),
		[...items, ...foot],
		[{ cells: [totalLabel, total], isLarge: true }, ...items, ...foot],
		[{ cells: [...form.sums, totalLabel] }, { cells: [...sums, total] }, ...items],
		[{ cells: [totalLabel, "¥", ...String(amountYen)] }]
	])

	const lines: Line[] = [
		{ cells: ["", pick(form.titles)], isLarge: true },
		...pick([
			[...ownDate, ...otherDate],
			[...otherDate, ...ownDate]
		]),
		{ cells: [form.addressee] },
		{ cells: ["", "", counterparty] },
		{ cells: ["", "", "TEL 03-5550-0123"] },
		...body,
		{ cells: [pick(form.notes)] }
	]

	return { lines, fields: { txDate: `${year}-${two(month)}-${two(day)}`, amountYen, counterparty, docType: form.docType } }
}

/** Made-up vouchers that vary in their kind, words, notations and layout, each with its right fields. A seed always gives the same ones. */
export function variedVouchers(seed: number, count: number) {
	const draws = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), { seed, numRuns: count })

	return draws.map(numbers => {
		const between = (min: number, max: number) => min + (numbers.next().value % (max - min + 1))

		return voucherOf(values => values[between(0, values.length - 1)] as (typeof values)[number], between)
	})
}
