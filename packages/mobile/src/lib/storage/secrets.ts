import * as SecureStore from "expo-secure-store"
import { preferences } from "@/lib/storage/preferences"

const DEVICE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

// The iOS keychain outlives the app. A secret counts only beside its marker, which does not, so a reinstall is a new device.
function markerOf(name: string): string {
	return `secret.${name}`
}

export function readSecret(name: string): string | null {
	return preferences.getBoolean(markerOf(name)) ? SecureStore.getItem(name, DEVICE_ONLY) : null
}

export function writeSecret(name: string, value: string): void {
	SecureStore.setItem(name, value, DEVICE_ONLY)
	preferences.set(markerOf(name), true)
}

export function removeSecret(name: string): void {
	preferences.remove(markerOf(name))
	// Overwritten, as deleting is asynchronous and could take a value written just after.
	SecureStore.setItem(name, "", DEVICE_ONLY)
}
