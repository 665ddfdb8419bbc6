import { type ReactNode, useEffect, useState } from "react"
import { useFormState } from "react-hook-form"
import { View } from "react-native"
import type { VoucherEditor } from "@/features/vouchers/hooks/useVoucherEditor"
import { isEditable } from "@/features/vouchers/list/checking"
import { voucherMenu } from "@/features/vouchers/voucherMenu"
import { useIsPreviewSettled } from "@/lib/api/previews"
import { t } from "@/lib/i18n/i18n"
import { useMe } from "@/lib/session/me"
import { Button, IconButton } from "@/ui/controls/button"
import { useKeys } from "@/ui/controls/useKeys"
import { Text } from "@/ui/display/text"
import { FormError } from "@/ui/form/submit"
import { openMenu } from "@/ui/overlay/menu"
import { BottomBar } from "@/ui/screen/bottomBar"
import { useWideLayout } from "@/ui/theme"

type Props = {
	editor: VoucherEditor
	onNext: () => void
	/** Whether the form holds typing. In a narrow window the answer stands until the voucher is closed. */
	onEdited: (isEdited: boolean) => void
}

/** Longer than lies between the two presses of a doubled key, and shorter than anyone needs to read a voucher. */
const MIN_LOOK_MS = 300

const KEYS = ["move", "accept", "edit", "leave", "select"] as const

/** When this state of the voucher had been on screen long enough to be accepted, by `performance.now()`. */
function useSeenAt({ voucher: { revision, currentVersionId, mime } }: VoucherEditor): number | undefined {
	const hasPicture = useIsPreviewSettled(currentVersionId, mime)
	const [seen, setSeen] = useState<{ revision: number; at: number }>()

	useEffect(() => {
		const timer = hasPicture ? setTimeout(() => setSeen({ revision, at: performance.now() }), MIN_LOOK_MS) : undefined

		return () => clearTimeout(timer)
	}, [hasPicture, revision])

	return seen?.revision === revision ? seen.at : undefined
}

/** Under the form beside the table. One press confirms the voucher and, for accounting, checks it. */
export function AcceptBar({ editor, onNext, onEdited }: Props): ReactNode {
	const { form, voucher, availability, isDirty, saveAndNext, focus } = editor
	const { isSubmitting } = useFormState({ control: form.control })
	const { mayCheckVouchers } = useMe()
	const wide = useWideLayout()
	const seenAt = useSeenAt(editor)
	const editable = isEditable(voucher)
	const checks = editable && mayCheckVouchers && (isDirty || !voucher.checked)
	const saves = editable && (isDirty || !voucher.confirmed)
	const label = t(checks ? "monthEnd.checkAndNext" : saves ? "vouchers.saveAndNext" : "monthEnd.next")

	useEffect(() => void (wide && onEdited(isDirty)), [wide, isDirty, onEdited])
	useEffect(() => () => onEdited(false), [onEdited])

	function accept(pressedAt: number): unknown {
		if (!editable) {
			return onNext()
		}

		return seenAt !== undefined && pressedAt >= seenAt && !isSubmitting && saveAndNext()
	}

	useKeys(({ key, on, repeat, at }) => {
		if (key === "Enter" && on === "page") {
			return () => repeat || accept(at)
		}

		return key === "e" && on !== "field" && focus
	})

	return (
		<BottomBar>
			<FormError form={form} />
			<View
				role="group"
				aria-label={voucher.name}
				aria-busy={seenAt === undefined}
				className="flex-row items-center gap-2"
			>
				{isDirty && (
					<Button
						{...availability}
						variant="secondary"
						label={t("common.save")}
						disabled={isSubmitting}
						onPress={form.submit}
					/>
				)}
				<Button
					{...((checks || saves) && availability)}
					className="flex-1"
					label={label}
					busy={isSubmitting}
					onPress={() => accept(performance.now())}
				/>
				<IconButton
					icon="ellipsis-horizontal"
					label={t("common.actionsFor", { name: voucher.name })}
					onPress={() => openMenu(voucher.name, voucherMenu(voucher, onNext))}
				/>
			</View>
			<View className="flex-row flex-wrap justify-center gap-x-3">
				{KEYS.filter(key => key !== "select" || mayCheckVouchers).map(key => (
					<Text
						key={key}
						variant="caption"
						tone="muted"
					>
						{t(`monthEnd.keys.${key}`)}
					</Text>
				))}
			</View>
		</BottomBar>
	)
}
