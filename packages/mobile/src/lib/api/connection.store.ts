import { create } from "zustand"

export const useConnection = create<{ online: boolean }>(() => ({ online: true }))

export function setOnline(online: boolean): void {
	if (useConnection.getState().online !== online) {
		useConnection.setState({ online })
	}
}

export function useOnline(): boolean {
	return useConnection(state => state.online)
}
