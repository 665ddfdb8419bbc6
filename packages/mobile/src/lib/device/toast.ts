import { toast } from "burnt"

/** A few words for a success. The system's toasts cut off anything longer. */
export function showToast(title: string): void {
	void toast({ title, preset: "done", haptic: "success", duration: 2.5, from: "top" })
}
