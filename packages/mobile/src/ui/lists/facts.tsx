import { compact } from "es-toolkit/array/compact"
import type { ReactNode } from "react"
import { View } from "react-native"
import type { Entries } from "@/ui/controls/actions"
import { Touchable } from "@/ui/controls/touchable"
import { Text } from "@/ui/display/text"

export type Fact = { label: string; value: string | null | undefined; onPress?: () => unknown }

/** Label and value lines. A line without a value is left out. */
export function Facts({ facts }: { facts: Entries<Fact> }): ReactNode {
	return (
		<View>
			{compact(facts)
				.filter(fact => fact.value)
				.map(({ label, value, onPress }) => (
					<View
						key={label}
						className="min-h-11 flex-row items-center gap-4 border-b border-separator/60"
					>
						<Text
							variant="small"
							tone="muted"
							className="max-w-1/2 py-2"
						>
							{label}
						</Text>
						{onPress ? (
							<Touchable
								className="flex-1 justify-center"
								onPress={onPress}
							>
								<Text
									variant="small"
									tone="action"
									className="py-2 text-right"
								>
									{value}
								</Text>
							</Touchable>
						) : (
							<Text
								selectable
								variant="small"
								className="flex-1 py-2 text-right"
							>
								{value}
							</Text>
						)}
					</View>
				))}
		</View>
	)
}

export function SectionTitle({ title }: { title: string }): ReactNode {
	return (
		<Text
			role="heading"
			variant="heading"
			className="pt-2"
		>
			{title}
		</Text>
	)
}
