import { MAX_TEXT_LENGTH } from "@/platform/decoder/limits"
import { mainPartPath, readPart, relationsOf } from "./parts"
import { visibleText } from "./visibleText"
import { elementsNamed } from "./xml"

/** Stops once it has more than is shown. */
function textOfPart(part: Uint8Array): string {
	let text = ""

	for (const block of elementsNamed(part, "p", "tr")) {
		text += visibleText(block)

		if (text.length > MAX_TEXT_LENGTH) {
			break
		}
	}

	return text
}

export function textOfWord(file: Buffer): string {
	return textOfPart(readPart(file, mainPartPath(file, "word/document.xml")))
}

/** Each slide under its number, in the order of the presentation. */
export function textOfSlides(file: Buffer): string {
	const path = mainPartPath(file, "ppt/presentation.xml")
	const relations = relationsOf(file, path)
	// The list of sections names the slides again, so only the first list is read.
	const [slideList] = elementsNamed(readPart(file, path), "sldIdLst")

	return (slideList?.children ?? [])
		.map(({ attributes }, index) => {
			const slide = readPart(file, relations.find(({ id }) => id === attributes.relationId)?.path)

			return `[${index + 1}]\n${textOfPart(slide)}`
		})
		.join("\n")
}
