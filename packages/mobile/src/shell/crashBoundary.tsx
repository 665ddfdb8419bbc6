import { Component, type ReactNode } from "react"
import { FailedState } from "@/ui/feedback/emptyState"

/** A screen that fails to draw would otherwise close the app, and with it the transfers under way. */
export class CrashBoundary extends Component<{ children: ReactNode }, { error?: unknown }> {
	override state: { error?: unknown } = {}

	static getDerivedStateFromError(error: unknown): { error: unknown } {
		return { error }
	}

	override render(): ReactNode {
		const { error } = this.state

		return error ? (
			<FailedState
				error={error}
				onRetry={() => this.setState({ error: undefined })}
			/>
		) : (
			this.props.children
		)
	}
}
