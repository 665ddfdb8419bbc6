import type { KeyPress } from "@/lib/device/keyboard"

/** Safari ends the composition before the key's event, which then has only this code to show for it. */
const TAKEN_BY_INPUT_METHOD = 229

export function isComposing(event: KeyboardEvent): boolean {
	return event.isComposing || event.keyCode === TAKEN_BY_INPUT_METHOD
}

export function watchKeys(onKey: (press: KeyPress) => boolean): () => void {
	function listener(event: KeyboardEvent): void {
		const { key, repeat, timeStamp: at, ctrlKey, metaKey, altKey } = event
		const isOn = (selector: string): boolean => event.target instanceof Element && event.target.matches(selector)
		const on = isOn("input, textarea, select") ? "field" : isOn("button, a, [role][tabindex='0']") ? "control" : "page"

		// Autofill sends a key event that has no key.
		if (key && !ctrlKey && !metaKey && !altKey && !isComposing(event)) {
			if (onKey({ key: key.length === 1 ? key.toLowerCase() : key, repeat, at, on })) {
				event.preventDefault()
				event.stopPropagation()
			}
		}
	}

	// react-native-web's fields and buttons keep their keys from bubbling.
	document.addEventListener("keydown", listener, true)

	return () => document.removeEventListener("keydown", listener, true)
}
