import type { Folder } from "@bcs/shared/api/files"
import type { Burst } from "@bcs/shared/api/rewind"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useFolder } from "@/features/browse/browse.queries"
import { BurstRow } from "@/features/rewind/components/burstRow"
import { askForMoment } from "@/features/rewind/components/momentSheet"
import { useActivity } from "@/features/rewind/rewind.queries"
import { formatDate } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { openScreen, type ScreenProps } from "@/lib/navigation"
import { Button } from "@/ui/controls/button"
import { Text } from "@/ui/display/text"
import { Loaded } from "@/ui/feedback/loaded"
import { PagedList } from "@/ui/lists/pagedList"

export function RewindScreen({ route }: ScreenProps<"Rewind">): ReactNode {
	const query = useFolder(route.params.folderId)

	return <Loaded query={query}>{folder => <Timeline folder={folder} />}</Loaded>
}

function Timeline({ folder }: { folder: Folder }): ReactNode {
	const list = useActivity(folder.id)
	const bursts = list.items ?? []
	const manages = folder.level === "manage"

	function open({ rewindId, justBefore, user, device }: Burst): void {
		if (rewindId) {
			return openScreen("UndoRewind", { rewindId })
		}

		openScreen("RewindPreview", { folderId: folder.id, at: justBefore, userId: user.id, ...(device && { deviceId: device.id }) })
	}

	async function chooseMoment(): Promise<void> {
		const moment = await askForMoment({ folderId: folder.id, everyone: manages })

		if (moment) {
			openScreen("RewindPreview", { folderId: folder.id, ...moment })
		}
	}

	return (
		<PagedList
			list={list}
			keyOf={burst => burst.id}
			empty={{ icon: "time-outline", title: t("trash.rewind.noActivity"), message: t("trash.rewind.noActivityHint") }}
			header={
				<View className="gap-2 px-4 pt-2">
					<Text
						role="heading"
						variant="heading"
						numberOfLines={2}
					>
						{folder.builtIn === "root" ? t("trash.rewind.allFiles") : folder.name}
					</Text>
					<Text
						variant="small"
						tone="muted"
					>
						{manages ? t("trash.rewind.intro") : t("trash.rewind.introOwn")}
					</Text>
					<Button
						variant="secondary"
						icon="calendar-outline"
						label={t("trash.rewind.chooseMoment")}
						needs={{ online: true }}
						onPress={chooseMoment}
					/>
				</View>
			}
			renderItem={(burst, index) => {
				const [day, dayAbove] = [burst, bursts[index - 1]].map(each => each && formatDate(each.startedAt))

				return (
					<View>
						{day !== dayAbove && (
							<Text
								role="heading"
								variant="label"
								tone="muted"
								className="px-4 pt-5 pb-1"
							>
								{day}
							</Text>
						)}
						<BurstRow
							burst={burst}
							onPress={() => open(burst)}
						/>
					</View>
				)
			}}
		/>
	)
}
