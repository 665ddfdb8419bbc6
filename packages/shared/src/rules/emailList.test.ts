import { expect, test } from "vitest"
import { parseEmailList } from "./emailList"

test.each([
	"taro@example.co.jp\nhanako@example.co.jp",
	"\ufeffTaro@Example.co.jp \r\n\r\nhanako@example.co.jp\r\nTARO@example.co.jp\r\n",
	"ｔａｒｏ＠ｅｘａｍｐｌｅ．ｃｏ．ｊｐ、ｈａｎａｋｏ＠ｅｘａｍｐｌｅ．ｃｏ．ｊｐ。",
	'"山田 太郎" <taro@example.co.jp>; Sato, Hanako <mailto:hanako@example.co.jp>',
	"社員名簿\n氏名\tメール\t部署\n山田 太郎\ttaro@example.co.jp\t営業\n\t\t\n佐藤 花子\thanako@example.co.jp\t経理",
	'name,email\n"Taro","taro@example.co.jp"\n# left: jiro@example.co.jp\n花子（\'hanako@example.co.jp\'）'
])("%j is two addresses", pasted => {
	expect(parseEmailList(pasted)).toEqual({ emails: ["taro@example.co.jp", "hanako@example.co.jp"], unreadable: [] })
})

test.each([
	"ken.example.co.jp",
	"ken@example",
	"ken@example,co.jp",
	"ken@example.co,jp",
	"ken @example.co.jp",
	"ken@@example.jp",
	"健ken@example.jp"
])("%s is pointed out, first or last in the list, and invites nobody", text => {
	expect(parseEmailList(`${text}\ntaro@example.jp`)).toEqual({ emails: ["taro@example.jp"], unreadable: [{ number: 1, text }] })
	expect(parseEmailList(`taro@example.jp\n\n${text}`)).toEqual({ emails: ["taro@example.jp"], unreadable: [{ number: 3, text }] })
})

test("a row whose address is missing is not passed over", () => {
	expect(parseEmailList("Taro\ttaro@example.jp\nKen\t").unreadable).toEqual([{ number: 2, text: "Ken" }])
})
