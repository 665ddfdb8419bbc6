import "@/global.css"
import { registerRootComponent } from "expo"
import { cacheShell } from "@/lib/cacheShell"
import { startOfflineCache } from "@/lib/offlineCache"
import { watchConnection } from "@/lib/watchConnection"
import { App } from "@/navigation/app"

// A release build drops this branch, and the fake with it.
if (__DEV__ && process.env.EXPO_PUBLIC_FAKE) {
	// eslint-disable-next-line @typescript-eslint/no-require-imports
	require("@/fake/install")
}

startOfflineCache()
watchConnection()
cacheShell()
registerRootComponent(App)
