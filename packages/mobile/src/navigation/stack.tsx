import type { NativeStackNavigationOptions } from "@react-navigation/native-stack"
import type { ComponentType, ReactElement, ReactNode } from "react"
import { backButton } from "@/components/backButton"
import { OfflineStrip } from "@/components/offlineStrip"
import { Box } from "@/components/primitives"
import { t } from "@/lib/i18n"
import { useColor } from "@/lib/theme"
import { Native } from "@/navigation/navigators"
import type { Route } from "@/navigation/routes"

function underStrip({ children }: { children: ReactElement }): ReactElement {
	return (
		<Box className="flex-1">
			<OfflineStrip />
			{children}
		</Box>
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
					layout={underStrip}
					options={{ title: t(title) }}
				/>
			))}
		</Native.Navigator>
	)
}
