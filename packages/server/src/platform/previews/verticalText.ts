import type { SKRSContext2D } from "@napi-rs/canvas"

const VERTICAL_FORM = /^[\ufe10-\ufe19\ufe30-\ufe48]$/
const MOVED_TO_UPPER_RIGHT = /^[、。，．]$/
const TURNED = /^[ー〜～…‥—–―‐－＝＿｜（）｛｝［］〔〕【】〖〗《》〈〉「」『』]$/

// In parts of the font's size. A cell's top is 0.88 above the baseline.
const CENTRE_ABOVE_BASELINE = 0.38
const CORNER_SHIFT = 0.6

/** Normalising gives the plain character, but in ASCII where there is one. */
function horizontalForm(vertical: string): string {
	const plain = vertical.normalize("NFKC").replace("...", "…").replace("..", "‥")

	return plain.replace(/[!-~]/, ascii => String.fromCharCode(ascii.charCodeAt(0) + 0xfee0))
}

/**
 * For a font that is not embedded, pdf.js draws each character with ours, and the canvas cannot reach a font's vertical forms.
 * So the horizontal form is turned or moved instead.
 */
export function drawVerticalForms(context: SKRSContext2D): void {
	for (const method of ["fillText", "strokeText"] as const) {
		const draw = context[method].bind(context)

		context[method] = (text, x, y) => {
			// pdf.js draws a line's characters at y = 0, and a column's below that, centred on x = 0.
			const isInColumn = y !== 0
			const character = VERTICAL_FORM.test(text) ? horizontalForm(text) : text

			if (character === text && !(isInColumn && (TURNED.test(text) || MOVED_TO_UPPER_RIGHT.test(text)))) {
				return draw(text, x, y)
			}

			const size = Number(/([\d.]+)px/.exec(context.font)?.[1])

			context.save()
			context.translate(isInColumn ? 0 : x + size / 2, y - CENTRE_ABOVE_BASELINE * size)

			if (TURNED.test(character)) {
				context.rotate(Math.PI / 2)
			} else if (MOVED_TO_UPPER_RIGHT.test(character)) {
				context.translate(CORNER_SHIFT * size, -CORNER_SHIFT * size)
			}

			draw(character, -size / 2, CENTRE_ABOVE_BASELINE * size)
			context.restore()
		}
	}
}
