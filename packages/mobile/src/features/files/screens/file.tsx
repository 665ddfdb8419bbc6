import type { FileDetail } from "@bcs/shared/api/files"
import { previewKindOf } from "@bcs/shared/api/previews"
import { splitExtension } from "@bcs/shared/rules/names"
import type { ReactNode } from "react"
import { crumbsOf } from "@/features/browse/browse.queries"
import { itemEntries } from "@/features/files/files.menus"
import { useFile } from "@/features/files/files.queries"
import { shareFile } from "@/features/shares/components/shareSheet"
import { DownloadControl } from "@/features/transfers/components/downloadControl"
import { VersionList } from "@/features/trash/components/versionList"
import { isWithdrawn } from "@/lib/api/http"
import { copyText } from "@/lib/device/clipboard"
import { formatDateTime, formatSize } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { goBack, openFolder, openScreen, openTab, type ScreenProps } from "@/lib/navigation"
import { useMe } from "@/lib/session/me"
import { Text } from "@/ui/display/text"
import { Loaded } from "@/ui/feedback/loaded"
import { Notice } from "@/ui/feedback/notice"
import { Facts } from "@/ui/lists/facts"
import { VersionPreview } from "@/ui/preview/versionPreview"
import { ScreenHeader } from "@/ui/screen/screenHeader"
import { PreviewScreen } from "@/ui/screen/scrollScreen"

export function FileScreen({ route }: ScreenProps<"File">): ReactNode {
	const query = useFile(route.params.fileId)
	const file = isWithdrawn(query.error) ? undefined : query.data

	return (
		<>
			<ScreenHeader
				actions={[
					file &&
						previewKindOf(file.mime) && {
							label: t("files.fullScreen"),
							icon: "expand-outline",
							onPress: () => openScreen("Viewer", { fileId: file.id })
						},
					file && {
						label: t("files.share.action"),
						icon: "people-outline",
						needs: { online: true },
						onPress: () => shareFile(file)
					}
				]}
				menu={file && itemEntries(file, { folderId: file.folderId, onDeleted: goBack })}
			/>
			<Loaded query={query}>{loaded => <Details file={loaded} />}</Loaded>
		</>
	)
}

function Details({ file }: { file: FileDetail }): ReactNode {
	const { rootFolderId } = useMe()
	const { name } = file
	const { id: versionId, size, sha256, mime, createdAt, createdBy } = file.currentVersion

	return (
		<PreviewScreen
			preview={
				<VersionPreview
					versionId={versionId}
					mime={mime}
					name={name}
				/>
			}
		>
			<Text
				selectable
				role="heading"
				variant="heading"
				className="text-center"
			>
				{name}
			</Text>
			{file.keepsOldRights && <Notice message={t("files.keepsOldRights")} />}
			<DownloadControl file={{ versionId, name, size, sha256, mime }} />
			<Facts
				facts={[
					{ label: t("files.type"), value: splitExtension(name).extension.slice(1).toUpperCase() },
					{ label: t("files.size"), value: formatSize(size) },
					{
						label: t("files.location"),
						value: crumbsOf(file.path, rootFolderId)
							.map(crumb => crumb.name)
							.join(" › "),
						onPress: () =>
							file.folderId === rootFolderId ? openTab("FilesTab", { screen: "Files", pop: true }) : openFolder(file.folderId)
					},
					{ label: t("files.owner"), value: file.owner.displayName },
					{ label: t("files.updated"), value: formatDateTime(createdAt) },
					{ label: t("files.updatedBy"), value: createdBy.displayName },
					{ label: t("files.myRights"), value: t(`common.levels.${file.level}`) },
					{ label: "SHA-256", value: `${sha256.slice(0, 8)}…${sha256.slice(-8)}`, onPress: () => copyText(sha256) }
				]}
			/>
			<VersionList file={file} />
		</PreviewScreen>
	)
}
