import { Fragment, type ReactNode } from "react"
import { View } from "react-native"
import { type Crumb, crumbsOf } from "@/features/browse/browse.queries"
import { t } from "@/lib/i18n/i18n"
import { useMe } from "@/lib/session/me"
import { Touchable } from "@/ui/controls/touchable"
import { Icon } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"
import { Trail } from "@/ui/display/trail"
import { useWideLayout } from "@/ui/theme"

type Props = { path: Crumb[]; onOpen: (folderId: string) => void; trailing?: ReactNode }

export function Breadcrumbs({ path, onOpen, trailing }: Props): ReactNode {
	const { rootFolderId, organisation } = useMe()
	const crumbs = crumbsOf(path, rootFolderId)
	const room = useWideLayout() ? 3 : 1

	return (
		<View
			role="navigation"
			aria-label={t("files.location")}
			className="min-h-11 flex-row items-center pr-1"
		>
			<Trail>
				{crumbs.map(({ id, name }, index) =>
					index === crumbs.length - 1 ? (
						<Text
							key={id}
							variant="label"
							tone="muted"
							numberOfLines={1}
							className="px-1"
							style={{ maxWidth: room * (index === 0 ? 240 : 160) }}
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
									style={{ maxWidth: room * 140 }}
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
			</Trail>
			{trailing}
		</View>
	)
}
