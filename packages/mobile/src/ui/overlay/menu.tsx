import { compact } from "es-toolkit/array/compact"
import { sortBy } from "es-toolkit/array/sortBy"
import { View } from "react-native"
import type { Action, Entries } from "@/ui/controls/actions"
import { Touchable } from "@/ui/controls/touchable"
import { Icon } from "@/ui/display/icon"
import { LabelWithHint } from "@/ui/display/labelWithHint"
import { openOverlay } from "@/ui/overlay/overlay.store"
import { Sheet } from "@/ui/overlay/sheet"

export type MenuEntry = Action & { hint?: string }

/** Destructive entries go last, in red. */
export function openMenu(title: string, entries: Entries<MenuEntry>): void {
	const ordered = sortBy(compact(entries), [entry => Number(entry.destructive ?? false)])

	void openOverlay(close => (
		<Sheet
			title={title}
			onClose={close}
		>
			<View
				role="menu"
				aria-label={title}
			>
				{ordered.map(({ label, hint, icon, destructive, checked, onPress, ...availability }, index) => (
					<Touchable
						{...availability}
						key={`${index}-${label}`}
						role="menuitem"
						accessibilityState={{ selected: checked }}
						aria-current={checked}
						className="flex-row items-center gap-4 px-4 py-3 web:hover:bg-field"
						onPress={() => {
							close()
							// In the same tick as the press: a browser opens its file picker only then.
							onPress()
						}}
					>
						{icon && (
							<Icon
								name={icon}
								tone={destructive ? "danger" : "ink"}
							/>
						)}
						<LabelWithHint
							label={label}
							hint={hint}
							destructive={destructive}
							className="flex-1"
						/>
						{checked && (
							<Icon
								name="checkmark"
								tone="action"
							/>
						)}
					</Touchable>
				))}
			</View>
		</Sheet>
	))
}
