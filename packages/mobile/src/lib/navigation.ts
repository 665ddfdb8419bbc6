import { CommonActions, createNavigationContainerRef, StackActions } from "@react-navigation/native"
import type { FunctionComponent } from "react"
import type { TextKey } from "@/lib/i18n/i18n"

type AllParams = ReactNavigation.RootParamList
type ParamsOf<Name extends keyof AllParams> = undefined extends AllParams[Name] ? [params?: AllParams[Name]] : [params: AllParams[Name]]

export type ScreenProps<Name extends keyof AllParams> = { route: { params: AllParams[Name] } }

/** A feature's screens. Parameters are strings, because they live in the address: a path reads "file/:fileId". */
export type Routes<Params> = {
	[Name in keyof Params]: { screen: FunctionComponent<{ route: { params: Params[Name] } }>; path: string; title: TextKey }
}

export const navigationRef = createNavigationContainerRef()

export function openScreen<Name extends keyof AllParams>(name: Name, ...[params]: ParamsOf<Name>): void {
	navigationRef.dispatch(StackActions.push(name, params))
}

export function replaceScreen<Name extends keyof AllParams>(name: Name, ...[params]: ParamsOf<Name>): void {
	navigationRef.dispatch(StackActions.replace(name, params))
}

export function goBack(): void {
	if (navigationRef.canGoBack()) {
		navigationRef.goBack()
	}
}

export function openTab(tab: "FilesTab" | "VouchersTab" | "CardsTab" | "MoreTab", params?: object): void {
	navigationRef.dispatch(CommonActions.navigate("Tabs", { screen: tab, params }, { pop: true }))
}

/** Shows a folder in the Files tab, from anywhere. */
export function openFolder(folderId: string): void {
	openTab("FilesTab", { screen: "Folder", params: { folderId }, initial: false, pop: true })
}
