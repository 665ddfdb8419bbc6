import type { networkErrors, networkProblems } from "@bcs/shared/errors/network"
import type { networks as english } from "@/locales/en/networks"
import type { Sentences, Translation } from "@/locales/types"

export const networks: Translation<typeof english> = { title: "IPアドレス制限" }

export const networkErrorTexts: Sentences<typeof networkErrors> = {
	untrusted_proxy: "TRUSTED_PROXIES に登録されていないプロキシを経由しているため、全員が同じIPアドレスに見えてしまいます。",
	too_many_rules: "ルールは5,000件まで登録できます。不要なルールを削除してください。"
}

export const networkProblemTexts: Sentences<typeof networkProblems> = {
	address_malformed: "203.0.113.5 のようなアドレスか、203.0.113.0/24 のような範囲を入力してください。",
	address_is_name: "IPアドレスを数字で入力してください。ホスト名やURLは使用できません。",
	address_leading_zero: "先頭の0は削除してください。010 はシステムにより8とも10とも解釈されます。",
	address_incomplete: "IPv4アドレスは 203.0.113.5 のように4つの数字で入力してください。",
	address_number_too_large: "4つの数字はそれぞれ0〜255で入力してください。",
	address_has_port: "ポート番号（アドレスの後のコロンと数字）は削除してください。",
	address_has_zone: "「%」以降は削除してください。",
	address_several: "アドレスや範囲は1つずつ入力してください。一覧では1行に1つです。",
	address_not_single: "範囲ではなく、アドレスを1つ入力してください。",
	prefix_invalid: "「/」の後の数字は0〜32（IPv6は0〜128）で入力してください。",
	netmask_invalid: "サブネットマスクが正しくありません。/24 のような形式で入力してください。",
	span_uneven: "この2つのアドレスは1つの範囲で表せません。/29 のような形式をプロバイダーにご確認ください。",
	number_after_address: "アドレスの後の数字を判別できません。「/」でつなぐか、削除してください。",
	any_needs_principal: "すべてのネットワークの許可は、特定のメンバーまたはグループにのみ設定できます。",
	expiry_past: "有効期限には未来の日時を指定してください。",
	too_many_lines: "一度に追加できるルールは1,000件までです。"
}
