/* eslint-disable @typescript-eslint/no-require-imports -- each start of the app loads its modules anew */
import type { ReactTestInstance } from "react-test-renderer"
import type { Client } from "../../../server/src/testing/client"
import { compileFirst, line, startProcess, until } from "./lifecycle"
import { usedComponents } from "./screenUse"

type Name = string | RegExp

compileFirst("@/navigation/app")

/** Every screen of the navigator, as a map from its route to its component's name. */
export function routedScreens() {
	const { routes, tabs }: typeof import("@/navigation/routes") = require("@/navigation/routes")
	const inTabs = Object.entries(tabs).flatMap(([name, { home, inner }]) => Object.entries({ [name]: home, ...inner }))

	return new Map([...Object.entries(routes), ...inTabs].map(([name, { screen }]) => [name, screen.name]))
}

/** Starts the whole app from its entry, as the phone does. With `as`, that member is already signed in. */
export async function launch({ openedBy = null as string | null, as = null as Client | null } = {}) {
	startProcess()

	const library: typeof import("@testing-library/react-native") = require("@testing-library/react-native/pure")
	const { Alert, Dimensions, Linking }: typeof import("react-native") = require("react-native")
	const { createElement }: typeof import("react") = require("react")
	const navigation: typeof import("@/lib/navigation") = require("@/lib/navigation")
	const alert = jest.spyOn(Alert, "alert")

	if (as) {
		require("@/lib/api/serverAddress").setServerAddress(line.url)
		require("@/lib/storage/secrets").writeSecret("installIds", JSON.stringify([[line.url, as.installId]]))
		require("@/lib/storage/preferences").preferences.set("email", as.email)
		require("@/lib/session/session.store").startSession({ token: as.token, userId: as.id })
	}

	jest.mocked(Linking.getInitialURL).mockResolvedValue(openedBy)
	require("@/entry")

	const screen = library.render(createElement(require("@/navigation/app").App))

	// The server answers in its own time, outside any act().
	Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
	phone.process.onKill.push(screen.unmount)

	/** The last match is the one in front. It is acted on in the tick that finds it, as a render could replace it by the next. */
	function withLast(wanted: Name, find: () => ReactTestInstance[], action?: (element: ReactTestInstance) => void) {
		let result: Promise<void>

		return until(() => {
			const element = find().at(-1)

			if (!element) {
				throw new Error("Not yet")
			}

			// Outside the waiting, so that an action that throws is reported and not repeated.
			result = (async () => action?.(element))()
		}).then(
			() => result,
			() => {
				const shown = screen.queryAllByText(/./).map(({ props }) => props.children)

				throw new Error(`The screen does not show ${wanted}, but: ${shown.join(" | ")}`)
			}
		)
	}

	/** A header's buttons and a sheet are not inside their screen's component, so the route in front counts too. */
	function noteUse(element: ReactTestInstance) {
		const route = navigation.navigationRef.isReady() && navigation.navigationRef.getCurrentRoute()

		if (route) {
			usedComponents.add(String(routedScreens().get(route.name)))
		}

		for (let parent = element.parent; parent; parent = parent.parent) {
			usedComponents.add(typeof parent.type === "function" ? parent.type.name : "")
		}
	}

	// A busy button ignores a press.
	const controls = (name: Name) => screen.queryAllByRole(/button|menuitem|tab|checkbox|switch/, { name, disabled: false, busy: false })

	/** With `at`, it is a finger's tap on that spot. Without, it is a screen reader's. */
	function press(name: Name, at?: { pageX: number; pageY: number }) {
		return withLast(
			name,
			() => controls(name),
			element => {
				noteUse(element)
				library.fireEvent.press(element, at && { nativeEvent: at })
			}
		)
	}

	function type(label: string, text: string) {
		return withLast(
			label,
			() => screen.queryAllByLabelText(label).filter(({ props }) => props.onChangeText),
			element => {
				noteUse(element)
				library.fireEvent.changeText(element, text)
			}
		)
	}

	async function signIn({ email, password }: Client) {
		await type("Server address", line.url)
		await type("Email address", email)
		await type("Password", password)
		await press("Sign in")
	}

	return {
		screen,
		alert,
		press,
		type,
		signIn,
		openTab: (title: string) => press(new RegExp(`^${title}(, tab|$)`)),
		/** The system's own back button, which is not drawn here. */
		goBack: async () => void library.act(navigation.goBack),
		/** As when a tablet is turned on its side. */
		widen: async (width: number) => void library.act(() => Dimensions.set({ window: { ...Dimensions.get("window"), width } })),
		/** Waits for a control that can be pressed. */
		control: (name: Name) => withLast(name, () => controls(name)),
		see: (text: Name) => withLast(text, () => screen.queryAllByText(text)),
		seeNo: (text: Name) => until(() => expect(screen.queryAllByText(text).length).toBe(0))
	}
}

/** A new company, and the app signed in as its administrator, Taro. Hanako is a member. `prepare` runs before the app starts. */
export async function launchAsAdmin(prepare?: (people: { admin: Client; member: Client }) => Promise<unknown>) {
	const admin = await outside.startCompany()
	const member = await admin.addMember("Hanako")

	await prepare?.({ admin, member })

	return { admin, member, app: await launch({ as: admin }) }
}
