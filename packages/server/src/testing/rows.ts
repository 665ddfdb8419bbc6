import { rowsOf, tidy } from "@/recognition/layout/rows"

/** Text laid out as recognition would find it. Rows are parted by " / ", pieces by two spaces or more, and "#" marks large print. */
export function rowsIn(text: string) {
	return rowsOf(
		text.split(/ \/ |\n/).flatMap((line, index) =>
			Array.from(line.matchAll(/\S+( \S+)*/g), match => {
				const reading = { text: tidy(match[0].replace(/^#/, "")), confidence: 0.99 }
				const widthOf = (part: string) => 10 * (part.length + part.replace(/[ -¥]/g, "").length)
				const left = widthOf(line.slice(0, match.index))
				const height = match[0].startsWith("#") ? 36 : 20

				return { ...reading, left, right: left + widthOf(match[0]), middle: 36 * index, height, readClosely: async () => reading }
			})
		)
	)
}
