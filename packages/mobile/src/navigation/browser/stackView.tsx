import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs"
import { NavigationContext, type ParamListBase, StackActions, StackRouter, useNavigationBuilder } from "@react-navigation/native"
import type { NativeStackNavigationOptions, NativeStackNavigatorProps } from "@react-navigation/native-stack"
import { memo, type ReactNode, use, useEffect } from "react"
import { Scene } from "@/navigation/browser/scene"
import { Box } from "@/ui/display/primitives"
import { Text } from "@/ui/display/text"
import { classes } from "@/ui/theme"

type Descriptor = { options: NativeStackNavigationOptions; render: () => ReactNode }

function Header({ options, canGoBack }: { options: NativeStackNavigationOptions; canGoBack: boolean }): ReactNode {
	const left = options.headerLeft?.({ canGoBack })

	return (
		<Box className="h-16 flex-row items-center">
			{left}
			<Text
				role="heading"
				variant="heading"
				numberOfLines={1}
				className={classes("flex-1", left ? "ml-1" : "mx-4")}
			>
				{options.title}
			</Text>
			{options.headerRight?.({ canGoBack })}
		</Box>
	)
}

const Screen = memo(function Screen({ descriptor, canGoBack }: { descriptor: Descriptor; canGoBack: boolean }): ReactNode {
	return (
		<>
			{descriptor.options.headerShown !== false && (
				<Header
					options={descriptor.options}
					canGoBack={canGoBack}
				/>
			)}
			{descriptor.render()}
		</>
	)
})

export function StackView(props: NativeStackNavigatorProps): ReactNode {
	const { state, descriptors, navigation, render } = useNavigationBuilder(StackRouter, props)
	const tab = use(NavigationContext) as BottomTabNavigationProp<ParamListBase> | undefined

	useEffect(
		() =>
			tab?.addListener("tabPress", () => {
				if (tab.isFocused() && navigation.getState().index > 0) {
					navigation.dispatch(StackActions.popToTop())
				}
			}),
		[tab, navigation]
	)

	return render(
		<Box className="relative isolate flex-1">
			{state.routes.map(({ key }, index) => (
				<Scene
					key={key}
					inFront={index === state.index}
				>
					<Screen
						descriptor={descriptors[key] as Descriptor}
						canGoBack={index > 0}
					/>
				</Scene>
			))}
		</Box>
	)
}
