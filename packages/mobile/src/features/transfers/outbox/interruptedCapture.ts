import { recoverPhotos } from "@/lib/device/camera"
import { t } from "@/lib/i18n/i18n"
import { preferences } from "@/lib/storage/preferences"
import { inform } from "@/ui/overlay/dialogs"
import { sendScan } from "./outbox"
import type { WaitingScan } from "./outbox.store"

type Destination = Pick<WaitingScan, "folderId" | "asFile" | "source">

const KEY = "captureDestination"

/** Opens the camera, having noted where its picture is to go should Android end the app meanwhile. */
export async function captureFor<Result>(destination: Destination, capture: () => Promise<Result>): Promise<Result> {
	preferences.set(KEY, JSON.stringify(destination))

	return capture().finally(() => preferences.remove(KEY))
}

/** Call at the start. */
export async function finishInterruptedCapture(): Promise<void> {
	const destination: Destination | null = JSON.parse(preferences.getString(KEY) ?? "null")
	const pages = destination ? await recoverPhotos() : []

	preferences.remove(KEY)

	if (pages.length > 0) {
		await sendScan({ ...destination, pages })
		await inform(t("transfers.photoKept"), t(destination?.folderId ? "transfers.photoGoesToFolder" : "transfers.photoGoesToOwnFolder"))
	}
}
