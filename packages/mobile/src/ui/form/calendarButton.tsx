import { formatInJapan } from "@bcs/shared/rules/japanTime"
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { format } from "date-fns/format"
import { parse } from "date-fns/parse"
import { type ReactNode, useState } from "react"
import { Platform, View } from "react-native"
import { t, useLanguage } from "@/lib/i18n/i18n"
import { Button, IconButton } from "@/ui/controls/button"
import { type Close, openOverlay } from "@/ui/overlay/overlay.store"
import { Sheet } from "@/ui/overlay/sheet"

export type CalendarButtonProps = { mode: "date" | "time"; label: string; value: string | undefined; onChange: (value: string) => void }

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" }

// The picker works in the phone's zone. Reading and writing its wall clock keeps the date the same in any zone.
export function CalendarButton({ mode, label, value, onChange }: CalendarButtonProps): ReactNode {
	async function pick(): Promise<void> {
		const start = parse(value ?? formatInJapan(new Date(), PATTERNS[mode]), PATTERNS[mode], new Date())
		const take = (picked: Date | undefined): unknown => picked && onChange(format(picked, PATTERNS[mode]))

		if (Platform.OS === "android") {
			DateTimePickerAndroid.open({ mode, value: start, is24Hour: true, onValueChange: (_event, picked) => take(picked) })

			return
		}

		take(
			await openOverlay<Date>(close => (
				<CalendarSheet
					mode={mode}
					title={label}
					start={start}
					close={close}
				/>
			))
		)
	}

	return (
		<IconButton
			icon={mode === "date" ? "calendar-outline" : "time-outline"}
			tone="muted"
			label={t(`common.pick.${mode}`)}
			onPress={pick}
		/>
	)
}

function CalendarSheet({
	mode,
	title,
	start,
	close
}: {
	mode: "date" | "time"
	title: string
	start: Date
	close: Close<Date>
}): ReactNode {
	const [picked, setPicked] = useState(start)
	const language = useLanguage(state => state.language)

	return (
		<Sheet
			title={title}
			onClose={() => close()}
			footer={
				<Button
					label={t("common.done")}
					onPress={() => close(picked)}
				/>
			}
		>
			<View className="items-center">
				<DateTimePicker
					mode={mode}
					display={mode === "date" ? "inline" : "spinner"}
					locale={language}
					value={picked}
					onValueChange={(_event, date) => setPicked(date)}
				/>
			</View>
		</Sheet>
	)
}
