import { type ReactNode, type Ref, useState } from "react"
import { TextInput, type TextInputProps } from "react-native"
import { t } from "@/lib/i18n/i18n"
import { IconButton } from "@/ui/controls/button"
import { FieldFrame, type FieldText } from "@/ui/form/fieldFrame"
import { classes, useColor } from "@/ui/theme"

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const

const KINDS = {
	text: {},
	code: VERBATIM,
	email: { ...VERBATIM, inputMode: "email", autoComplete: "email" },
	url: { ...VERBATIM, inputMode: "url" },
	phone: { inputMode: "tel" },
	number: { inputMode: "numeric" },
	password: { ...VERBATIM, autoComplete: "current-password" },
	newPassword: { ...VERBATIM, autoComplete: "new-password" }
} satisfies Record<string, TextInputProps>

export type TextFieldProps = FieldText &
	Omit<TextInputProps, "onChange" | "onChangeText" | "value"> & {
		value: string
		onChange: (text: string) => void
		/** Chooses the keypad, the autofill and the hiding of a password. */
		kind?: keyof typeof KINDS
		/** A unit or a button at the end of the box. */
		trailing?: ReactNode
		ref?: Ref<TextInput>
	}

export function TextField({ label, hint, error, className, kind = "text", trailing, onChange, ...input }: TextFieldProps): ReactNode {
	const [focused, setFocused] = useState(false)
	const [revealed, setRevealed] = useState(false)
	const muted = useColor("muted")
	const isPassword = kind === "password" || kind === "newPassword"

	return (
		<FieldFrame
			label={label}
			hint={hint}
			error={error}
			className={className}
			focused={focused}
		>
			<TextInput
				{...KINDS[kind]}
				{...input}
				aria-label={label}
				aria-invalid={error !== undefined}
				accessibilityHint={error ?? hint}
				secureTextEntry={isPassword && !revealed}
				placeholderTextColor={muted}
				textAlignVertical={input.multiline ? "top" : "center"}
				onChangeText={onChange}
				onFocus={event => {
					setFocused(true)
					input.onFocus?.(event)
				}}
				onBlur={event => {
					setFocused(false)
					input.onBlur?.(event)
				}}
				className={classes(
					"min-w-0 flex-1 rounded-2xl px-3 py-3 text-[16px] text-ink web:outline-none",
					input.multiline && "min-h-28",
					input.readOnly && "opacity-70"
				)}
			/>
			{isPassword && (
				<IconButton
					icon={revealed ? "eye-off-outline" : "eye-outline"}
					tone="muted"
					label={t(revealed ? "common.hidePassword" : "common.showPassword")}
					onPress={() => setRevealed(!revealed)}
				/>
			)}
			{trailing}
		</FieldFrame>
	)
}
