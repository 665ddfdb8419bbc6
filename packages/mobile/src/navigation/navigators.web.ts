import { createNavigatorFactory } from "@react-navigation/native"
import { StackView } from "@/navigation/browser/stackView"
import { TabsView } from "@/navigation/browser/tabsView"

// In a browser the phone's navigators render some 200 components a tap. These have the same routers, addresses and events.

export const Native = createNavigatorFactory(StackView)()
export const Bottom = createNavigatorFactory(TabsView)()
