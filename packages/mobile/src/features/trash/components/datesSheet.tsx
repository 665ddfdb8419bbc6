import { plainDate } from "@bcs/shared/api/common"
import { dateInJapan } from "@bcs/shared/rules/japanTime"
import type { ReactNode } from "react"
import { z } from "zod"
import { t } from "@/lib/i18n/i18n"
import { FormText } from "@/ui/form/fields"
import { FormSheet } from "@/ui/form/formScreen"
import { useApiForm } from "@/ui/form/useApiForm"
import { type Close, openOverlay } from "@/ui/overlay/overlay.store"

const dates = z
	.object({ dateFrom: plainDate, dateTo: plainDate })
	.transform(({ dateFrom, dateTo }) => (dateFrom <= dateTo ? { dateFrom, dateTo } : { dateFrom: dateTo, dateTo: dateFrom }))

type Dates = z.infer<typeof dates>

export function askForDates(initial: Partial<Dates> = {}): Promise<Dates | undefined> {
	return openOverlay<Dates>(close => (
		<DatesSheet
			initial={initial}
			close={close}
		/>
	))
}

function DatesSheet({ initial, close }: { initial: Partial<Dates>; close: Close<Dates> }): ReactNode {
	const today = dateInJapan(new Date())

	const form = useApiForm({
		schema: dates,
		defaultValues: { dateFrom: initial.dateFrom ?? today, dateTo: initial.dateTo ?? today },
		save: async values => close(values)
	})

	return (
		<FormSheet
			form={form}
			title={t("trash.filter.when")}
			submitLabel={t("common.search")}
			onClose={() => close()}
		>
			{(["dateFrom", "dateTo"] as const).map(name => (
				<FormText
					key={name}
					form={form}
					name={name}
					as="date"
					label={t(`trash.filter.${name}`)}
				/>
			))}
		</FormSheet>
	)
}
