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
import { useApiForm } from "@/ui/form/useApiForm"
import { openOverlay } from "@/ui/overlay/overlay.store"

type Props = {
	folderId: string
	grant: Grant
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

function GrantSheet({ folderId, grant, endsInheritance, onClose }: Props & { onClose: () => void }): ReactNode {
	const { name, ...initial } = grant

	const form = useApiForm({
		schema: setGrantBody,
		defaultValues: { ...initial, copyInherited: false },
		async save(body) {
			await setGrant(folderId, body)
			showToast(t("common.saved"))
			onClose()
		}
	})

	const [level, copyInherited = false] = useWatch({ control: form.control, name: ["level", "copyInherited"] })
	const { data: effect, error } = useGrantEffect(folderId, { ...initial, level, copyInherited })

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
