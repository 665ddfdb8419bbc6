import { getPathFromState, type LinkingOptions } from "@react-navigation/native"
import { mapValues } from "es-toolkit/object/mapValues"
import { Platform } from "react-native"
import { type Route, routes, tabs } from "@/navigation/routes"

function pathsOf(screens: Record<string, Route>): Record<string, string> {
	return mapValues(screens, ({ path }) => path)
}

const tabScreens = Object.fromEntries(
	Object.entries(tabs).map(([name, { home, inner }]) => [
		`${name}Tab`,
		{ initialRouteName: name, screens: pathsOf({ [name]: home, ...inner }) }
	])
)

/** Every screen has an address under /app/ in a browser. On a phone only one-time links come from outside. */
export const linking = {
	enabled: Platform.OS === "web",
	prefixes: [],
	// "/app" lies outside the service worker's scope, so it would not open offline.
	getPathFromState: (...args: Parameters<typeof getPathFromState>) => getPathFromState(...args).replace(/^\/app(?=$|\?)/, "/app/"),
	config: { path: "app", initialRouteName: "Tabs", screens: { Tabs: { screens: tabScreens }, ...pathsOf(routes) } }
} as unknown as LinkingOptions<ReactNavigation.RootParamList>
