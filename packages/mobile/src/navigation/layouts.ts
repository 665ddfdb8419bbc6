import type { BottomTabNavigatorProps } from "@react-navigation/bottom-tabs"
import type { NativeStackNavigatorProps } from "@react-navigation/native-stack"

// A phone keeps the navigators' own views, with the system's headers, transitions and swipe.

export const stackLayout: NativeStackNavigatorProps["layout"] = undefined
export const tabsLayout: BottomTabNavigatorProps["layout"] = undefined
