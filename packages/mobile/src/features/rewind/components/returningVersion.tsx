import type { PlanLine } from "@bcs/shared/api/rewind"
import { View } from "react-native"
import { DownloadControl } from "@/features/transfers/components/downloadControl"
import { t } from "@/lib/i18n/i18n"
import { openOverlay } from "@/ui/overlay/overlay.store"
import { Sheet } from "@/ui/overlay/sheet"
import { VersionPreview } from "@/ui/preview/versionPreview"

/** Shows the contents that a file would get back. */
export function showReturningVersion({ toVersion, toVersionId: versionId, version, toName, ...line }: PlanLine): void {
	if (!versionId || !version) {
		return
	}

	const { size, sha256, mime, inTrash } = version
	const name = toName ?? line.name

	void openOverlay(close => (
		<Sheet
			tall
			title={t("trash.rewind.versionOf", { name, number: toVersion })}
			onClose={close}
			footer={!inTrash && <DownloadControl file={{ versionId, name, size, sha256, mime }} />}
		>
			<View className="flex-1 px-4">
				<VersionPreview
					versionId={versionId}
					mime={mime}
					name={name}
				/>
			</View>
		</Sheet>
	))
}
