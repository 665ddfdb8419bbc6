import type { Ref } from "react"
import type { View } from "react-native"

/** Props that announce a control as disabled while it still takes the press that explains why. */
export function greyedProps(greyed: boolean): { "aria-disabled"?: boolean; ref?: Ref<View> } {
	return { "aria-disabled": greyed }
}
