import { noop } from "es-toolkit/function/noop"

/** A phone has no page to close. */
export function holdPage(): () => void {
	return noop
}
