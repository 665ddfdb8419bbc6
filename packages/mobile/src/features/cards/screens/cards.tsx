import { useState, type ReactNode } from "react"
import { sendCardPhoto, useCards } from "@/features/cards/cards.queries"
import { captureFor } from "@/features/transfers/outbox/interruptedCapture"
import { takePhoto } from "@/lib/device/camera"
import { releaseFile } from "@/lib/device/deviceFiles"
import { chooseFiles } from "@/lib/device/filePicker"
import type { LocalFile } from "@/lib/device/localFile"
import { joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import type { Action } from "@/ui/controls/actions"
import { Badge } from "@/ui/display/badge"
import { noResults } from "@/ui/feedback/emptyState"
import { Notice } from "@/ui/feedback/notice"
import { ItemRow } from "@/ui/lists/itemRow"
import { PagedList } from "@/ui/lists/pagedList"
import { attempt } from "@/ui/overlay/dialogs"
import { openMenu } from "@/ui/overlay/menu"
import { ScreenHeader } from "@/ui/screen/screenHeader"

export function CardsScreen(): ReactNode {
	const [q, setQ] = useState("")
	const [sending, setSending] = useState(false)
	const cards = useCards(q)

	async function addFrom(getPhoto: () => Promise<LocalFile | null | undefined>): Promise<void> {
		await attempt(async () => {
			const photo = await getPhoto()

			if (photo) {
				setSending(true)
				openScreen("EditCard", {
					cardId: (await sendCardPhoto(photo).finally(() => releaseFile(photo))).id
				})
			}
		})

		setSending(false)
	}

	const add: Action = {
		label: t("cards.add"),
		icon: "add",
		needs: { online: true },
		onPress: () =>
			openMenu(t("cards.add"), [
				{
					label: t("cards.photograph"),
					icon: "camera-outline",
					onPress: () => addFrom(() => captureFor({ asFile: true }, takePhoto))
				},
				{
					label: t("cards.choosePhoto"),
					icon: "image-outline",
					onPress: () => addFrom(async () => (await chooseFiles({ types: ["image/*"], multiple: false }))[0])
				},
				{ label: t("cards.type"), icon: "create-outline", onPress: () => openScreen("NewCard") }
			])
	}

	return (
		<>
			<ScreenHeader
				search={{ label: t("cards.search"), onSearch: setQ }}
				actions={[add]}
			/>
			{sending && (
				<Notice
					className="mx-4 my-2"
					message={t("cards.sending")}
				/>
			)}
			<PagedList
				list={cards}
				keyOf={card => card.id}
				empty={q ? noResults() : { icon: "id-card-outline", title: t("cards.none"), message: t("cards.noneHint"), action: add }}
				renderItem={card => (
					<ItemRow
						icon="id-card-outline"
						title={card.personName || t("cards.unnamed")}
						subtitle={joinFacts(card.company, card.department, card.title)}
						trailing={card.ocrStatus === "queued" && <Badge label={t("cards.reading")} />}
						onPress={() => openScreen("Card", { cardId: card.id })}
					/>
				)}
			/>
		</>
	)
}
