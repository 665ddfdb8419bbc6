import type { ReactNode } from "react"
import { View } from "react-native"
import { errorText } from "@/lib/api/errorText"
import type { PagedItems } from "@/lib/api/queries"
import { t } from "@/lib/i18n/i18n"
import { Spinner } from "@/ui/display/spinner"
import { Text } from "@/ui/display/text"
import { Notice } from "@/ui/feedback/notice"
import { SectionTitle } from "@/ui/lists/facts"

type Props<Item> = { title: string; list: PagedItems<Item>; none: string; renderItem: (item: Item) => ReactNode }

/** A short list under a heading, which loads and fails by itself. */
export function Section<Item>({ title, list: { items, error, refetch }, none, renderItem }: Props<Item>): ReactNode {
	return (
		<View className="gap-1">
			<SectionTitle title={title} />
			{!items &&
				(error ? (
					<Notice
						kind="warning"
						message={errorText(error)}
						action={{ label: t("common.retry"), onPress: refetch }}
					/>
				) : (
					<Spinner />
				))}
			{items?.length === 0 && (
				<Text
					variant="small"
					tone="muted"
				>
					{none}
				</Text>
			)}
			<View className="-mx-4">{items?.map(renderItem)}</View>
		</View>
	)
}
