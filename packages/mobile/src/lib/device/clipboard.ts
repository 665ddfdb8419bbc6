import { setStringAsync } from "expo-clipboard"
import { showToast } from "@/lib/device/toast"
import { t } from "@/lib/i18n/i18n"

export async function copyText(text: string): Promise<void> {
	if (await setStringAsync(text)) {
		showToast(t("common.copied"))
	}
}
