import type { ErrorDetails } from "@bcs/shared/errors"
import { QueryClientProvider, useQuery } from "@tanstack/react-query"
import { StatusBar } from "expo-status-bar"
import { type ReactNode, useEffect, useState } from "react"
import { Keyboard, Platform, View } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"
import { useLink, watchLinks } from "@/features/accounts/link.store"
import { DevicePendingScreen } from "@/features/accounts/screens/devicePending"
import { LinkScreen } from "@/features/accounts/screens/link"
import { SignInScreen } from "@/features/accounts/screens/signIn"
import { BlockedScreen } from "@/features/networks/screens/blocked"
import { TransfersHost } from "@/features/transfers/components/transfersHost"
import { watchVoucherExports } from "@/features/vouchers/reportMissingOriginals"
import { queryClient } from "@/lib/api/queryClient"
import { ToastHost } from "@/lib/device/toastHost"
import { useLanguage } from "@/lib/i18n/i18n"
import { MeContext, meQuery } from "@/lib/session/me"
import { useSession } from "@/lib/session/session.store"
import { SignedIn } from "@/navigation/signedIn"
import { CrashBoundary } from "@/shell/crashBoundary"
import { OverlayHost } from "@/shell/overlayHost"
import { SecondTapShield } from "@/ui/controls/secondTap"
import { useOverlays } from "@/ui/overlay/overlay.store"

/** A block hides the screens and leaves them mounted, so that what was typed is still there afterwards. */
function BehindBlock({ refusal }: { refusal: ErrorDetails | undefined }): ReactNode {
	const isBlocked = refusal !== undefined
	const [wasLetIn, setWasLetIn] = useState(!isBlocked)

	if (!isBlocked && !wasLetIn) {
		setWasLetIn(true)
	}

	useEffect(() => (isBlocked ? Keyboard.dismiss() : undefined), [isBlocked])

	return (
		<>
			<View
				className="flex-1"
				style={isBlocked && { display: "none" }}
			>
				{wasLetIn && <SignedIn />}
			</View>
			{refusal && <BlockedScreen refusal={refusal} />}
		</>
	)
}

/** The navigator is shown only for a signed-in member on an approved device and an allowed network. */
function Gate(): ReactNode {
	const { session, hold } = useSession()
	const link = useLink(state => state.link)
	const language = useLanguage(state => state.language)

	if (link) {
		return (
			<LinkScreen
				key={link.token}
				link={link}
			/>
		)
	}

	if (hold?.code === "device_not_approved") {
		return <DevicePendingScreen refusal={hold.details} />
	}

	if (session) {
		return (
			<BehindBlock
				key={session.token}
				refusal={hold?.details}
			/>
		)
	}

	return hold ? <BlockedScreen refusal={hold.details} /> : <SignInScreen key={language} />
}

function Overlays(): ReactNode {
	const { data: me } = useQuery({ ...meQuery, enabled: false })

	return (
		<MeContext value={me ?? null}>
			<OverlayHost />
		</MeContext>
	)
}

export function App(): ReactNode {
	const covered = useOverlays(state => state.overlays.length > 0)
	const token = useSession(state => state.session?.token)
	const wiped = useSession(state => state.hold?.code === "device_not_approved")
	const language = useLanguage(state => state.language)

	useEffect(() => watchLinks(), [])
	useEffect(() => watchVoucherExports(), [])

	useEffect(() => {
		if (Platform.OS === "web") {
			// For screen readers, and so that the browser draws kanji in their Japanese forms.
			document.documentElement.lang = language
		}
	}, [language])

	return (
		<SafeAreaProvider initialMetrics={initialWindowMetrics}>
			<GestureHandlerRootView>
				<KeyboardProvider>
					<QueryClientProvider client={queryClient}>
						<View
							id="screens"
							aria-hidden={covered}
							collapsable={false}
							className="flex-1 bg-page"
						>
							<CrashBoundary>
								<Gate />
							</CrashBoundary>
						</View>
						{/* Mounted anew with each session, as wiping the cache leaves its observers on the old entries. */}
						<Overlays key={`${token}-${wiped}`} />
						<TransfersHost />
						<ToastHost />
						<SecondTapShield />
						<StatusBar style="auto" />
					</QueryClientProvider>
				</KeyboardProvider>
			</GestureHandlerRootView>
		</SafeAreaProvider>
	)
}
