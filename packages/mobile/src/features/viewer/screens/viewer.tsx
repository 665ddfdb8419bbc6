import type { FileEntry } from "@bcs/shared/api/files"
import { previewKindOf } from "@bcs/shared/api/previews"
import { CommonActions, useNavigation } from "@react-navigation/native"
import { StatusBar } from "expo-status-bar"
import { type ReactNode, useEffect, useLayoutEffect, useState } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useEntries } from "@/features/browse/browse.queries"
import { downloadEntries, itemEntries } from "@/features/files/files.menus"
import { useFile } from "@/features/files/files.queries"
import { t } from "@/lib/i18n/i18n"
import { goBack, openScreen, type ScreenProps } from "@/lib/navigation"
import { LoadingState } from "@/ui/display/spinner"
import { Loaded } from "@/ui/feedback/loaded"
import type { FullScreen } from "@/ui/preview/pages"
import { VersionPreview } from "@/ui/preview/versionPreview"
import { ScreenHeader } from "@/ui/screen/screenHeader"
import { classes } from "@/ui/theme"

type ViewerProps = Pick<FullScreen, "onPreviousFile" | "onNextFile"> & { file: FileEntry; folderId?: string }

export function ViewerScreen({ route }: ScreenProps<"Viewer">): ReactNode {
	const { fileId, folderId, search, scope } = route.params

	return folderId ? (
		<FileInList
			fileId={fileId}
			folderId={folderId}
			search={search}
			within={scope === "folder"}
		/>
	) : (
		<FileAlone fileId={fileId} />
	)
}

function FileInList({ fileId, folderId, ...listing }: { fileId: string; folderId: string; search?: string; within: boolean }): ReactNode {
	const navigation = useNavigation()
	const { items, error, hasMore, loadMore } = useEntries(folderId, listing)
	const files = items?.filter((item): item is FileEntry => item.kind === "file" && previewKindOf(item.mime) === "image") ?? []
	const index = files.findIndex(({ id }) => id === fileId)
	const file = files[index]
	const showFile = (other?: FileEntry): (() => void) | undefined =>
		other && (() => navigation.dispatch(CommonActions.setParams({ fileId: other.id })))

	useEffect(() => {
		if (file && index === files.length - 1 && hasMore && !error) {
			loadMore()
		}
	})

	// It may have been moved, or lie further down than the list has been read since a reload.
	if (!file) {
		return items || error ? (
			<FileAlone
				fileId={fileId}
				folderId={folderId}
			/>
		) : (
			<LoadingState />
		)
	}

	return (
		<Viewer
			file={file}
			folderId={folderId}
			onPreviousFile={showFile(files[index - 1])}
			onNextFile={showFile(files[index + 1])}
		/>
	)
}

function FileAlone({ fileId, folderId }: { fileId: string; folderId?: string }): ReactNode {
	return (
		<Loaded query={useFile(fileId)}>
			{file => (
				<Viewer
					file={file}
					folderId={folderId}
				/>
			)}
		</Loaded>
	)
}

/** Without `folderId` it was opened from the file's details, which have the actions. */
function Viewer({ file, folderId, ...neighbours }: ViewerProps): ReactNode {
	const navigation = useNavigation()
	const [isBare, setBare] = useState(false)
	const { bottom } = useSafeAreaInsets()

	useLayoutEffect(() => {
		// From iOS 26 a swipe to the right anywhere goes back, which would leave none for the previous page.
		navigation.setOptions({ headerShown: !isBare, fullScreenGestureEnabled: false })

		return () => navigation.setOptions({ headerShown: true })
	}, [navigation, isBare])

	return (
		<View
			className={classes("flex-1", isBare ? "bg-black" : "bg-card")}
			style={{ paddingBottom: bottom }}
		>
			{isBare && <StatusBar hidden />}
			<ScreenHeader
				title={file.name}
				actions={
					folderId
						? [
								{
									label: t("files.details"),
									icon: "information-circle-outline",
									onPress: () => openScreen("File", { fileId: file.id })
								}
							]
						: []
				}
				menu={folderId ? [...downloadEntries([file]), ...itemEntries(file, { folderId, onDeleted: goBack })] : []}
			/>
			<VersionPreview
				versionId={file.currentVersionId}
				mime={file.mime}
				name={file.name}
				fullScreen={{ isBare, setBare, ...neighbours }}
			/>
		</View>
	)
}
