import { createElement, type ReactElement } from "react"
import { StackView, type StackViewProps } from "@/navigation/browser/stackView"
import { TabsView, type TabsViewProps } from "@/navigation/browser/tabsView"

// These take the place of the navigators' own views, which render some 200 components a tap. Routers, addresses and events stay.

export function stackLayout({ state, descriptors }: StackViewProps): ReactElement {
	return createElement(StackView, { state, descriptors })
}

export function tabsLayout({ state, descriptors, navigation }: TabsViewProps): ReactElement {
	return createElement(TabsView, { state, descriptors, navigation })
}
