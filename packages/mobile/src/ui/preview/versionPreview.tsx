import { previewKindOf } from "@bcs/shared/api/previews"
import type { ReactNode } from "react"
import { View } from "react-native"
import { t } from "@/lib/i18n/i18n"
import { NoPreview, type PreviewedFile } from "@/ui/preview/noPreview"
import { type FullScreen, Pages } from "@/ui/preview/pages"
import { TextPreview } from "@/ui/preview/textPreview"
import { classes } from "@/ui/theme"

type Props = PreviewedFile & { mime: string; fullScreen?: FullScreen }

/** Fills its parent, which must have a height. */
export function VersionPreview({ mime, fullScreen, ...file }: Props): ReactNode {
	const kind = previewKindOf(mime)

	return (
		<View
			key={file.versionId}
			className={classes("flex-1 overflow-hidden", fullScreen?.isBare ? "bg-black" : "bg-card", !fullScreen && "rounded-2xl")}
		>
			{kind === "image" && (
				<Pages
					{...file}
					fullScreen={fullScreen}
				/>
			)}
			{kind === "text" && <TextPreview {...file} />}
			{kind === null && (
				<NoPreview
					name={file.name}
					reason={file.withoutDownload ?? t("errors.no_preview")}
				/>
			)}
		</View>
	)
}
