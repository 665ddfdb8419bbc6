import { plainDate } from "@bcs/shared/api/common"
import { dateInJapan, startOfJapanDay } from "@bcs/shared/rules/japanTime"
import { minutesIntoDay } from "@bcs/shared/rules/restoration"
import { addMinutes } from "date-fns/addMinutes"
import { uniqBy } from "es-toolkit/array/uniqBy"
import type { ReactNode } from "react"
import { z } from "zod"
import { useRewindableDevices } from "@/features/rewind/rewind.queries"
import { errorText } from "@/lib/api/errorText"
import { t } from "@/lib/i18n/i18n"
import { useMe } from "@/lib/session/me"
import { LoadingState } from "@/ui/display/spinner"
import { ChoiceField } from "@/ui/form/choiceField"
import { FormChoice, FormText, useField } from "@/ui/form/fields"
import { FormSheet } from "@/ui/form/formScreen"
import { useApiForm } from "@/ui/form/useApiForm"
import { type Close, openOverlay } from "@/ui/overlay/overlay.store"

type Moment = { at: string; userId?: string; deviceId?: string }

/** `everyone` offers to rewind all changes, which takes manage. */
type Choices = { folderId: string; everyone: boolean }

const moment = z
	.object({ date: plainDate, time: minutesIntoDay, userId: z.string(), deviceId: z.string() })
	.transform(({ date, time, userId, deviceId }): Moment => ({
		at: addMinutes(startOfJapanDay(date), time).toISOString(),
		...(userId && { userId }),
		...(deviceId && { deviceId })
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

function MomentSheet({ folderId, everyone, close }: Choices & { close: Close<Moment> }): ReactNode {
	const { user } = useMe()
	const { data, error, isPending } = useRewindableDevices(folderId)
	const devices = data?.items ?? []

	const form = useApiForm({
		schema: moment,
		defaultValues: { date: dateInJapan(new Date()), time: "", userId: everyone ? "" : user.id, deviceId: "" },
		save: async values => close(values)
	})

	const member = useField(form, "userId")
	const device = useField(form, "deviceId")
	const people = uniqBy([user, ...devices.map(each => each.user)], person => person.id)

	function chooseMember(userId: string): void {
		member.onChange(userId)
		device.onChange("")
	}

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
			{isPending ? (
				<LoadingState />
			) : (
				<ChoiceField
					label={t("trash.rewind.whose")}
					error={error ? errorText(error) : undefined}
					options={[
						...(everyone ? [{ value: "", label: t("trash.rewind.scope.everyone") }] : []),
						...people.map(person => ({ value: person.id, label: person.displayName }))
					]}
					value={member.value}
					onChange={chooseMember}
				/>
			)}
			{member.value !== "" && (
				<FormChoice
					form={form}
					name="deviceId"
					label={t("trash.rewind.whichDevice")}
					options={[
						{ value: "", label: t("trash.rewind.anyDevice") },
						...devices.filter(each => each.user.id === member.value).map(({ id, name }) => ({ value: id, label: name }))
					]}
				/>
			)}
		</FormSheet>
	)
}
