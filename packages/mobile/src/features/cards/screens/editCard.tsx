import { cardFields, type Card, type CardFields } from "@bcs/shared/api/cards"
import { mapValues } from "es-toolkit/object/mapValues"
import type { ReactNode } from "react"
import { createCard, updateCard, useCard } from "@/features/cards/cards.queries"
import { CardLayout } from "@/features/cards/components/cardLayout"
import { showToast } from "@/lib/device/toast"
import { t } from "@/lib/i18n/i18n"
import { goBack, replaceScreen, type ScreenProps } from "@/lib/navigation"
import { Loaded } from "@/ui/feedback/loaded"
import { FormText } from "@/ui/form/fields"
import { FormBody } from "@/ui/form/formScreen"
import { type ApiForm, useApiForm } from "@/ui/form/useApiForm"
import { useEditForm } from "@/ui/form/useEditForm"
import { ScrollScreen } from "@/ui/screen/scrollScreen"

const FIELDS = cardFields.keyof().options
const KINDS: Partial<Record<keyof CardFields, "email" | "phone">> = { email: "email", phone: "phone" }

function fieldsOf(card?: Card): CardFields {
	return mapValues(cardFields.shape, (_schema, field) => card?.[field] ?? "")
}

function CardFieldList({ form, isUnsaved }: { form: ApiForm<CardFields>; isUnsaved?: boolean }): ReactNode {
	return (
		<FormBody
			form={form}
			isUnsaved={isUnsaved}
		>
			{FIELDS.map(field => (
				<FormText
					key={field}
					form={form}
					name={field}
					kind={KINDS[field]}
					autoComplete="off"
					label={t(`cards.fields.${field}`)}
				/>
			))}
		</FormBody>
	)
}

export function NewCardScreen(): ReactNode {
	const form = useApiForm({
		schema: cardFields,
		defaultValues: fieldsOf(),
		save: async fields => replaceScreen("Card", { cardId: (await createCard(fields)).id })
	})

	return (
		<ScrollScreen>
			<CardFieldList form={form} />
		</ScrollScreen>
	)
}

function EditCard({ card }: { card: Card }): ReactNode {
	const form = useEditForm({
		schema: cardFields,
		saved: card,
		fields: FIELDS,
		draftOf: fieldsOf,
		labelOf: field => t(`cards.fields.${field}`),
		proposedIn: ({ proposed }) => proposed,
		send: body => updateCard(card.id, body),
		onSaved() {
			showToast(t("common.saved"))
			goBack()
		}
	})

	return (
		<CardLayout card={card}>
			<CardFieldList
				form={form}
				isUnsaved={card.isDraft}
			/>
		</CardLayout>
	)
}

export function EditCardScreen({ route }: ScreenProps<"EditCard">): ReactNode {
	return <Loaded query={useCard(route.params.cardId)}>{card => <EditCard card={card} />}</Loaded>
}
