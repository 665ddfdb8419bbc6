import { Fragment, type ReactNode, useRef } from "react"
import { ScrollView, View } from "react-native"
import { Icon } from "@/components/icon"
import { Text } from "@/components/text"
import { Touchable } from "@/components/touchable"
import { type Crumb, crumbsOf } from "@/features/files/files.query"
import { t } from "@/lib/i18n"
import { useMe } from "@/lib/me"

type Props = { path: Crumb[]; onOpen: (folderId: string) => void; trailing?: ReactNode }

export function Breadcrumbs({ path, onOpen, trailing }: Props): ReactNode {
	const { rootFolderId, organisation } = useMe()
	const crumbs = crumbsOf(path, rootFolderId)
	const scroller = useRef<ScrollView>(null)

	return (
		<View
			role="navigation"
			aria-label={t("files.location")}
			className="min-h-11 flex-row items-center pr-1"
		>
			<ScrollView
				ref={scroller}
				horizontal
				showsHorizontalScrollIndicator={false}
				contentContainerClassName="items-center px-3"
				onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
			>
				{crumbs.map(({ id, name }, index) =>
					index === crumbs.length - 1 ? (
						<Text
							key={id}
							variant="label"
							tone="muted"
							numberOfLines={1}
							className="px-1"
							style={{ maxWidth: index === 0 ? 240 : 160 }}
						>
							{index === 0 ? organisation.name : name}
						</Text>
					) : (
						<Fragment key={id}>
							<Touchable
								className="items-center justify-center px-1"
								onPress={() => onOpen(id)}
							>
								<Text
									variant="label"
									tone="action"
									numberOfLines={1}
									style={{ maxWidth: 140 }}
								>
									{name}
								</Text>
							</Touchable>
							<Icon
								name="chevron-forward"
								size={14}
								tone="muted"
							/>
						</Fragment>
					)
				)}
			</ScrollView>
			{trailing}
		</View>
	)
}
