import type { VoucherDetail } from "@bcs/shared/api/vouchers"
import { type ReactNode, type Ref, useImperativeHandle } from "react"
import { useWindowDimensions, View } from "react-native"
import { ReadingDifferences } from "@/features/vouchers/components/readingDifferences"
import { KeyFields, OtherFields } from "@/features/vouchers/components/voucherFields"
import { VoucherNotices } from "@/features/vouchers/components/voucherNotices"
import { VoucherRecord } from "@/features/vouchers/components/voucherRecord"
import { useVoucherEditor, type VoucherEditor } from "@/features/vouchers/hooks/useVoucherEditor"
import { useVoucher } from "@/features/vouchers/vouchers.queries"
import { Loaded } from "@/ui/feedback/loaded"
import { VersionPreview } from "@/ui/preview/versionPreview"
import { ScrollScreen } from "@/ui/screen/scrollScreen"

/** Of the window's height. It leaves room for the date, the counterparty and the amount above the Save bar. */
const PICTURE_SHARE = 0.31

type Props = {
	/** Beside the form, where there are about 700 points for the two. Otherwise the picture is above it. */
	pictureBeside: boolean
	/** Follows "Save and next", unless the save raised a warning that the member should read first. */
	onSaved: (saved: VoucherDetail) => unknown
	/** Stays in view under the form, as `SaveBar` does. */
	bar: (editor: VoucherEditor) => ReactNode
	ref?: Ref<VoucherEditor>
}

function LoadedPane({ voucher, pictureBeside, onSaved, bar, ref }: Props & { voucher: VoucherDetail }): ReactNode {
	const editor = useVoucherEditor(voucher, onSaved)
	const { height } = useWindowDimensions()
	const picture = (
		<VersionPreview
			versionId={voucher.currentVersionId}
			mime={voucher.mime}
			name={voucher.name}
		/>
	)

	useImperativeHandle(ref, () => editor)

	return (
		<View className="flex-1 flex-row">
			{pictureBeside && <View className="flex-1 pt-3 pb-4 pl-4">{picture}</View>}
			<View className={pictureBeside ? "w-1/2 max-w-110" : "flex-1"}>
				<ScrollScreen>
					{!pictureBeside && <View style={{ height: height * PICTURE_SHARE }}>{picture}</View>}
					<KeyFields {...editor} />
					<ReadingDifferences {...editor} />
					<VoucherNotices voucher={voucher} />
					<OtherFields {...editor} />
					<VoucherRecord voucher={voucher} />
				</ScrollScreen>
				{!voucher.deleted && bar(editor)}
			</View>
		</View>
	)
}

/** One voucher's picture and form. Fills its parent. */
export function VoucherPane({ voucherId, ...props }: Props & { voucherId: string }): ReactNode {
	return (
		<Loaded
			key={voucherId}
			query={useVoucher(voucherId)}
		>
			{voucher => (
				<LoadedPane
					{...props}
					voucher={voucher}
				/>
			)}
		</Loaded>
	)
}
