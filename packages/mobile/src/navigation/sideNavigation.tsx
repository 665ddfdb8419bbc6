import { CommonActions } from "@react-navigation/native"
import { type ReactNode, useSyncExternalStore } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { t } from "@/lib/i18n/i18n"
import { navigationRef, openTab } from "@/lib/navigation"
import { useMe } from "@/lib/session/me"
import { badgeOf, type Tab, tabs } from "@/navigation/routes"
import { Touchable } from "@/ui/controls/touchable"
import { CountBadge } from "@/ui/display/badge"
import { Icon } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"
import { classes } from "@/ui/theme"

type Place = Pick<Tab, "icon" | "activeIcon"> & { name: string; label: string }

function places(): Place[] {
	const tabPlaces = Object.entries(tabs).map(([name, tab]) => ({ ...tab, name, label: t(tab.home.title) }))

	return [
		...tabPlaces.slice(0, -1),
		{ name: "Recent", label: t("files.recent.short"), icon: "time-outline", activeIcon: "time" },
		{ name: "Trash", label: t("trash.title"), icon: "trash-outline", activeIcon: "trash" },
		...tabPlaces.slice(-1)
	]
}

function watchPlace(onChange: () => void): () => void {
	return navigationRef.addListener("state", onChange)
}

/** The place that the screen in front was opened from. */
function currentPlace(): string {
	const [first, ...above] = (navigationRef.isReady() && navigationRef.getRootState()?.routes) || []
	const tab = first?.state?.routes[first.state.index ?? 0]?.name ?? "FilesTab"

	return above.findLast(route => places().some(({ name }) => name === route.name))?.name ?? tab.replace(/Tab$/, "")
}

function open(name: string): void {
	if (!(name in tabs)) {
		return navigationRef.dispatch(CommonActions.navigate(name, undefined, { pop: true }))
	}

	// As on a phone, a press on the tab in front goes to its first screen.
	const isInFront = navigationRef.getRootState()?.index === 0 && currentPlace() === name

	openTab(`${name}Tab` as Parameters<typeof openTab>[0], isInFront ? { screen: name, pop: true } : undefined)
}

/** Takes the tab bar's place on a wide screen. It stands outside the stack, so it stays in view on every screen. */
export function SideNavigation(): ReactNode {
	const me = useMe()
	const current = useSyncExternalStore(watchPlace, currentPlace)
	const { top, left } = useSafeAreaInsets()

	return (
		<View
			role="navigation"
			aria-label={t("common.appName")}
			className="border-r border-separator/60"
			style={{ paddingTop: top, paddingLeft: left }}
		>
			<ScrollView contentContainerClassName="w-20 p-1.5">
				<View
					role="tablist"
					className="gap-1"
				>
					{places().map(({ name, label, icon, activeIcon }) => (
						<Touchable
							key={name}
							role="tab"
							aria-selected={name === current}
							className={classes(
								"items-center gap-0.5 rounded-2xl py-2",
								name === current ? "bg-field" : "web:hover:bg-card"
							)}
							onPress={() => open(name)}
						>
							<Icon
								name={name === current ? activeIcon : icon}
								size={24}
								tone={name === current ? "ink" : "muted"}
							/>
							<Text
								variant="caption"
								tone={name === current ? "ink" : "muted"}
								className="text-center"
							>
								{label}
							</Text>
							<View className="absolute top-1 right-2">
								<CountBadge count={badgeOf(name, me)} />
							</View>
						</Touchable>
					))}
				</View>
			</ScrollView>
		</View>
	)
}
