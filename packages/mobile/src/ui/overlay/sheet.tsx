import { type ReactNode, use } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { t } from "@/lib/i18n/i18n"
import { IconButton } from "@/ui/controls/button"
import { Text } from "@/ui/display/text"
import { Snackbar } from "@/ui/feedback/snackbar"
import { Layer } from "@/ui/overlay/layer"
import { IsSetAside } from "@/ui/overlay/overlay.store"
import { Scrim } from "@/ui/overlay/scrim"
import { classes, useWideLayout } from "@/ui/theme"

type Props = {
	title: string
	onClose: () => void
	/** Nearly the full height, for a list that scrolls by itself. Otherwise the sheet fits its content, and scrolls it. */
	tall?: boolean
	/** Buttons that stay in view. */
	footer?: ReactNode
	children: ReactNode
}

/** Rises from the bottom of a phone, and floats in the middle of a wide screen. Its content brings its own side padding. */
export function Sheet({ title, onClose, tall, footer, children }: Props): ReactNode {
	const { top, bottom } = useSafeAreaInsets()
	const wide = useWideLayout()

	if (use(IsSetAside)) {
		return null
	}

	return (
		<Layer
			label={title}
			onClose={onClose}
		>
			<Scrim onPress={onClose} />
			<View
				pointerEvents="box-none"
				className={classes("flex-1 items-center", wide ? "justify-center pb-10" : "justify-end")}
				style={{ paddingTop: top + 40 }}
			>
				<View
					className={classes(
						"w-full max-w-lg shrink overflow-hidden bg-sheet",
						wide ? "max-h-180 rounded-3xl" : "rounded-t-3xl",
						tall && "grow"
					)}
					style={{ paddingBottom: wide ? 8 : bottom + 8 }}
				>
					<View className="flex-row items-center gap-2 py-1.5 pr-2 pl-4">
						<Text
							role="heading"
							variant="strong"
							numberOfLines={2}
							className="flex-1"
						>
							{title}
						</Text>
						<IconButton
							icon="close"
							tone="muted"
							label={t("common.close")}
							onPress={() => onClose()}
						/>
					</View>
					{tall ? (
						<View className="flex-1">{children}</View>
					) : (
						<ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
					)}
					{footer && <View className="gap-2 px-4 pt-3 pb-2">{footer}</View>}
				</View>
			</View>
			<Snackbar />
		</Layer>
	)
}
