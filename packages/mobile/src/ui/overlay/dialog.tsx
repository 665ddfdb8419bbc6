import { type ReactNode, use } from "react"
import { ScrollView, View } from "react-native"
import { Text } from "@/ui/display/text"
import { Snackbar } from "@/ui/feedback/snackbar"
import { Layer } from "@/ui/overlay/layer"
import { IsSetAside } from "@/ui/overlay/overlay.store"
import { Scrim } from "@/ui/overlay/scrim"

type Props = { title: string; message?: string; onClose: () => void; buttons: ReactNode; children?: ReactNode }

export function Dialog({ title, message, onClose, buttons, children }: Props): ReactNode {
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
				className="flex-1 items-center justify-center px-6 py-12"
			>
				<View className="w-full max-w-sm shrink rounded-3xl bg-sheet">
					<ScrollView
						contentContainerClassName="gap-3 p-5"
						keyboardShouldPersistTaps="handled"
					>
						<Text
							role="heading"
							variant="heading"
						>
							{title}
						</Text>
						{message && (
							<Text
								variant="small"
								tone="muted"
							>
								{message}
							</Text>
						)}
						{children}
						<View className="flex-row flex-wrap-reverse gap-2 pt-2">{buttons}</View>
					</ScrollView>
				</View>
			</View>
			<Snackbar />
		</Layer>
	)
}
