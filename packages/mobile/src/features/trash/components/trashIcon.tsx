import type { TrashKind } from "@bcs/shared/api/trash"
import type { ReactNode } from "react"
import { Icon } from "@/ui/display/icon"
import { ItemIcon } from "@/ui/display/itemIcon"

export function TrashIcon({ item: { kind, name } }: { item: { kind: TrashKind; name: string } }): ReactNode {
	return kind === "card" ? (
		<Icon
			name="id-card-outline"
			size={30}
			tone="muted"
		/>
	) : (
		<ItemIcon
			kind={kind}
			name={name}
		/>
	)
}
