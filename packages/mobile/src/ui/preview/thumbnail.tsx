import { Image } from "expo-image"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useThumbnail } from "@/lib/api/thumbnails"
import { ItemIcon } from "@/ui/display/itemIcon"

/** For a row. It is the file's icon until there is a picture. */
export function Thumbnail({ versionId, name }: { versionId: string; name: string }): ReactNode {
	const uri = useThumbnail(versionId)

	if (!uri) {
		return (
			<ItemIcon
				kind="file"
				name={name}
			/>
		)
	}

	return (
		<View
			aria-hidden
			testID="thumbnail"
			className="size-9.5 overflow-hidden rounded-lg border border-separator/60"
		>
			<Image
				alt=""
				source={{ uri }}
				recyclingKey={versionId}
				cachePolicy="none"
				contentFit="cover"
				contentPosition="top"
				style={{ flex: 1 }}
			/>
		</View>
	)
}
