import type { Routes } from "@/lib/navigation"
import { CardScreen } from "./screens/card"
import { EditCardScreen, NewCardScreen } from "./screens/editCard"

export type CardsParams = { NewCard: undefined; Card: { cardId: string }; EditCard: { cardId: string } }

export const cardsRoutes: Routes<CardsParams> = {
	NewCard: { screen: NewCardScreen, path: "new-card", title: "cards.add" },
	Card: { screen: CardScreen, path: "card/:cardId", title: "cards.card" },
	EditCard: { screen: EditCardScreen, path: "card/:cardId/edit", title: "cards.edit" }
}
