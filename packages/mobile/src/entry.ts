import "@/global.css"
import { registerRootComponent } from "expo"
import { watchEndedSessions } from "@/features/accounts/signOut"
import { watchConnection } from "@/lib/api/watchConnection"
import { cacheShell } from "@/lib/device/cacheShell"
import { startOfflineCache } from "@/lib/storage/offlineCache"
import { App } from "@/navigation/app"

// A release build drops this branch, and the fake with it.
if (__DEV__ && process.env.EXPO_PUBLIC_FAKE) {
	// eslint-disable-next-line @typescript-eslint/no-require-imports
	require("@/fake/install")
}

startOfflineCache()
watchConnection()
watchEndedSessions()
cacheShell()
registerRootComponent(App)
