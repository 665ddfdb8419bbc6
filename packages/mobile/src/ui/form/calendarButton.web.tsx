import { type ReactNode, useRef } from "react"
import { View } from "react-native"
import { t } from "@/lib/i18n/i18n"
import { IconButton } from "@/ui/controls/button"
import type { CalendarButtonProps } from "@/ui/form/calendarButton"

export function CalendarButton({ mode, value, onChange }: CalendarButtonProps): ReactNode {
	const input = useRef<HTMLInputElement>(null)

	return (
		<View>
			<input
				ref={input}
				aria-hidden
				tabIndex={-1}
				type={mode}
				value={value ?? ""}
				onChange={event => onChange(event.target.value)}
				className="pointer-events-none absolute inset-0 w-full opacity-0 scheme-light-dark"
			/>
			<IconButton
				icon={mode === "date" ? "calendar-outline" : "time-outline"}
				tone="muted"
				label={t(`common.pick.${mode}`)}
				onPress={() => input.current?.showPicker()}
			/>
		</View>
	)
}
