import { z } from "zod"
import { MAX_NAME_LENGTH } from "./limits"
import { foldForSearch, hasControlCharacters, lengthOf } from "./text"

/** The name of a file or folder. */
export const itemName = z
	.string("required")
	.normalize("NFC")
	.refine(name => name.trim() !== "", "required")
	.refine(name => lengthOf(name) <= MAX_NAME_LENGTH, "name_too_long")
	.refine(name => !name.includes("/"), "name_slash")
	.refine(name => name !== "." && name !== "..", "name_dots")
	.refine(name => !hasControlCharacters(name), "control_characters")

/** A name that a member types. Spaces at its ends would make it look like another. */
export const typedItemName = z.string("required").trim().pipe(itemName)

export const SORT_NAME_LENGTH = 200

/** What names are sorted by. Padding makes "scan 2" sort before "scan 10". */
export function sortNameOf(name: string): string {
	const padded = foldForSearch(name).replace(/\d+/g, digits => digits.padStart(8, "0"))

	return Array.from(padded).slice(0, SORT_NAME_LENGTH).join("")
}

/** For a list: an uploaded name keeps the spaces at its ends, so they are drawn. */
export function withVisibleSpaces(name: string): string {
	return name.replace(/^\s+|\s+$/g, spaces => "␣".repeat(spaces.length))
}

export function splitExtension(name: string): { stem: string; extension: string } {
	const extension = /(?<=.)\.[^.\s]{1,10}$/.exec(name)?.[0] ?? ""

	return { stem: name.slice(0, name.length - extension.length), extension }
}

const SPELLINGS: Record<string, string> = { ".jpeg": ".jpg", ".tiff": ".tif", ".htm": ".html" }

/** The extension in one spelling, or "" where there is none. The ".2" of "v1.2" is none. */
export function typeOfName(name: string): string {
	const extension = splitExtension(name).extension.toLowerCase()

	return /^\.(?=.*[a-z])[a-z\d]+$/.test(extension) ? (SPELLINGS[extension] ?? extension) : ""
}

/** "report.pdf" and 2 give "report (2).pdf", shortened where the number would make it too long. */
export function numberedName(name: string, number: number, kind: "file" | "folder" = "file"): string {
	const { stem, extension } = kind === "file" ? splitExtension(name) : { stem: name, extension: "" }
	const ending = ` (${number})${extension}`
	const kept = Array.from(stem).slice(0, MAX_NAME_LENGTH - lengthOf(ending))

	return kept.join("") + ending
}
