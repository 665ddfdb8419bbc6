import type { BottomTabNavigationOptions, BottomTabNavigatorProps } from "@react-navigation/bottom-tabs"
import {
	CommonActions,
	type NavigationHelpers,
	type ParamListBase,
	type Route,
	TabRouter,
	useLinkBuilder,
	useNavigationBuilder
} from "@react-navigation/native"
import { memo, type MouseEvent, type ReactNode, useState } from "react"
import { Scene } from "@/navigation/browser/scene"
import { CountBadge } from "@/ui/display/badge"
import { Box, Words } from "@/ui/display/primitives"
import { classes, useWideLayout } from "@/ui/theme"

type TabsNavigation = Pick<NavigationHelpers<ParamListBase, { tabPress: { data: undefined } }>, "dispatch" | "emit">

type TabProps = Pick<BottomTabNavigationOptions, "title" | "tabBarIcon" | "tabBarBadge"> & {
	navigation: TabsNavigation
	routeKey: string
	name: string
	params: Route<string>["params"]
	focused: boolean
	wide: boolean
}

const Tab = memo(function Tab({ routeKey, name, params, focused, wide, navigation, title, tabBarIcon, tabBarBadge }: TabProps): ReactNode {
	const { buildHref } = useLinkBuilder()

	function open(click: MouseEvent): void {
		// These open the address in another tab or window of the browser.
		if (click.metaKey || click.ctrlKey || click.shiftKey || click.altKey) {
			return
		}

		click.preventDefault()
		// The tab in front answers by going back to its first screen.
		navigation.emit({ type: "tabPress", target: routeKey })

		if (!focused) {
			navigation.dispatch(CommonActions.navigate(name, params))
		}
	}

	return (
		<a
			role="tab"
			href={buildHref(name, params)}
			aria-selected={focused}
			className={classes(
				"as-view touch-manipulation items-center justify-center active:opacity-60",
				wide ? "min-w-16 rounded-2xl p-2.5" : "flex-1 gap-0.5",
				wide && (focused ? "bg-selected" : "hover:bg-field")
			)}
			onClick={open}
			onKeyDown={({ key, currentTarget }) => key === " " && currentTarget.click()}
		>
			<Box className="relative">
				{tabBarIcon?.({ focused, color: "currentColor", size: 24 })}
				<Box className="absolute -top-1.5 left-4">
					<CountBadge count={Number(tabBarBadge ?? 0)} />
				</Box>
			</Box>
			<Words className={classes("text-[11px]/4 font-medium", focused ? "text-ink" : "text-muted")}>{title}</Words>
		</a>
	)
})

/** Mounted when it is first shown, and kept from then on. */
function TabScreen({ inFront, children }: { inFront: boolean; children: ReactNode }): ReactNode {
	const [shown, setShown] = useState(inFront)

	if (inFront && !shown) {
		setShown(true)
	}

	return shown && <Scene inFront={inFront}>{children}</Scene>
}

export function TabsView(props: BottomTabNavigatorProps): ReactNode {
	const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props)
	const wide = useWideLayout()

	const bar = (
		<Box
			role="tablist"
			className={classes("border-separator", wide ? "gap-3 border-r p-3" : "h-14 flex-row border-t")}
		>
			{state.routes.map(({ key, name, params }, index) => (
				<Tab
					key={key}
					routeKey={key}
					name={name}
					params={params}
					focused={index === state.index}
					wide={wide}
					navigation={navigation}
					title={descriptors[key]?.options.title}
					tabBarIcon={descriptors[key]?.options.tabBarIcon}
					tabBarBadge={descriptors[key]?.options.tabBarBadge}
				/>
			))}
		</Box>
	)

	return render(
		<Box className={classes("flex-1", wide && "flex-row")}>
			{wide && bar}
			<Box className="relative isolate flex-1">
				{state.routes.map(({ key }, index) => (
					<TabScreen
						key={key}
						inFront={index === state.index}
					>
						{descriptors[key]?.render()}
					</TabScreen>
				))}
			</Box>
			{!wide && bar}
		</Box>
	)
}
