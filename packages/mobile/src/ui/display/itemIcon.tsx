import type { ReactNode } from "react"
import { Icon, type IconName } from "@/ui/display/icon"
import type { TextColor } from "@/ui/theme"

const BY_EXTENSION: [RegExp, IconName, TextColor][] = [
	[/\.pdf$/i, "document-text-outline", "danger"],
	[/\.(xlsx?|xlsm|csv|tsv|ods|numbers)$/i, "grid-outline", "success"],
	[/\.(docx?|odt|rtf|pages)$/i, "document-text-outline", "action"],
	[/\.(pptx?|odp|key)$/i, "easel-outline", "warning"],
	[/\.(jpe?g|png|gif|webp|hei[cf]|tiff?|avif|svg|bmp)$/i, "image-outline", "action"],
	[/\.(mp4|mov|avi|mkv|webm)$/i, "film-outline", "muted"],
	[/\.(mp3|m4a|wav|aac|flac)$/i, "musical-notes-outline", "muted"],
	[/\.(zip|7z|gz|tar|rar|lzh)$/i, "archive-outline", "muted"],
	[/\.(txt|md|log|json|xml)$/i, "document-text-outline", "muted"]
]

/** A folder, or a file coloured by its type. */
export function ItemIcon({ kind, name, size = 34 }: { kind: "folder" | "file"; name: string; size?: number }): ReactNode {
	if (kind === "folder") {
		return (
			<Icon
				name="folder"
				size={size}
				tone="folder"
			/>
		)
	}

	const [, icon = "document-outline", tone = "muted"] = BY_EXTENSION.find(([pattern]) => pattern.test(name)) ?? []

	return (
		<Icon
			name={icon}
			size={size * 0.9}
			tone={tone}
		/>
	)
}
