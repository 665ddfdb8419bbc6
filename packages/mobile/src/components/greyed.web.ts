import type { Ref } from "react"

// react-native-web turns aria-disabled into `disabled`, and a disabled button takes no press.
function markGreyed(element: HTMLElement | null): void {
	element?.setAttribute("aria-disabled", "true")
}

function markUsable(element: HTMLElement | null): void {
	element?.removeAttribute("aria-disabled")
}

export function greyedProps(greyed: boolean): { ref: Ref<HTMLElement> } {
	return { ref: greyed ? markGreyed : markUsable }
}
