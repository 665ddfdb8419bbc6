import type { ReactNode } from "react"
import { useAllGroups } from "@/features/members/members.queries"
import { errorText } from "@/lib/api/errorText"
import { t } from "@/lib/i18n/i18n"
import { ChoiceField } from "@/ui/form/choiceField"

/** The group that an invitation puts its member in, as a list of one or none. */
export function GroupField({ value, onChange }: { value: string[]; onChange: (groupIds: string[]) => void }): ReactNode {
	const { items, error } = useAllGroups()
	const groups = items?.filter(group => group.builtIn !== "everyone") ?? []

	return (
		<ChoiceField
			label={t("admin.members.group")}
			options={[{ value: "", label: t("admin.members.noGroup") }, ...groups.map(({ id, name }) => ({ value: id, label: name }))]}
			blockedBecause={!items && (error ? errorText(error) : t("common.loading"))}
			value={value[0] ?? ""}
			onChange={id => onChange(id ? [id] : [])}
		/>
	)
}
