import { Platform } from "react-native"
import { preferences } from "@/lib/storage/preferences"

const KEY = "serverAddress"

function fixedAddress(): string | undefined {
	return Platform.OS === "web" ? location.origin : process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, "") || undefined
}

/** False in a browser, and in a build made for one server. */
export function asksForServerAddress(): boolean {
	return fixedAddress() === undefined
}

/** Without a closing slash. Empty until one has been typed. */
export function serverAddress(): string {
	return fixedAddress() ?? preferences.getString(KEY) ?? ""
}

/** Only while signed out: a token must never reach another server. */
export function setServerAddress(address: string): void {
	preferences.set(KEY, address)
}
