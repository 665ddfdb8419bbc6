import { allows, type Level } from "@bcs/shared/rules/rights"
import { useConnection } from "@/lib/api/connection.store"
import { t } from "@/lib/i18n/i18n"
import type { IconName } from "@/ui/display/icon"

export type Needs = {
	online?: boolean
	/** The level that the action needs, and the one the member holds. */
	level?: Level
	held?: Level
}

/** A control whose `needs` are not met is greyed out, and says why when pressed. */
export type Availability = { needs?: Needs; blockedBecause?: string | false }

/** An entry of a menu, a header button, or the one action of an empty screen. */
export type Action = Availability & {
	label: string
	icon?: IconName
	onPress: () => unknown
	destructive?: boolean
	checked?: boolean
}

/** `false` and `undefined` are skipped, so that an entry can be written as `condition && { … }`. */
export type Entries<Entry> = (Entry | false | null | undefined)[]

export function needsEdit(held: Level | undefined): Needs {
	return { online: true, level: "edit", held }
}

export function useWhyUnavailable({ needs, blockedBecause }: Availability): string | null {
	const lacksConnection = useConnection(state => needs?.online === true && !state.online)

	if (lacksConnection) {
		return t("common.needsConnection")
	}

	if (needs?.level && !allows(needs.held ?? "none", needs.level)) {
		return t(`common.needsLevel.${needs.level}`)
	}

	return blockedBecause || null
}
