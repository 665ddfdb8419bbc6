import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ReactNode } from "react"
import { View } from "react-native"
import { MovePills } from "@/features/moveIn/components/movePills"
import { TransfersPill } from "@/features/transfers/components/transfersPill"
import { t } from "@/lib/i18n/i18n"
import { useMe } from "@/lib/session/me"
import { badgeOf, tabs } from "@/navigation/routes"
import { Stack } from "@/navigation/stack"
import { Icon } from "@/ui/display/icon"
import { useColor, useWideLayout } from "@/ui/theme"

const Bottom = createBottomTabNavigator()

export function Tabs(): ReactNode {
	const me = useMe()
	const wide = useWideLayout()

	return (
		<Bottom.Navigator
			tabBar={wide ? () => null : undefined}
			screenOptions={{
				headerShown: false,
				tabBarActiveTintColor: useColor("ink"),
				tabBarInactiveTintColor: useColor("muted"),
				tabBarLabelPosition: "below-icon",
				// Japanese fonts are taller, and would be cut off at the bottom.
				tabBarLabelStyle: { fontSize: 11, lineHeight: 13, flexShrink: 0 }
			}}
		>
			{Object.entries(tabs).map(([name, { icon, activeIcon, home, inner }]) => (
				<Bottom.Screen
					key={name}
					name={`${name}Tab`}
					options={{
						title: t(home.title),
						tabBarBadge: badgeOf(name, me) || undefined,
						tabBarIcon: ({ focused }) => (
							<Icon
								name={focused ? activeIcon : icon}
								size={24}
								tone={focused ? "ink" : "muted"}
							/>
						)
					}}
				>
					{() => (
						<View className="flex-1">
							<Stack routes={{ [name]: home, ...inner }} />
							<View
								pointerEvents="box-none"
								className="absolute inset-x-4 bottom-2 items-center gap-2"
							>
								<MovePills />
								<TransfersPill />
							</View>
						</View>
					)}
				</Bottom.Screen>
			))}
		</Bottom.Navigator>
	)
}
