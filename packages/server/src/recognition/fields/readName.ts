import { foldLetters } from "@bcs/shared/rules/text"
import { orderBy } from "es-toolkit"
import type { Reading } from "@/recognition/layout/rows"
import { asBrand, brandAfterEmblem } from "./brands"
import type { NameLine } from "./nameLines"
import { coreOf, tidyName } from "./names"
import { mayBeName } from "./nameWords"
import { isMarkedAsAddressee, withoutAddresseeMarks } from "./parties"

/** A sure spelling can be proposed, a likely one only offered, and a garbled one neither. */
export type Spelling = "sure" | "likely" | "garbled"

/** `looks` is undefined for text that the document states, which is never corrected. */
export type Name = NameLine & { name: string; spelling: Spelling; isBrand: boolean; looks?: Reading[] }

// A logo's lettering is misread with more confidence than plain print.
const SURE_LOOK = { plain: 0.78, large: 0.85 }
const FAIR_LOOK = 0.6

/** Signs that no name has, or a sign where a Latin word's first letter should be. */
const DEBRIS = /[`^~=%$\\{};?]|^[/|(][A-Z]{2}/

function lettersOf(text: string): string {
	return foldLetters(coreOf(tidyName(text))).replace(/[^\p{L}\d]|[ー一]/gu, "")
}

/** The vote can spell what no engine saw. So each kanji, and each run of other letters, needs a look that was sure of it. */
export function spellingOf(name: string, looks: Reading[] | undefined, print: keyof typeof SURE_LOOK): Spelling {
	const clean = looks?.filter(look => !DEBRIS.test(look.text))

	if (!clean) {
		return "sure"
	}

	const supports = (lettersOf(name).match(/\p{Script=Han}|[ぁ-ゖ]+|[^\p{Script=Han}ぁ-ゖ]+/gu) ?? []).map(part => {
		return Math.max(0, ...clean.filter(look => lettersOf(look.text).includes(part)).map(look => look.confidence))
	})

	const weakest = DEBRIS.test(name) ? 0 : Math.min(...supports)

	return weakest >= SURE_LOOK[print] ? "sure" : weakest > FAIR_LOOK ? "likely" : "garbled"
}

export async function readName(line: NameLine, closeness: 1 | 3): Promise<Name | undefined> {
	const { text, looks } = await line.piece.readClosely(closeness)
	const name = tidyName(withoutAddresseeMarks(text))
	const spelling = spellingOf(name, looks, line.isLarge ? "large" : "plain")
	const others = orderBy(looks ?? [], ["confidence"], ["desc"]).filter(look => look.confidence > FAIR_LOOK)
	const readings = looks ? [name, ...others.map(look => tidyName(look.text))] : []
	const brand = asBrand(readings) ?? (line.isLarge && spelling !== "sure" ? brandAfterEmblem(readings) : undefined)

	// Plain print that every look agrees on is another name, however near to a brand.
	const isUnanimous = !line.isLarge && others.filter(look => lettersOf(look.text) === lettersOf(name)).length > 2
	const isBrand = brand !== undefined && (brand.isExact || !isUnanimous)
	const isAddressee = line.isAddressee || isMarkedAsAddressee(text)

	return mayBeName(name)
		? { ...line, isAddressee, looks, isBrand, name: isBrand ? brand.name : name, spelling: isBrand ? "sure" : spelling }
		: undefined
}
