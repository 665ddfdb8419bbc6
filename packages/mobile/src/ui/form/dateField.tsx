import { parseDate } from "@bcs/shared/rules/dates"
import { type ReactNode, useState } from "react"
import { Platform } from "react-native"
import { CalendarButton } from "@/ui/form/calendarButton"
import { TextField, type TextFieldProps } from "@/ui/form/textField"

function plainDateOf(text: string): string | undefined {
	const parsed = parseDate(text)

	return "value" in parsed ? parsed.value : undefined
}

const KEYPAD = Platform.OS === "ios" ? "numbers-and-punctuation" : "default"

/** Typed in any usual spelling, or picked. `onChange` gives YYYY-MM-DD once the text reads as a date, and the text itself until then. */
export function DateField({ value, onChange, ...field }: TextFieldProps): ReactNode {
	const [typed, setTyped] = useState<string | null>(null)
	const isStillTyping = typed !== null && (plainDateOf(typed) ?? typed) === value

	return (
		<TextField
			placeholder="YYYY/MM/DD"
			{...field}
			kind="code"
			keyboardType={KEYPAD}
			value={isStillTyping ? typed : (plainDateOf(value)?.replaceAll("-", "/") ?? value)}
			onChange={text => {
				setTyped(text)
				onChange(plainDateOf(text) ?? text)
			}}
			onBlur={event => {
				setTyped(null)
				field.onBlur?.(event)
			}}
			trailing={
				!field.readOnly && (
					<CalendarButton
						mode="date"
						label={field.label}
						value={plainDateOf(value)}
						onChange={onChange}
					/>
				)
			}
		/>
	)
}

/** A time of day as HH:mm. */
export function TimeField(field: TextFieldProps): ReactNode {
	const picked = /^([01]\d|2[0-3]):[0-5]\d$/.test(field.value) ? field.value : undefined

	return (
		<TextField
			placeholder="HH:MM"
			{...field}
			kind="code"
			keyboardType={KEYPAD}
			trailing={
				<CalendarButton
					mode="time"
					label={field.label}
					value={picked}
					onChange={field.onChange}
				/>
			}
		/>
	)
}
