import { useNavigation } from "@react-navigation/native"
import { compact } from "es-toolkit/array/compact"
import { type ReactNode, useLayoutEffect, useState } from "react"
import { View } from "react-native"
import { t } from "@/lib/i18n/i18n"
import type { Action, Entries } from "@/ui/controls/actions"
import { backButton } from "@/ui/controls/backButton"
import { Button, IconButton } from "@/ui/controls/button"
import { type Search, SearchBar } from "@/ui/controls/searchBar"
import { type MenuEntry, openMenu } from "@/ui/overlay/menu"

type Props = {
	/** Replaces the route's own title. */
	title?: string
	/** The main action, or two. One without an icon is drawn as text. */
	actions?: Entries<Action>
	/** Behind the ellipsis. */
	menu?: Entries<MenuEntry>
	/** A magnifier that unfolds a search bar where this component stands. */
	search?: Search
	/** While selecting: a cross in place of the back button. */
	onCancel?: () => void
}

/** Put it first in a screen, to fill the stack's header. */
export function ScreenHeader({ title, actions, menu, search, onCancel }: Props): ReactNode {
	const navigation = useNavigation()
	const [searching, setSearching] = useState(false)

	useLayoutEffect(() => {
		const entries: Entries<Action> = [
			search &&
				!onCancel && {
					label: searching ? t("common.closeSearch") : t("common.search"),
					icon: searching ? "close" : "search-outline",
					onPress: () => {
						setSearching(!searching)
						search.onSearch("")
					}
				},
			...(actions ?? []),
			menu?.some(Boolean) && {
				label: t("common.moreActions"),
				icon: "ellipsis-horizontal-circle-outline",
				onPress: () => openMenu(title ?? t("common.moreActions"), menu)
			}
		]
		const buttons = compact(entries)

		navigation.setOptions({
			...(title !== undefined && { title }),
			headerRight: buttons.length > 0 ? () => <HeaderButtons buttons={buttons} /> : undefined,
			headerLeft: onCancel
				? () => <HeaderButtons buttons={[{ label: t("common.cancel"), icon: "close", onPress: onCancel }]} />
				: backButton
		})
	}, [navigation, title, actions, menu, search, searching, onCancel])

	return (
		search &&
		searching && (
			<SearchBar
				{...search}
				autoFocus
			/>
		)
	)
}

function HeaderButtons({ buttons }: { buttons: Action[] }): ReactNode {
	return (
		<View className="flex-row items-center web:px-1">
			{buttons.map(({ icon, ...button }) =>
				icon ? (
					<IconButton
						{...button}
						key={button.label}
						icon={icon}
					/>
				) : (
					<Button
						{...button}
						key={button.label}
						variant="plain"
					/>
				)
			)}
		</View>
	)
}
