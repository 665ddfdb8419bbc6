import { type ReactNode, useEffect, useState } from "react"
import { View } from "react-native"
import { useConnection, useOnline } from "@/lib/api/connection.store"
import { t } from "@/lib/i18n/i18n"
import { Text } from "@/ui/display/text"
import { classes } from "@/ui/theme"

/** Navigation puts it under the header of every screen. */
export function OfflineStrip(): ReactNode {
	const online = useOnline()
	const [justBack, setJustBack] = useState(false)

	useEffect(() => useConnection.subscribe(state => setJustBack(state.online)), [])

	useEffect(() => {
		const timer = justBack ? setTimeout(() => setJustBack(false), 2000) : undefined

		return () => clearTimeout(timer)
	}, [justBack])

	if (online && !justBack) {
		return null
	}

	return (
		<View
			role="status"
			className={classes("items-center px-4 py-1", online ? "bg-success-fill" : "bg-warning-fill")}
		>
			<Text
				variant="label"
				tone="black"
			>
				{t(online ? "common.backOnline" : "common.offline")}
			</Text>
		</View>
	)
}
