import { cardFields, type Card, type CardFields } from "@bcs/shared/api/cards"
import { mapValues } from "es-toolkit/object/mapValues"
import { useEffect, type ReactNode } from "react"
import { useFormState } from "react-hook-form"
import { createCard, updateCard, useCard } from "@/features/cards/cards.queries"
import { CardLayout } from "@/features/cards/components/cardLayout"
import { showToast } from "@/lib/device/toast"
import { t } from "@/lib/i18n/i18n"
import { goBack, replaceScreen, type ScreenProps } from "@/lib/navigation"
import { Loaded } from "@/ui/feedback/loaded"
import { FormText } from "@/ui/form/fields"
import { FormBody } from "@/ui/form/formScreen"
import { useApiForm } from "@/ui/form/useApiForm"
import { ScrollScreen } from "@/ui/screen/scrollScreen"

const KINDS: Partial<Record<keyof CardFields, "email" | "phone">> = { email: "email", phone: "phone" }

function fieldsOf(card: Card | undefined): CardFields {
	return mapValues(cardFields.shape, (_schema, field) => card?.[field] ?? "")
}

function CardForm({ card, save }: { card?: Card; save: (fields: CardFields) => Promise<unknown> }): ReactNode {
	const form = useApiForm({ schema: cardFields, defaultValues: fieldsOf(card), save })
	const { reset, control } = form

	// The form tracks which fields were typed in only while something reads that.
	void useFormState({ control }).dirtyFields

	// Recognition's result fills the fields that the member has not touched.
	useEffect(() => reset(fieldsOf(card), { keepDirtyValues: true, keepErrors: true }), [card, reset])

	return (
		<FormBody form={form}>
			{cardFields.keyof().options.map(field => (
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
	return (
		<ScrollScreen>
			<CardForm save={async fields => replaceScreen("Card", { cardId: (await createCard(fields)).id })} />
		</ScrollScreen>
	)
}

export function EditCardScreen({ route }: ScreenProps<"EditCard">): ReactNode {
	const { cardId } = route.params

	async function save(fields: CardFields): Promise<void> {
		await updateCard(cardId, fields)
		showToast(t("common.saved"))
		goBack()
	}

	return (
		<Loaded query={useCard(cardId)}>
			{card => (
				<CardLayout card={card}>
					<CardForm
						card={card}
						save={save}
					/>
				</CardLayout>
			)}
		</Loaded>
	)
}
