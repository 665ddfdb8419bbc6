import { createMMKV, type MMKV } from "react-native-mmkv"

/** Not encrypted: a browser has nowhere safer than this same storage to keep a key. */
export function openPrivateStore(id: string): MMKV {
	return createMMKV({ id })
}
