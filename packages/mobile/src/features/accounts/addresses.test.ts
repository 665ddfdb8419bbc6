import { readOneTimeLink, readServerAddress } from "@/features/accounts/addresses"

test.each([
	["files.example.co.jp", "https://files.example.co.jp"],
	[" HTTPS://Files.Example.co.jp:8443/app/ ", "https://files.example.co.jp:8443"],
	["ｆｉｌｅｓ。ｅｘａｍｐｌｅ．ｃｏ．ｊｐ", "https://files.example.co.jp"],
	["taro@example.co.jp", null],
	["ftp://files.example.co.jp", null],
	["", null]
])("the server address %j is read as %j", (typed, address) => {
	expect(readServerAddress(typed)).toBe(address)
})

test.each([
	"https://files.example.co.jp/app/link#token=aB-9_x",
	"招待です。\n<https://files.example.co.jp/app/link#token=aB-9_x>\nよろしくお願いします。",
	"bcs://link?server=https%3A%2F%2Ffiles.example.co.jp#token=aB-9_x",
	"bcs://link?server=https%3A%2F%2Ffiles.example.co.jp&token=aB-9_x"
])("the link in %j gives its server and token", text => {
	expect(readOneTimeLink(text)).toEqual({ server: "https://files.example.co.jp", token: "aB-9_x" })
})

test("a link cut off before its token is no link", () => {
	expect(readOneTimeLink("https://files.example.co.jp/app/link")).toBeNull()
})
