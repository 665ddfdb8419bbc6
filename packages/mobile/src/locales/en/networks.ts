export const networks = { title: "IP rules" }
