import type { ReactNode } from "react"
import { ActivityIndicator, View } from "react-native"
import { t } from "@/lib/i18n/i18n"
import { useColor } from "@/ui/theme"

export function Spinner({ large = false, white = false }: { large?: boolean; white?: boolean }): ReactNode {
	const muted = useColor("muted")

	return (
		<ActivityIndicator
			aria-label={t("common.loading")}
			size={large ? "large" : "small"}
			color={white ? "white" : muted}
		/>
	)
}

export function LoadingState(): ReactNode {
	return (
		<View className="grow items-center justify-center p-8">
			<Spinner large />
		</View>
	)
}
