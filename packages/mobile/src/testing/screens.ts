/* eslint-disable @typescript-eslint/no-require-imports -- each start of the app loads its modules anew */
import type { Client } from "../../../server/src/testing/client"
import { compileFirst, line, startProcess, until } from "./lifecycle"

compileFirst("@/navigation/app")

/** Starts the whole app from its entry, as the phone does, and gives a member's hands and eyes. */
export async function launch({ openedBy = null as string | null } = {}) {
	startProcess()

	const library: typeof import("@testing-library/react-native") = require("@testing-library/react-native/pure")
	const { Alert, Linking }: typeof import("react-native") = require("react-native")
	const { createElement }: typeof import("react") = require("react")
	const alert = jest.spyOn(Alert, "alert")

	jest.mocked(Linking.getInitialURL).mockResolvedValue(openedBy)
	require("@/entry")

	const screen = library.render(createElement(require("@/navigation/app").App))

	// The server answers in its own time, outside any act().
	Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
	phone.process.onKill.push(screen.unmount)

	/** The last match, which is the one in front. The library's own `getBy` would print the whole screen at every try. */
	function waitForLast<Element>(wanted: string | RegExp, find: () => Element[]) {
		return until(() => find().at(-1) ?? Promise.reject(new Error("Not yet"))).catch(() => {
			const shown = screen.queryAllByText(/./).map(({ props }) => props.children)

			throw new Error(`The screen does not show ${wanted}, but: ${shown.join(" | ")}`)
		})
	}

	const control = (name: string | RegExp) =>
		waitForLast(name, () => screen.queryAllByRole(/button|menuitem|tab/, { name, disabled: false }))

	async function press(name: string | RegExp) {
		library.fireEvent.press(await control(name))
	}

	async function type(label: string, text: string) {
		library.fireEvent.changeText(await waitForLast(label, () => screen.queryAllByLabelText(label)), text)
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
		control,
		press,
		type,
		signIn,
		see: (text: string | RegExp) => waitForLast(text, () => screen.queryAllByText(text))
	}
}
