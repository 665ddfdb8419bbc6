import type { ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Icon, type IconName } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"
import { KeyboardScroll } from "@/ui/screen/keyboardScroll"
import { classes } from "@/ui/theme"

type Props = { icon?: IconName; title: string; message?: string; children: ReactNode }

/** The frame of the screens shown outside the navigator: sign-in, a link, a pending device, a blocked network. */
export function GateScreen({ icon, title, message, children }: Props): ReactNode {
	const { top, bottom } = useSafeAreaInsets()

	return (
		<View
			className="flex-1"
			style={{ paddingTop: top }}
		>
			<KeyboardScroll>
				<View
					className="w-full max-w-md grow justify-center gap-4 self-center px-4 pt-8"
					style={{ paddingBottom: bottom + 32 }}
				>
					<View className="items-center gap-3 pb-2">
						<View className={classes("size-20 items-center justify-center rounded-3xl", icon ? "bg-card" : "bg-action-fill")}>
							<Icon
								name={icon ?? "file-tray-full"}
								size={44}
								tone={icon ? "muted" : "white"}
							/>
						</View>
						<Text
							role="heading"
							variant={title.length > 14 ? "heading" : "title"}
							className="text-center"
						>
							{title}
						</Text>
						{message && (
							<Text
								variant="small"
								tone="muted"
								className="text-center"
							>
								{message}
							</Text>
						)}
					</View>
					{children}
				</View>
			</KeyboardScroll>
		</View>
	)
}
