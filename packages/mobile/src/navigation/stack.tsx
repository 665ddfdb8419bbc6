import { createNativeStackNavigator, type NativeStackNavigationOptions } from "@react-navigation/native-stack"
import type { ComponentType, ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { backButton } from "@/components/backButton"
import { OfflineStrip } from "@/components/offlineStrip"
import { t } from "@/lib/i18n"
import { useColor } from "@/lib/theme"
import type { Route } from "@/navigation/routes"

const Native = createNativeStackNavigator()

// The browser's header leaves room for one button only, so a long title would run under the others. A phone ignores these.
const TITLE_GIVES_WAY = { headerTitleContainerStyle: { flexShrink: 1 }, headerRightContainerStyle: { flexBasis: "auto" } }

function underStrip({ children }: { children: ReactElement }): ReactElement {
	return (
		<View className="flex-1">
			<OfflineStrip />
			{children}
		</View>
	)
}

/** `tabs` is the first screen of the outermost stack, and brings its own headers. */
export function Stack({ routes, tabs }: { routes: Record<string, Route>; tabs?: ComponentType }): ReactNode {
	const options: NativeStackNavigationOptions = {
		...TITLE_GIVES_WAY,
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
					layout={underStrip}
					options={{ title: t(title) }}
				/>
			))}
		</Native.Navigator>
	)
}
