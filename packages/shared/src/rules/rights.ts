/** From least to most. The database stores a level as its place in this list. */
export const LEVELS = ["none", "view", "edit", "manage"] as const

export type Level = (typeof LEVELS)[number]

export function rankOf(level: Level): number {
	return LEVELS.indexOf(level)
}

export function levelOf(rank: number): Level {
	return LEVELS[rank] ?? "none"
}

export function allows(held: Level, needed: Level): boolean {
	return rankOf(held) >= rankOf(needed)
}

/** Why a member who has edit on an item may still not move or delete it. It comes as the `reason` of `forbidden`. */
export const FORBIDDEN_REASONS = ["changes_who_sees", "subfolder_not_editable"] as const
