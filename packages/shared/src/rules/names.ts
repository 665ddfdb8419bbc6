import { z } from "zod"
import { MAX_NAME_LENGTH } from "./limits"
import { hasControlCharacters, lengthOf } from "./text"

/** The name of a file or folder. */
export const itemName = z
	.string("required")
	.normalize("NFC")
	.refine(name => name.trim() !== "", "required")
	.refine(name => lengthOf(name) <= MAX_NAME_LENGTH, "name_too_long")
	.refine(name => !name.includes("/"), "name_slash")
	.refine(name => name !== "." && name !== "..", "name_dots")
	.refine(name => !hasControlCharacters(name), "control_characters")

export function splitExtension(name: string): { stem: string; extension: string } {
	const extension = /(?<=.)\.[^.\s]{1,10}$/.exec(name)?.[0] ?? ""

	return { stem: name.slice(0, name.length - extension.length), extension }
}

/** "report.pdf" and 2 give "report (2).pdf", shortened where the number would make it too long. */
export function numberedName(name: string, number: number, kind: "file" | "folder" = "file"): string {
	const { stem, extension } = kind === "file" ? splitExtension(name) : { stem: name, extension: "" }
	const ending = ` (${number})${extension}`
	const kept = Array.from(stem).slice(0, MAX_NAME_LENGTH - lengthOf(ending))

	return kept.join("") + ending
}
