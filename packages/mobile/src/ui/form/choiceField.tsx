import type { ReactNode } from "react"
import { t } from "@/lib/i18n/i18n"
import type { Availability } from "@/ui/controls/actions"
import { IconButton } from "@/ui/controls/button"
import { Touchable } from "@/ui/controls/touchable"
import { Icon } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"
import { FieldFrame, type FieldText } from "@/ui/form/fieldFrame"
import { openMenu } from "@/ui/overlay/menu"

type PickerFieldProps = FieldText &
	Availability & {
		text: string | undefined
		placeholder?: string
		onPress: () => unknown
		/** For an optional value: adds a cross that empties the field. */
		onClear?: () => void
	}

/** A field whose value is picked elsewhere, such as a folder or a colleague. */
export function PickerField({ text, placeholder, onPress, onClear, needs, blockedBecause, ...frame }: PickerFieldProps): ReactNode {
	const shown = text ?? placeholder ?? t("common.notSet")

	return (
		<FieldFrame {...frame}>
			<Touchable
				aria-label={`${frame.label}: ${shown}`}
				needs={needs}
				blockedBecause={blockedBecause}
				className="flex-1 flex-row items-center gap-2 px-3"
				onPress={onPress}
			>
				<Text
					tone={text === undefined ? "muted" : "ink"}
					numberOfLines={1}
					className="flex-1"
				>
					{shown}
				</Text>
				<Icon
					name="chevron-down"
					size={18}
					tone="muted"
				/>
			</Touchable>
			{onClear && text !== undefined && (
				<IconButton
					icon="close-circle"
					tone="muted"
					label={`${t("common.clear")}: ${frame.label}`}
					onPress={onClear}
				/>
			)}
		</FieldFrame>
	)
}

export type ChoiceFieldProps<Value> = Omit<PickerFieldProps, "text" | "onPress"> & {
	options: { value: Value; label: string; hint?: string }[]
	value: Value
	onChange: (value: Value) => unknown
}

export function ChoiceField<Value>({ options, value, onChange, ...field }: ChoiceFieldProps<Value>): ReactNode {
	const entries = options.map(option => ({
		label: option.label,
		hint: option.hint,
		checked: option.value === value,
		onPress: () => onChange(option.value)
	}))

	return (
		<PickerField
			{...field}
			text={entries.find(entry => entry.checked)?.label}
			onPress={() => openMenu(field.label, entries)}
		/>
	)
}
