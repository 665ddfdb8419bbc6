import { type ReactNode, useEffect, useEffectEvent, useState } from "react"
import { TextInput, View } from "react-native"
import { t } from "@/lib/i18n/i18n"
import { IconButton } from "@/ui/controls/button"
import { Icon } from "@/ui/display/icon"
import { useColor } from "@/ui/theme"

export type Search = {
	label: string
	/** Called with the trimmed text once typing pauses, and with "" when the search is closed. */
	onSearch: (text: string) => void
}

export function SearchBar({ label, onSearch, autoFocus }: Search & { autoFocus?: boolean }): ReactNode {
	const [text, setText] = useState("")
	const muted = useColor("muted")
	const search = useEffectEvent(onSearch)

	useEffect(() => {
		const timer = setTimeout(() => search(text.trim()), text ? 250 : 0)

		return () => clearTimeout(timer)
	}, [text])

	return (
		<View className="mx-4 mb-2 flex-row items-center gap-2 rounded-2xl bg-field pl-3">
			<Icon
				name="search-outline"
				size={18}
				tone="muted"
			/>
			<TextInput
				role="searchbox"
				aria-label={label}
				placeholder={label}
				placeholderTextColor={muted}
				value={text}
				onChangeText={setText}
				autoFocus={autoFocus}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				className="min-h-11 min-w-0 flex-1 text-[16px] text-ink web:outline-none"
			/>
			{text !== "" && (
				<IconButton
					icon="close-circle"
					tone="muted"
					label={t("common.clear")}
					onPress={() => setText("")}
				/>
			)}
		</View>
	)
}
