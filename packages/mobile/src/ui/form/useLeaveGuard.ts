import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useEffect } from "react"
import { Platform } from "react-native"
import { confirmDiscard } from "@/ui/overlay/dialogs"

export async function closeUnlessDirty(isDirty: boolean, close: () => void): Promise<void> {
	if (!isDirty || (await confirmDiscard())) {
		close()
	}
}

/** Asks before a screen with unsaved input is left, or its browser tab closed. */
export function useLeaveGuard(isDirty: boolean): void {
	const navigation = useNavigation()

	usePreventRemove(isDirty, ({ data }) => closeUnlessDirty(true, () => navigation.dispatch(data.action)))

	useEffect(() => {
		if (!isDirty || Platform.OS !== "web") {
			return
		}

		const ask = (event: Event): void => event.preventDefault()

		window.addEventListener("beforeunload", ask)

		return () => window.removeEventListener("beforeunload", ask)
	}, [isDirty])
}
