export const settings = { title: "Settings", more: "More", administrator: "Administrator", adminSection: "Admin" }
