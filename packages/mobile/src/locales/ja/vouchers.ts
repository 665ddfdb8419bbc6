import type { voucherErrors, voucherProblems } from "@bcs/shared/errors/voucher"
import type { vouchers as english } from "@/locales/en/vouchers"
import type { Sentences, Translation } from "@/locales/types"

export const vouchers: Translation<typeof english> = { title: "証憑" }

export const voucherErrorTexts: Sentences<typeof voucherErrors> = { already_voucher: "このファイルはすでに証憑として登録されています。" }

export const voucherProblemTexts: Sentences<typeof voucherProblems> = {
	date_malformed: "「2027/1/6」のように入力してください。",
	date_future: "未来の日付は入力できません。",
	date_too_early: "2000年以降の日付を入力してください。",
	amount_malformed: "「5,500」のように、0以上の整数で入力してください。",
	amount_too_large: "金額は1兆円以下で入力してください。",
	registration_malformed: "登録番号は「T」と13桁の数字で入力してください。",
	range_reversed: "範囲の開始と終了が逆になっています。"
}
