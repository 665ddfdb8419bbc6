import type { Card } from "@bcs/shared/api/cards"
import { openURL } from "expo-linking"
import type { ReactNode } from "react"
import { View } from "react-native"
import { deleteCard, useCard } from "@/features/cards/cards.queries"
import { CardLayout } from "@/features/cards/components/cardLayout"
import { LinkedFiles } from "@/features/cards/components/linkedFiles"
import { offerUndo } from "@/features/trash/offerUndo"
import { formatDate, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { goBack, openScreen, type ScreenProps } from "@/lib/navigation"
import { useMe } from "@/lib/session/me"
import { Text } from "@/ui/display/text"
import { Loaded } from "@/ui/feedback/loaded"
import { Facts } from "@/ui/lists/facts"
import { attempt, inform } from "@/ui/overlay/dialogs"
import { ScreenHeader } from "@/ui/screen/screenHeader"

function contact(url: string): Promise<unknown> {
	return openURL(url).catch(() => inform(t("common.notDone"), t("cards.cannotOpen")))
}

/** The number to dial: what follows it, such as an extension, is left off. */
function dialled(phone: string): string {
	return (/[+\d(][\d\s().-]*/.exec(phone)?.[0] ?? "").replace("(0)", "").replace(/[^+\d]/g, "")
}

async function confirmDelete({ id, personName }: Card): Promise<void> {
	if (await attempt(() => deleteCard(id))) {
		goBack()
		offerUndo([{ kind: "card", id, name: personName || t("cards.card") }])
	}
}

function CardDetail({ card }: { card: Card }): ReactNode {
	const { user } = useMe()
	const { personName, company, department, title, email, phone, createdBy } = card

	return (
		<>
			<ScreenHeader
				actions={[{ label: t("common.edit"), needs: { online: true }, onPress: () => openScreen("EditCard", { cardId: card.id }) }]}
				menu={[
					{
						label: t("common.delete"),
						icon: "trash-outline",
						destructive: true,
						needs: { online: true },
						blockedBecause: user.role !== "admin" && user.id !== createdBy.id && t("cards.onlyCreator"),
						onPress: () => confirmDelete(card)
					}
				]}
			/>
			<CardLayout card={card}>
				<View className="items-center gap-1">
					<Text
						selectable
						role="heading"
						variant="heading"
						className="text-center"
					>
						{personName || t("cards.unnamed")}
					</Text>
					<Text
						selectable
						tone="muted"
						className="text-center"
					>
						{company}
					</Text>
				</View>
				<Facts
					facts={[
						{ label: t("cards.fields.department"), value: department },
						{ label: t("cards.fields.title"), value: title },
						phone !== null && { label: t("cards.fields.phone"), value: phone, onPress: () => contact(`tel:${dialled(phone)}`) },
						email !== null && {
							label: t("cards.fields.email"),
							value: email,
							onPress: () => contact(`mailto:${encodeURIComponent(email).replace("%40", "@")}`)
						},
						{ label: t("cards.addedBy"), value: joinFacts(createdBy.displayName, formatDate(card.createdAt)) }
					]}
				/>
				<LinkedFiles cardId={card.id} />
			</CardLayout>
		</>
	)
}

export function CardScreen({ route }: ScreenProps<"Card">): ReactNode {
	return <Loaded query={useCard(route.params.cardId)}>{card => <CardDetail card={card} />}</Loaded>
}
