import { createNativeStackNavigator, type NativeStackNavigationOptions } from "@react-navigation/native-stack"
import type { ComponentType, ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { AlertStrip } from "@/features/alerts/components/alertStrip"
import { t } from "@/lib/i18n/i18n"
import type { Route } from "@/navigation/routes"
import { OfflineStrip } from "@/shell/offlineStrip"
import { backButton } from "@/ui/controls/backButton"
import { useColor } from "@/ui/theme"

const Native = createNativeStackNavigator()

function withStrips({ children }: { children: ReactElement }): ReactElement {
	return (
		<View
			role="main"
			className="flex-1"
		>
			<OfflineStrip />
			<AlertStrip />
			{children}
		</View>
	)
}

/** `tabs` is the first screen of the outermost stack, and brings its own headers. */
export function Stack({ routes, tabs }: { routes: Record<string, Route>; tabs?: ComponentType }): ReactNode {
	const options: NativeStackNavigationOptions = {
		headerShadowVisible: false,
		headerTintColor: useColor("ink"),
		headerBackButtonDisplayMode: "minimal",
		headerBackTitle: t("common.back"),
		headerBackButtonMenuEnabled: false,
		headerTitleStyle: { fontSize: 18, fontWeight: "600" },
		headerLeft: backButton
	}

	return (
		<Native.Navigator screenOptions={options}>
			{tabs && (
				<Native.Screen
					name="Tabs"
					component={tabs}
					options={{ headerShown: false }}
				/>
			)}
			{Object.entries(routes).map(([name, { screen, title }]) => (
				<Native.Screen
					key={name}
					name={name}
					component={screen as ComponentType}
					layout={withStrips}
					options={{ title: t(title) }}
				/>
			))}
		</Native.Navigator>
	)
}
