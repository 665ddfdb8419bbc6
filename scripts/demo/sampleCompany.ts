import { randomBytes } from "node:crypto"
import { setTimeout as sleep } from "node:timers/promises"
import { dateInJapan } from "@bcs/shared/rules/japanTime"
import { subDays } from "date-fns"
import { Client, multipart } from "@/testing/client"
import { cardLines, invoiceLines, pdfOf, pictureOf, receiptLines } from "@/testing/documents"
import { saveVoucher, sendVoucher } from "@/testing/vouchers"

export const COMPANY = "みなと工業株式会社"
export const ADMIN_EMAIL = "admin@example.co.jp"

export type Staff = Record<"admin" | "accountant" | "member", Client>

const FILED_VOUCHERS = [
	{ counterparty: "株式会社あおば商事", amountYen: 55_000, docType: "invoice", daysAgo: 40 },
	{ counterparty: "ひばり運送株式会社", amountYen: 128_700, docType: "invoice", daysAgo: 26 },
	{ counterparty: "Sakura Trading", amountYen: 8800, docType: "invoice", daysAgo: 19 },
	{ counterparty: "喫茶こもれび", amountYen: 1540, docType: "receipt", daysAgo: 9 },
	{ counterparty: "つばめ交通", amountYen: 3200, docType: "receipt", daysAgo: 5 }
]

function dateOf(daysAgo: number): { plain: string; printed: string } {
	const plain = dateInJapan(subDays(new Date(), daysAgo))
	const [year, month, day] = plain.split("-").map(Number)

	return { plain, printed: `${year}年${month}月${day}日` }
}

async function addStaff(url: string, invitationToken: string): Promise<Staff> {
	const password = randomBytes(8).toString("hex")
	const person = (email: string): Client => Object.assign(new Client(url, email, null), { password })
	const admin = await person(ADMIN_EMAIL).join(invitationToken, "山田 太郎")

	async function invite(email: string, name: string): Promise<Client> {
		return person(email).join((await admin.post("/members", { email, role: "member" })).invitationToken, name, admin)
	}

	const accountant = await invite("sato@example.co.jp", "佐藤 花子")
	const accounting = (await admin.list("/groups")).find(group => group.builtIn === "accounting")

	await admin.patch(`/groups/${accounting.id}`, { memberIds: [accountant.id] })

	return { admin, accountant, member: await invite("suzuki@example.co.jp", "鈴木 一郎") }
}

/** Gives the contract, which only the administrator and the accountant can open. */
async function addFiles({ admin, accountant, member }: Staff): Promise<{ id: string }> {
	const minutes = await member.createFolder("議事録", member.shared)
	const sales = await member.createFolder("営業資料", member.shared)
	const contracts = await admin.createFolder("契約書")
	const personnel = await admin.createFolder("人事")

	await admin.grant(contracts, accountant, "view")
	await admin.upload(personnel, "就業規則.pdf", pdfOf(["^#就業規則", "第1条 この規則は、従業員の就業に関する事項を定める。"]))
	await admin.upload(
		admin.shared,
		"はじめにお読みください.txt",
		"このフォルダは全員が編集できます。\n契約書は「契約書」フォルダに保存してください。\n"
	)
	await member.upload(minutes, "定例会議.txt", "定例会議\n\n1. 新製品の出荷予定\n2. 展示会の準備\n")
	await member.upload(sales, "価格表.csv", "品名,単価\n六角ボルト,120\n平座金,15\n")
	await accountant.upload(sales, "価格表.csv", "品名,単価\n六角ボルト,130\n平座金,15\nばね座金,22\n")
	await member.upload(
		sales,
		"展示会のご案内.png",
		pictureOf(["^#展示会のご案内", `^${COMPANY}`, "^東ホール 12番ブース"], { format: "png" })
	)
	await member.delete(await member.upload(minutes, "下書き.txt", "議題を決める\n"))

	return admin.upload(
		contracts,
		"取引基本契約書_あおば商事.pdf",
		pdfOf(["^#取引基本契約書", `甲 ${COMPANY}`, "乙 株式会社あおば商事"], ["第1条 目的"])
	)
}

async function addVouchers({ accountant, member }: Staff): Promise<void> {
	for (const [index, { daysAgo, ...attributes }] of FILED_VOUCHERS.entries()) {
		const { plain, printed: date } = dateOf(daysAgo)
		const { counterparty, amountYen: amount, docType } = attributes

		// Numbers of its own, or the server would take all of them for one issuer.
		const facts = { date, amount, phone: `03-5550-01${index}0`, registrationNumber: "" }
		const lines =
			docType === "invoice" ? invoiceLines({ ...facts, issuer: counterparty }) : receiptLines({ ...facts, shop: counterparty })
		const pdf = pdfOf(lines.filter(line => !line.includes("登録番号")))
		const { id } = await sendVoucher(accountant, { name: `${counterparty}.pdf` }, pdf, "application/pdf")

		while ((await accountant.get(`/vouchers/${id}`)).ocrStatus === "queued") {
			await sleep(100)
		}

		const voucher = await saveVoucher(accountant, await accountant.get(`/vouchers/${id}`), { ...attributes, txDate: plain })

		if (index === 0) {
			await saveVoucher(accountant, voucher, { ledgerRef: "仕入-0012", reason: "伝票番号の追記" })
		}
	}

	// Left for recognition, so that there is one to confirm.
	await sendVoucher(member, { name: "さくら文具.jpg" }, pictureOf(receiptLines({ date: dateOf(1).printed })))
}

async function addCards({ admin, member }: Staff, contract: { id: string }): Promise<void> {
	const card = await admin.post("/cards", {
		personName: "小川 誠",
		company: "株式会社あおば商事",
		department: "購買部",
		title: "部長",
		phone: "06-5550-0456"
	})

	await admin.post(`/cards/${card.id}/links`, { fileId: contract.id, note: "契約の窓口" })
	await member.post("/cards", {
		personName: "Emily Carter",
		company: "Sakura Trading",
		title: "Sales Manager",
		email: "carter@example.com"
	})
	await member.post(
		"/cards/photo",
		multipart({}, { content: pictureOf(cardLines(), { width: 1000 }), name: "card.jpg", type: "image/jpeg" })
	)
}

/** Fills a new organisation through the public API, as its members would. All of them get one new password. */
export async function fillSampleCompany(url: string, invitationToken: string): Promise<Staff> {
	const staff = await addStaff(url, invitationToken)
	const contract = await addFiles(staff)

	await addVouchers(staff)
	await addCards(staff, contract)

	return staff
}
