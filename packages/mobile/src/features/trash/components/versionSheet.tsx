import type { StoredFile, Version } from "@bcs/shared/api/files"
import { View } from "react-native"
import { DownloadControl } from "@/features/transfers/components/downloadControl"
import { restoreVersion, versionFacts, versionTitle } from "@/features/trash/versions"
import { t } from "@/lib/i18n/i18n"
import { needsEdit } from "@/ui/controls/actions"
import { Button } from "@/ui/controls/button"
import { Text } from "@/ui/display/text"
import { openOverlay } from "@/ui/overlay/overlay.store"
import { Sheet } from "@/ui/overlay/sheet"
import { VersionPreview } from "@/ui/preview/versionPreview"

/** Shows what a version holds, so that the right one is picked. */
export function showVersion(file: StoredFile, version: Version): void {
	const { id: versionId, size, sha256, mime } = version

	void openOverlay(close => (
		<Sheet
			tall
			title={versionTitle(version)}
			onClose={close}
			footer={
				<>
					<DownloadControl file={{ versionId, name: file.name, size, sha256, mime }} />
					{versionId !== file.currentVersionId && (
						<Button
							variant="secondary"
							icon="arrow-undo-outline"
							label={t("trash.versions.restoreThis")}
							needs={needsEdit(file.level)}
							onPress={async () => (await restoreVersion(file, version)) && close()}
						/>
					)}
				</>
			}
		>
			<View className="flex-1 gap-2 px-4">
				<Text
					variant="caption"
					tone="muted"
				>
					{versionFacts(version)}
				</Text>
				<VersionPreview
					versionId={versionId}
					mime={mime}
					name={file.name}
				/>
			</View>
		</Sheet>
	))
}
