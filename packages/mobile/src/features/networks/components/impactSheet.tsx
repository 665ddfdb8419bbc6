import type { CreateIpRuleBody, CutOffMember, Impact, ImpactBody } from "@bcs/shared/api/networks"
import { endOfSpan, type Span } from "@bcs/shared/rules/allowances"
import { ANY_NETWORK, MAX_LABEL_LENGTH, MAX_RULES_AT_ONCE } from "@bcs/shared/rules/networks"
import { useMutation } from "@tanstack/react-query"
import { chunk } from "es-toolkit/array/chunk"
import { sumBy } from "es-toolkit/math/sumBy"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { createIpRules, fetchImpact } from "@/features/networks/networks.queries"
import { errorText } from "@/lib/api/errorText"
import { formatDate, formatDateTime, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { Text } from "@/ui/display/text"
import { Notice } from "@/ui/feedback/notice"
import { ItemRow } from "@/ui/lists/itemRow"
import { type MenuEntry, openMenu } from "@/ui/overlay/menu"
import type { Close } from "@/ui/overlay/overlay.store"
import { Sheet } from "@/ui/overlay/sheet"

const NETWORKS_SHOWN = 3
const MEMBERS_SHOWN = 100

type Props = { change: ImpactBody; first: Impact; confirmLabel: string; close: Close<boolean> }

/** Each for that member alone, so that one person's home is not opened to everyone. */
function rulesCovering({ user, networks }: CutOffMember, cidrs = networks.map(network => network.cidr)): CreateIpRuleBody[] {
	const label = Array.from(t("networks.impact.ruleLabel", { name: user.displayName }))
		.slice(0, MAX_LABEL_LENGTH)
		.join("")

	return cidrs.map(cidr => ({ cidr, label, principalType: "user", principalId: user.id }))
}

function askHowLong(allow: (expiresAt: string | null) => void): void {
	const entry = (span: Span): MenuEntry => ({ label: t(`networks.spans.${span}`), onPress: () => allow(endOfSpan(span, new Date())) })

	openMenu(t("networks.impact.howLong"), [
		entry("today"),
		entry("week"),
		{ label: t("networks.impact.noEnd"), onPress: () => allow(null) }
	])
}

function MemberRow({ member, cover }: { member: CutOffMember; cover: (rules: CreateIpRuleBody[]) => void }): ReactNode {
	const { user, networks, entirely, from } = member

	const offer = (): void =>
		openMenu(user.displayName, [
			{ label: t("networks.impact.coverOne"), icon: "add-circle-outline", onPress: () => cover(rulesCovering(member)) },
			{
				label: t("networks.impact.coverAnywhere"),
				hint: t("networks.form.anyHint"),
				icon: "cellular-outline",
				onPress: () => cover(rulesCovering(member, [ANY_NETWORK]))
			}
		])

	return (
		<ItemRow
			icon="person-circle-outline"
			title={user.displayName}
			onMenu={offer}
		>
			<Text
				variant="caption"
				tone={entirely ? "danger" : "muted"}
			>
				{joinFacts(
					t(entirely ? "networks.impact.entirely" : "networks.impact.partly"),
					from && t("networks.impact.from", { time: formatDateTime(from) })
				)}
			</Text>
			{networks.slice(0, NETWORKS_SHOWN).map(({ cidr, lastSeenAt }) => (
				<Text
					key={cidr}
					variant="caption"
					tone="muted"
				>
					{joinFacts(cidr, formatDate(lastSeenAt))}
				</Text>
			))}
			{networks.length > NETWORKS_SHOWN && (
				<Text
					variant="caption"
					tone="muted"
				>
					{t("networks.andMore", { count: networks.length - NETWORKS_SHOWN })}
				</Text>
			)}
		</ItemRow>
	)
}

export function ImpactSheet({ change, first, confirmLabel, close }: Props): ReactNode {
	const [{ cutOff }, setImpact] = useState(first)

	const { mutate, isPending, error } = useMutation({
		mutationFn: async (wanted: CreateIpRuleBody[]) => {
			for (const rules of chunk(wanted, MAX_RULES_AT_ONCE)) {
				await createIpRules(rules)
			}

			setImpact(await fetchImpact(change))
		}
	})

	const cover = (rules: CreateIpRuleBody[]): void => askHowLong(expiresAt => mutate(rules.map(rule => ({ ...rule, expiresAt }))))
	const isHarmless = cutOff.length === 0

	return (
		<Sheet
			title={t(change.change === "enforce" ? "networks.impact.enforceTitle" : "networks.impact.changeTitle")}
			onClose={() => close()}
			footer={
				<>
					{error && (
						<Notice
							kind="danger"
							message={errorText(error)}
						/>
					)}
					{!isHarmless && (
						<Button
							label={t("networks.impact.coverAll", { count: sumBy(cutOff, member => member.networks.length) })}
							busy={isPending}
							onPress={() => cover(cutOff.flatMap(member => rulesCovering(member)))}
						/>
					)}
					<Button
						variant={isHarmless ? "primary" : "secondary"}
						label={isHarmless ? confirmLabel : t("networks.impact.anyway", { action: confirmLabel })}
						disabled={isPending}
						onPress={() => close(true)}
					/>
				</>
			}
		>
			<View className="px-4 pb-1">
				<Notice
					kind={isHarmless ? "success" : "warning"}
					title={isHarmless ? t("networks.impact.nobody") : t("networks.impact.some", { count: cutOff.length })}
					message={t(isHarmless ? "networks.impact.nobodyHint" : "networks.impact.someHint")}
				/>
			</View>
			{cutOff.slice(0, MEMBERS_SHOWN).map(member => (
				<MemberRow
					key={member.user.id}
					member={member}
					cover={cover}
				/>
			))}
			{cutOff.length > MEMBERS_SHOWN && <ItemRow title={t("networks.andMore", { count: cutOff.length - MEMBERS_SHOWN })} />}
		</Sheet>
	)
}
