import type { ReactNode } from "react"
import { Platform } from "react-native"
import { t } from "@/lib/i18n/i18n"
import { goBack } from "@/lib/navigation"
import { IconButton } from "@/ui/controls/button"

function ownButton({ canGoBack }: { canGoBack?: boolean }): ReactNode {
	return (
		canGoBack && (
			<IconButton
				icon="chevron-back"
				label={t("common.back")}
				repeatable
				onPress={goBack}
			/>
		)
	)
}

/** A header's left side. A phone keeps the system's button; the browser's stock one is under 44 wide, and labelled in English. */
export const backButton = Platform.OS === "web" ? ownButton : undefined
