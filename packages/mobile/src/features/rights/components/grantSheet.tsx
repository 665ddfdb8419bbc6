import { setGrantBody, type Grant } from "@bcs/shared/api/grants"
import { LEVELS } from "@bcs/shared/rules/rights"
import type { ReactNode } from "react"
import { useWatch } from "react-hook-form"
import { setGrant, useGrantEffect } from "@/features/rights/rights.queries"
import { errorText } from "@/lib/api/errorText"
import { showToast } from "@/lib/device/toast"
import { t } from "@/lib/i18n/i18n"
import { Notice } from "@/ui/feedback/notice"
import { FormChoice, FormToggle } from "@/ui/form/fields"
import { FormSheet } from "@/ui/form/formScreen"
import { saveChanges } from "@/ui/form/saveChanges"
import { useApiForm } from "@/ui/form/useApiForm"
import { openOverlay } from "@/ui/overlay/overlay.store"

type Props = {
	folderId: string
	principal: Omit<Grant, "level">
	/** What decides for them now, inherited or not. */
	currentLevel: Grant["level"] | null
	/** Whether the folder still takes grants from its parent, which this one will end. */
	endsInheritance: boolean
}

const NAMES_SHOWN = 10

export function editGrant(props: Props): Promise<unknown> {
	return openOverlay(close => (
		<GrantSheet
			{...props}
			onClose={close}
		/>
	))
}

function GrantSheet({ folderId, principal, currentLevel, endsInheritance, onClose }: Props & { onClose: () => void }): ReactNode {
	const { name, principalType, principalId } = principal

	const form = useApiForm({
		schema: setGrantBody,
		defaultValues: { principalType, principalId, level: currentLevel ?? "view", copyInherited: false },
		async save(body) {
			await saveChanges({
				before: { level: currentLevel },
				changes: { level: body.level },
				send: async ({ level, expected }) => level && setGrant(folderId, { ...body, level, expected }),
				labelOf: () => t("admin.rights.level"),
				textOf: (_field, { level }) => (level ? t(`common.levels.${level}`) : "")
			})
			showToast(t("common.saved"))
			onClose()
		}
	})

	const [level, copyInherited = false] = useWatch({ control: form.control, name: ["level", "copyInherited"] })
	const { data: effect, error } = useGrantEffect(folderId, { principalType, principalId, level, copyInherited })

	const losing = effect?.losing.map(person => person.displayName) ?? []

	return (
		<FormSheet
			form={form}
			title={name}
			onClose={onClose}
		>
			<FormChoice
				form={form}
				name="level"
				label={t("admin.rights.level")}
				options={LEVELS.map(value => ({ value, label: t(`common.levels.${value}`), hint: t(`admin.rights.levelHints.${value}`) }))}
			/>
			{endsInheritance && (
				<FormToggle
					form={form}
					name="copyInherited"
					as="checkbox"
					label={t("admin.rights.copyInherited")}
					hint={t("admin.rights.copyInheritedHint")}
				/>
			)}
			{error && (
				<Notice
					kind="warning"
					message={errorText(error)}
				/>
			)}
			{losing.length > 0 && (
				<Notice
					kind="warning"
					title={t("admin.rights.losing", { count: losing.length })}
					message={losing.slice(0, NAMES_SHOWN).join(t("audit.comma")) + (losing.length > NAMES_SHOWN ? " …" : "")}
				/>
			)}
			{effect?.outrankedBy.map(group => (
				<Notice
					key={group.principalId}
					message={t("admin.rights.outranked", { name, group: group.name, level: t(`common.levels.${group.level}`) })}
				/>
			))}
		</FormSheet>
	)
}
