import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { createNativeStackNavigator } from "@react-navigation/native-stack"

export const Native = createNativeStackNavigator()
export const Bottom = createBottomTabNavigator()
