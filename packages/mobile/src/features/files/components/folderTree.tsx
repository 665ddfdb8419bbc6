import { withVisibleSpaces } from "@bcs/shared/rules/names"
import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { create } from "zustand"
import { type Crumb, useFolder, useSubfolders } from "@/features/browse/browse.queries"
import { t } from "@/lib/i18n/i18n"
import { useMe } from "@/lib/session/me"
import { Button, IconButton } from "@/ui/controls/button"
import { Touchable } from "@/ui/controls/touchable"
import { Icon } from "@/ui/display/icon"
import { ItemIcon } from "@/ui/display/itemIcon"
import { Spinner } from "@/ui/display/spinner"
import { Text } from "@/ui/display/text"
import { classes } from "@/ui/theme"

type TreeProps = { currentId: string; onOpen: (folderId: string) => void }
type BranchProps = TreeProps & { folder: Crumb; depth: number; aboveCurrent: string[] }

const INDENT = 14
const DEEPEST_INDENT = 8

/** Branches that the member opened or closed. The others are open on the way to the current folder. */
const useUnfolded = create<Record<string, boolean>>(() => ({}))

export function FolderTree(props: TreeProps): ReactNode {
	const { rootFolderId } = useMe()
	const path = useFolder(props.currentId).data?.path ?? []

	return (
		<ScrollView
			role="navigation"
			aria-label={t("files.tree")}
			contentContainerClassName="p-2"
		>
			<Branch
				{...props}
				folder={{ id: rootFolderId, name: t("files.title") }}
				depth={0}
				aboveCurrent={[rootFolderId, ...path.map(({ id }) => id)]}
			/>
		</ScrollView>
	)
}

/** On a phone the tree opens in a sheet. */
export function TreeButton({ onPress }: { onPress: () => unknown }): ReactNode {
	return (
		<Touchable
			aria-label={t("files.tree")}
			className="flex-row items-center gap-1 px-3"
			onPress={onPress}
		>
			<Icon
				name="list-outline"
				size={18}
				tone="action"
			/>
			<Text
				variant="label"
				tone="action"
			>
				{t("files.treeShort")}
			</Text>
		</Touchable>
	)
}

function Branch(props: BranchProps): ReactNode {
	const { folder, depth, currentId, aboveCurrent, onOpen } = props
	const unfolded = useUnfolded(state => state[folder.id]) ?? aboveCurrent.includes(folder.id)
	const isCurrent = folder.id === currentId

	return (
		<>
			<View
				className={classes("flex-row items-center rounded-2xl", isCurrent && "bg-field")}
				style={{ paddingLeft: Math.min(depth, DEEPEST_INDENT) * INDENT }}
			>
				<IconButton
					icon={unfolded ? "chevron-down" : "chevron-forward"}
					tone="muted"
					label={t(unfolded ? "files.fold" : "files.unfold", { name: folder.name })}
					onPress={() => useUnfolded.setState({ [folder.id]: !unfolded })}
				/>
				<Touchable
					aria-current={isCurrent}
					className="flex-1 flex-row items-center gap-2 pr-2"
					onPress={() => onOpen(folder.id)}
				>
					<ItemIcon
						kind="folder"
						name={folder.name}
						size={20}
					/>
					<Text
						variant={isCurrent ? "label" : "small"}
						numberOfLines={1}
						className="flex-1"
					>
						{withVisibleSpaces(folder.name)}
					</Text>
				</Touchable>
			</View>
			{unfolded && <Subfolders {...props} />}
		</>
	)
}

function Subfolders(props: BranchProps): ReactNode {
	const { items, error, hasMore, loadMore, refetch } = useSubfolders(props.folder.id)

	if (!items) {
		return error ? (
			<Button
				variant="plain"
				label={t("common.retry")}
				onPress={refetch}
			/>
		) : (
			<Spinner />
		)
	}

	return (
		<>
			{items.map(folder => (
				<Branch
					{...props}
					key={folder.id}
					folder={folder}
					depth={props.depth + 1}
				/>
			))}
			{hasMore && (
				<Button
					variant="plain"
					label={t("files.showMore")}
					onPress={loadMore}
				/>
			)}
		</>
	)
}
