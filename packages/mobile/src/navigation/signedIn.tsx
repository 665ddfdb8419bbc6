import { DarkTheme, DefaultTheme, NavigationContainer, type NavigationState, type Theme } from "@react-navigation/native"
import { useQuery } from "@tanstack/react-query"
import { type ReactNode, useRef } from "react"
import { View } from "react-native"
import { useUniwind } from "uniwind"
import { signOutUnlessUploading } from "@/features/accounts/signOut"
import { errorText } from "@/lib/api/errorText"
import { t, useLanguage } from "@/lib/i18n/i18n"
import { navigationRef } from "@/lib/navigation"
import { recheckRole, useFollowRole } from "@/lib/session/followRole"
import { MeContext, meQuery } from "@/lib/session/me"
import { useSession } from "@/lib/session/session.store"
import { linking } from "@/navigation/linking"
import { routes } from "@/navigation/routes"
import { SideNavigation } from "@/navigation/sideNavigation"
import { Stack } from "@/navigation/stack"
import { Tabs } from "@/navigation/tabs"
import { Button } from "@/ui/controls/button"
import { LoadingState } from "@/ui/display/spinner"
import { GateScreen } from "@/ui/screen/gateScreen"
import { useColor, useWideLayout } from "@/ui/theme"

// An alert or a changed role must also show on a screen that nobody touches.
const CHECK_EVERY_MS = 15_000

function useNavigationTheme(): Theme {
	// Not `useColorScheme`: it reads the media query at each render, and Chromium reports no change that has been read already.
	const base = useUniwind().theme === "dark" ? DarkTheme : DefaultTheme
	const page = useColor("page")
	const ink = useColor("ink")

	return {
		...base,
		colors: {
			primary: ink,
			text: ink,
			background: page,
			card: page,
			border: useColor("separator"),
			notification: useColor("danger-fill")
		}
	}
}

function Frame({ children }: { children: ReactNode }): ReactNode {
	return (
		<View className="flex-1 flex-row">
			{useWideLayout() && <SideNavigation />}
			<View className="flex-1">{children}</View>
		</View>
	)
}

function Screens(): ReactNode {
	const language = useLanguage(state => state.language)
	const theme = useNavigationTheme()
	const isBlocked = useSession(state => state.hold !== null)
	// Kept so that a change of language, which mounts the screens anew, leaves the member where they were.
	const place = useRef<NavigationState>(undefined)

	return (
		<NavigationContainer
			key={language}
			ref={navigationRef}
			// eslint-disable-next-line react-hooks/refs -- only read at a mount; as state it would render every navigator twice a tap
			initialState={place.current}
			onStateChange={state => {
				place.current = state
				recheckRole()
			}}
			theme={theme}
			linking={linking}
			documentTitle={{ formatter: options => [!isBlocked && options?.title, t("common.appName")].filter(Boolean).join(" – ") }}
		>
			<Frame>
				<Stack
					tabs={Tabs}
					routes={routes}
				/>
			</Frame>
		</NavigationContainer>
	)
}

export function SignedIn(): ReactNode {
	const { data: me, error, refetch } = useQuery({ ...meQuery, refetchInterval: CHECK_EVERY_MS })

	useFollowRole(me?.user.role)

	if (me) {
		return (
			<MeContext value={me}>
				<Screens />
			</MeContext>
		)
	}

	if (!error) {
		return <LoadingState />
	}

	return (
		<GateScreen
			icon="cloud-offline-outline"
			title={t("common.loadFailed")}
			message={errorText(error)}
		>
			<Button
				label={t("common.retry")}
				onPress={refetch}
			/>
			<Button
				variant="plain"
				label={t("accounts.signOut")}
				onPress={signOutUnlessUploading}
			/>
		</GateScreen>
	)
}
