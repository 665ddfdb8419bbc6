import { minBy, range, sortBy } from "es-toolkit"
import { columnsOf, type Place } from "./statedText"

/** Characters that a PDF places in one go. `angle` is in degrees, and `order` is the order of painting. */
export type Run = Place & { text: string; angle: number; order: number }

const MAX_OVERPRINTED_CHARACTERS = 200

function linesOf(runs: Run[]): Run[][] {
	const lines: Run[][] = []

	for (const run of sortBy(runs, ["angle", "middle"])) {
		const [first] = lines.at(-1) ?? []

		if (first?.angle === run.angle && run.middle - first.middle < 0.4 * Math.min(first.height, run.height)) {
			lines.at(-1)?.push(run)
		} else {
			lines.push([run])
		}
	}

	return lines.map(line => sortBy(line, ["left"]))
}

/** A figure that was corrected by painting another over it stays in the file. */
function isPaintedOver(run: Run, other: Run | undefined): boolean {
	if (!other || other.order < run.order || ![run, other].every(({ text }) => /(\d\D?){3}/.test(text))) {
		return false
	}

	return Math.min(run.right, other.right) - Math.max(run.left, other.left) > 0.6 * (run.right - run.left)
}

/** Bold is faked by printing twice, a hair apart: a whole line, or a character at a time. Gives what the run adds to the text before it. */
function withoutOverprint(run: Run, before: Run): string {
	const overlap = before.right - run.left
	const widthOf = (length: number): number => ((run.right - run.left) * columnsOf(run.text.slice(0, length))) / columnsOf(run.text)
	const lengths = overlap > 0.15 * run.height ? range(1, Math.min(run.text.length, MAX_OVERPRINTED_CHARACTERS) + 1) : []
	const repeated = lengths.filter(length => before.text.endsWith(run.text.slice(0, length)))

	return run.text.slice(minBy(repeated, length => Math.abs(widthOf(length) - overlap)) ?? 0)
}

function joinLine(line: Run[]): Run[] {
	const joined: Run[] = []

	for (const run of line.filter((run, index) => !isPaintedOver(run, line[index - 1]) && !isPaintedOver(run, line[index + 1]))) {
		const last = joined.at(-1)
		const gap = last ? (run.left - last.right) / run.height : Infinity
		const added = last ? withoutOverprint(run, last) : run.text

		if (last && (added !== run.text || (gap > -0.5 && gap < 1.2))) {
			last.text += gap > 0.3 ? ` ${added}` : added
			last.right = Math.max(last.right, run.right)
		} else {
			joined.push({ ...run })
		}
	}

	return joined
}

/** A PDF may place every character by itself, in any order. Those that touch are one piece of text. */
export function joinRuns(runs: Run[]): Run[] {
	return linesOf(runs).flatMap(joinLine)
}
