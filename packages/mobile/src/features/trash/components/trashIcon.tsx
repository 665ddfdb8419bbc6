import type { TrashKind } from "@bcs/shared/api/trash"
import type { ReactNode } from "react"
import { Icon } from "@/components/icon"
import { ItemIcon } from "@/components/itemIcon"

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
