import { compact } from "es-toolkit/array/compact"
import { sortBy } from "es-toolkit/array/sortBy"
import { View } from "react-native"
import type { Action, Entries } from "@/ui/controls/actions"
import type { TapPoint } from "@/ui/controls/secondTap"
import { Touchable } from "@/ui/controls/touchable"
import { Icon } from "@/ui/display/icon"
import { LabelWithHint } from "@/ui/display/labelWithHint"
import { openOverlay } from "@/ui/overlay/overlay.store"
import { Popover } from "@/ui/overlay/popover"
import { Sheet } from "@/ui/overlay/sheet"
import { classes } from "@/ui/theme"

export type MenuEntry = Action & { hint?: string }

/** Destructive entries go last, in red. After a right-click, the menu opens `at` the pointer. */
export function openMenu(title: string, entries: Entries<MenuEntry>, at?: TapPoint): void {
	const ordered = sortBy(compact(entries), [entry => Number(entry.destructive ?? false)])

	void openOverlay(close => {
		const menu = (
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
						className={classes("flex-row items-center gap-4 px-4 web:hover:bg-field", !at && "py-3")}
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
		)

		return at ? (
			<Popover
				title={title}
				at={at}
				onClose={close}
			>
				{menu}
			</Popover>
		) : (
			<Sheet
				title={title}
				onClose={close}
			>
				{menu}
			</Sheet>
		)
	})
}
