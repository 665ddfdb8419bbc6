import NetInfo from "@react-native-community/netinfo"

export function onNetworkChange(listener: (connected: boolean) => void): () => void {
	// Its own test of reachability would call Google. The app asks its server instead.
	NetInfo.configure({ reachabilityShouldRun: () => false })

	return NetInfo.addEventListener(({ isConnected }) => isConnected !== null && listener(isConnected))
}
