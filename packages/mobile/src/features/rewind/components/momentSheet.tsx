import { type Person, plainDate } from "@bcs/shared/api/common"
import { dateInJapan, startOfJapanDay } from "@bcs/shared/rules/japanTime"
import { minutesIntoDay } from "@bcs/shared/rules/restoration"
import { addMinutes } from "date-fns/addMinutes"
import type { ReactNode } from "react"
import { z } from "zod"
import { t } from "@/lib/i18n/i18n"
import { FormChoice, FormText } from "@/ui/form/fields"
import { FormSheet } from "@/ui/form/formScreen"
import { useApiForm } from "@/ui/form/useApiForm"
import { type Close, openOverlay } from "@/ui/overlay/overlay.store"

type Moment = { at: string; userId?: string }

/** `everyone` offers to rewind all changes, which takes manage. */
type Choices = { people: Person[]; everyone: boolean }

const moment = z
	.object({ date: plainDate, time: minutesIntoDay, userId: z.string() })
	.transform(({ date, time, userId }): Moment => ({
		at: addMinutes(startOfJapanDay(date), time).toISOString(),
		...(userId && { userId })
	}))
	.refine(({ at }) => new Date(at) <= new Date(), { path: ["time"], error: "moment_in_future" })

export function askForMoment(choices: Choices): Promise<Moment | undefined> {
	return openOverlay<Moment>(close => (
		<MomentSheet
			{...choices}
			close={close}
		/>
	))
}

function MomentSheet({ people, everyone, close }: Choices & { close: Close<Moment> }): ReactNode {
	const options = [
		...(everyone ? [{ value: "", label: t("trash.rewind.scope.everyone") }] : []),
		...people.map(person => ({ value: person.id, label: person.displayName }))
	]

	const form = useApiForm({
		schema: moment,
		defaultValues: { date: dateInJapan(new Date()), time: "", userId: options[0]?.value },
		save: async values => close(values)
	})

	return (
		<FormSheet
			form={form}
			title={t("trash.rewind.chooseMoment")}
			submitLabel={t("trash.rewind.showChanges")}
			onClose={() => close()}
		>
			<FormText
				form={form}
				name="date"
				as="date"
				label={t("trash.rewind.date")}
			/>
			<FormText
				form={form}
				name="time"
				as="time"
				label={t("trash.rewind.time")}
			/>
			<FormChoice
				form={form}
				name="userId"
				label={t("trash.rewind.whose")}
				options={options}
			/>
		</FormSheet>
	)
}
