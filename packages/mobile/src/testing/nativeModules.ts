/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot import */

// Everything that the tests replace. Each is a library's native side, answering from `phone`.

jest.doMock("../../../../node_modules/expo-file-system/src/ExpoFileSystem", () => {
	const folders = { documentDirectory: `file://${phone.root}/documents/`, cacheDirectory: `file://${phone.root}/cache/` }
	const module = { ...require("./nativeFiles"), ...require("./nativeTasks"), ...folders }

	const isIos = require("react-native").Platform.OS === "ios"

	return Object.defineProperty(module, "availableDiskSpace", { get: () => phone.freeBytes - (isIos ? phone.purgeableBytes : 0) })
})

jest.doMock("react-native-mmkv", () => ({
	createMMKV({ id, encryptionKey }: { id: string; encryptionKey?: string }) {
		const { stores, process } = phone
		const { values } = stores.get(id) ?? { values: new Map() }

		stores.set(id, { encryptionKey, values })

		return {
			getString: (key: string) => values.get(key),
			getBoolean: (key: string) => values.get(key),
			getAllKeys: () => [...values.keys()],
			set: (key: string, value: unknown) => void (process.alive && values.set(key, value)),
			remove: (key: string) => process.alive && values.delete(key),
			clearAll: () => void (process.alive && values.clear())
		}
	}
}))

jest.doMock("expo-secure-store", () => ({
	getItem: (key: string) => phone.keychain.get(key) ?? null,
	setItem: (key: string, value: string) => void phone.keychain.set(key, value)
}))

jest.doMock("expo-crypto", () => {
	const { randomBytes, randomUUID, subtle } = require("node:crypto")

	return { CryptoDigestAlgorithm: { SHA256: "SHA-256" }, randomUUID, getRandomBytes: randomBytes, digest: subtle.digest.bind(subtle) }
})

jest.doMock("react-native-quick-crypto", () => require("node:crypto"))

jest.doMock("expo-document-picker", () => ({ getDocumentAsync: async () => ({ assets: phone.picked.splice(0) }) }))

jest.doMock("expo-image-picker", () => ({
	requestCameraPermissionsAsync: async () => ({ granted: phone.cameraAllowed }),
	getPendingResultAsync: async () =>
		phone.pendingPhotos.length > 0 ? { assets: phone.pendingPhotos.splice(0).map(uri => ({ uri })) } : null,
	UIImagePickerPreferredAssetRepresentationMode: { Current: "current" },
	launchImageLibraryAsync: async () => ({ assets: phone.libraryPhotos }),
	launchCameraAsync: async () => ({ assets: phone.photo && [{ uri: phone.photo }] })
}))

jest.doMock("react-native-document-scanner-plugin", () => ({
	__esModule: true,
	default: {
		scanDocument: async () => (phone.scannerPages ? { scannedImages: phone.scannerPages } : Promise.reject(new Error("not supported")))
	}
}))

jest.doMock("expo-sharing", () => ({
	shareAsync: async (uri: string) => void phone.handedOver.push(require("node:url").fileURLToPath(uri))
}))
jest.doMock("expo-intent-launcher", () => ({
	async startActivityAsync(action: string, { data, type, flags }: { data: string; type: string; flags: number }) {
		if (action !== "android.intent.action.VIEW" || flags !== 1 || !phone.viewableTypes.includes(type)) {
			throw new Error("No Activity found to handle Intent")
		}

		phone.viewed.push(decodeURIComponent(new URL(data).pathname))
	}
}))
jest.doMock("expo-linking", () => ({ openSettings: async () => void phone.settingsOpened++ }))
jest.doMock("expo-device", () => ({ deviceName: "Hanako's phone", modelName: "Test phone", osName: "Test OS", osVersion: "1" }))
jest.doMock("expo-localization", () => ({ getLocales: () => [{ languageCode: "en" }] }))
jest.doMock("burnt", () => ({ toast: () => {} }))
jest.doMock("@react-native-community/datetimepicker", () => ({ __esModule: true, default: () => null }))
jest.doMock("uniwind", () => ({
	useCSSVariable: () => "#000000",
	useUniwind: () => ({ theme: "light" }),
	withUniwind: component => component
}))

jest.doMock("@react-native-community/netinfo", () => ({
	configure: () => {},
	addEventListener(listener: () => void) {
		const { process } = phone

		process.onNetwork.push(listener)

		return () => void (process.onNetwork = process.onNetwork.filter(other => other !== listener))
	}
}))

jest.doMock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"))
jest.doMock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default)
