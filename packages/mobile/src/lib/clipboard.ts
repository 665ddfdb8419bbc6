import { setStringAsync } from "expo-clipboard"
import { t } from "@/lib/i18n"
import { showToast } from "@/lib/toast"

export async function copyText(text: string): Promise<void> {
	if (await setStringAsync(text)) {
		showToast(t("common.copied"))
	}
}
