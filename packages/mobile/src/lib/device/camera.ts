import { formatInJapan } from "@bcs/shared/rules/japanTime"
import { randomUUID } from "expo-crypto"
import { Directory, File, Paths } from "expo-file-system"
import { getPendingResultAsync, launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker"
import { openSettings } from "expo-linking"
import { Alert } from "react-native"
import type { LocalFile } from "@/lib/device/localFile"
import { t } from "@/lib/i18n/i18n"

const JPEG_QUALITY = 90

async function mayUseCamera(): Promise<boolean> {
	const { granted } = await requestCameraPermissionsAsync()

	if (!granted) {
		Alert.alert(t("transfers.cameraDenied"), t("transfers.cameraWhy"), [
			{ text: t("transfers.notNow"), style: "cancel" },
			{ text: t("transfers.openSettings"), onPress: () => void openSettings() }
		])
	}

	return granted
}

/** Names pictures by the time, since a second "image.jpg" would become a version of the first. */
async function collect(uris: string[], prefix: string): Promise<LocalFile[]> {
	const stem = `${prefix}_${formatInJapan(new Date(), "yyyyMMdd_HHmmss")}`
	// The iOS scanner leaves its pages among the app's documents, where nothing would ever clear them.
	const folder = new Directory(Paths.cache, "captures")

	folder.create({ idempotent: true })

	return Promise.all(
		uris.map(async (uri, index) => {
			const kept = new File(folder, `${randomUUID()}.jpg`)

			await new File(uri).move(kept)

			return { uri: kept.uri, name: index === 0 ? `${stem}.jpg` : `${stem}_${index + 1}.jpg`, size: kept.size, mime: "image/jpeg" }
		})
	)
}

async function capture(): Promise<string[]> {
	const { assets } = await launchCameraAsync({ mediaTypes: "images", quality: JPEG_QUALITY / 100 })

	return (assets ?? []).map(asset => asset.uri)
}

async function scan(): Promise<string[]> {
	// Loaded late: the import itself throws in a build without the scanner.
	// eslint-disable-next-line @typescript-eslint/no-require-imports
	const plugin: typeof import("react-native-document-scanner-plugin") = require("react-native-document-scanner-plugin")
	const { scannedImages } = await plugin.default.scanDocument({ croppedImageQuality: JPEG_QUALITY })

	return scannedImages ?? []
}

/** Null when the member cancels or the camera is denied. */
export async function takePhoto(): Promise<LocalFile | null> {
	const [photo] = (await mayUseCamera()) ? await collect(await capture(), "photo") : []

	return photo ?? null
}

/** The pages in order, or one plain photo where there is no scanner. Empty when the member cancels or the camera is denied. */
export async function scanDocument(): Promise<LocalFile[]> {
	return (await mayUseCamera()) ? collect(await scan().catch(capture), "scan") : []
}

/** Android may end the app while the camera is in front. Its picture is then handed over at the next start. */
export async function recoverPhotos(): Promise<LocalFile[]> {
	const result = await getPendingResultAsync()
	const uris = result && "assets" in result ? result.assets?.map(asset => asset.uri) : undefined

	return uris ? collect(uris, "photo") : []
}
