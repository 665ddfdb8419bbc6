import type { ReactNode } from "react"
import { Platform } from "react-native"
import { serverAddress } from "@/lib/api/serverAddress"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"

/** A mailed link opens in the browser, since one app serves many servers. On a phone this hands it to the installed app. */
export function OpenInApp({ token }: { token: string }): ReactNode {
	if (Platform.OS !== "web" || !/Android|iPhone|iPad/.test(navigator.userAgent)) {
		return null
	}

	return (
		<Button
			variant="secondary"
			icon="phone-portrait-outline"
			label={t("accounts.openInApp")}
			onPress={() => location.assign(`bcs://link?server=${encodeURIComponent(serverAddress())}#token=${token}`)}
		/>
	)
}
