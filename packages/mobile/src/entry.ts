import "@/global.css"
import { registerRootComponent } from "expo"
import { cacheShell } from "@/lib/cacheShell"
import { startOfflineCache } from "@/lib/offlineCache"
import { watchConnection } from "@/lib/watchConnection"
import { App } from "@/navigation/app"

startOfflineCache()
watchConnection()
cacheShell()
registerRootComponent(App)
