import type { RecoveryCodes } from "@bcs/shared/api/networks"
import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useMutation } from "@tanstack/react-query"
import { type ReactNode, useState } from "react"
import { Platform, View } from "react-native"
import { renewRecoveryCodes, useEnforcement } from "@/features/networks/networks.queries"
import { copyText } from "@/lib/device/clipboard"
import { t } from "@/lib/i18n/i18n"
import { goBack } from "@/lib/navigation"
import { Button } from "@/ui/controls/button"
import { Text } from "@/ui/display/text"
import { Loaded } from "@/ui/feedback/loaded"
import { Notice } from "@/ui/feedback/notice"
import { attempt, confirm } from "@/ui/overlay/dialogs"
import { ScrollScreen } from "@/ui/screen/scrollScreen"

const MONOSPACE = { fontFamily: Platform.OS === "ios" ? "Menlo" : "monospace" }

function NewCodes({ codes }: RecoveryCodes): ReactNode {
	const navigation = useNavigation()

	usePreventRemove(true, async ({ data }) => {
		const question = { title: t("networks.codes.keptTitle"), message: t("networks.codes.keptMessage") }

		if (await confirm({ ...question, confirmLabel: t("networks.codes.kept"), cancelLabel: t("networks.codes.notYet") })) {
			navigation.dispatch(data.action)
		}
	})

	return (
		<>
			<Notice
				kind="warning"
				title={t("networks.codes.onceTitle")}
				message={t("networks.codes.once")}
			/>
			<View className="items-center rounded-3xl bg-card p-4">
				<Text
					selectable
					className="leading-8"
					style={MONOSPACE}
				>
					{codes.join("\n")}
				</Text>
			</View>
			<Button
				variant="secondary"
				icon="copy-outline"
				label={t("common.copy")}
				onPress={() => copyText(codes.join("\n"))}
			/>
			<Button
				label={t("common.done")}
				onPress={goBack}
			/>
		</>
	)
}

export function RecoveryCodesScreen(): ReactNode {
	const enforcement = useEnforcement()
	const [codes, setCodes] = useState<string[]>()

	const { mutate, isPending } = useMutation({
		mutationFn: async (replacesSome: boolean) => {
			const question = { title: t("networks.codes.renewTitle"), message: t("networks.codes.renewMessage") }

			if (!replacesSome || (await confirm({ ...question, confirmLabel: t("networks.codes.renew") }))) {
				await attempt(async () => setCodes((await renewRecoveryCodes()).codes))
			}
		}
	})

	return (
		<ScrollScreen>
			{codes ? (
				<NewCodes codes={codes} />
			) : (
				<Loaded query={enforcement}>
					{({ recoveryCodesLeft: count }) => (
						<>
							<Text
								role="heading"
								variant="heading"
							>
								{t("networks.codes.heading")}
							</Text>
							<Text variant="small">{t("networks.codes.why")}</Text>
							<Notice
								kind={count > 0 ? "success" : "info"}
								message={count > 0 ? t("networks.codes.have", { count }) : t("networks.codes.haveNone")}
							/>
							<Button
								label={t(count > 0 ? "networks.codes.renew" : "networks.codes.create")}
								needs={{ online: true }}
								busy={isPending}
								onPress={() => mutate(count > 0)}
							/>
						</>
					)}
				</Loaded>
			)}
		</ScrollScreen>
	)
}
