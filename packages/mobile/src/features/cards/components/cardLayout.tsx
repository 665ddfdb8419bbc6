import type { Card } from "@bcs/shared/api/cards"
import type { ReactNode } from "react"
import { readCardAgain } from "@/features/cards/cards.queries"
import { t } from "@/lib/i18n/i18n"
import { Notice } from "@/ui/feedback/notice"
import { attempt } from "@/ui/overlay/dialogs"
import { VersionPreview } from "@/ui/preview/versionPreview"
import { PreviewScreen, ScrollScreen } from "@/ui/screen/scrollScreen"

/** A card's picture if it has one, the state of its recognition, and then the screen's own content. */
export function CardLayout({ card, children }: { card: Card; children: ReactNode }): ReactNode {
	if (!card.imageVersionId) {
		return <ScrollScreen>{children}</ScrollScreen>
	}

	return (
		<PreviewScreen
			preview={
				<VersionPreview
					versionId={card.imageVersionId}
					mime="image/jpeg"
					name={t("cards.card")}
				/>
			}
		>
			{card.ocrStatus === "queued" && <Notice message={t("cards.readingHint")} />}
			{card.ocrStatus === "failed" && card.personName === "" && (
				<Notice
					kind="warning"
					message={t("cards.readingFailed")}
					action={{
						label: t("common.retry"),
						needs: { online: true },
						onPress: () => attempt(() => readCardAgain(card.id))
					}}
				/>
			)}
			{children}
		</PreviewScreen>
	)
}
