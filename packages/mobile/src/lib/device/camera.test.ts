import { readFileSync } from "node:fs"
import { fileURLToPath } from "node:url"
import { launchWithoutScreens } from "@/testing/lifecycle"

const contentsOf = pages => pages.map(({ uri }) => readFileSync(fileURLToPath(uri), "utf8"))

test("the scanner's pages come in their order", async () => {
	phone.scannerPages = ["one", "two", "three"].map(phone.leaveFile)

	expect(contentsOf(await launchWithoutScreens().scanDocument())).toEqual(["one", "two", "three"])
})

test("a phone without the scanner takes a plain photo", async () => {
	phone.scannerPages = null
	phone.photo = phone.leaveFile("photo")

	expect(contentsOf(await launchWithoutScreens().scanDocument())).toEqual(["photo"])
})

test("cancelling the scanner opens no camera", async () => {
	phone.photo = phone.leaveFile("photo")

	expect(await launchWithoutScreens().scanDocument()).toEqual([])
})
