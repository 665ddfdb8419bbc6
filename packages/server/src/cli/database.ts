import { Command } from "commander"
import { withInstallation } from "./installation"

export const databaseCommand = new Command("database").description("set up what stands in front of PostgreSQL")

databaseCommand
	.command("login")
	.description("print the name and password of the role that serves requests, as a line of PgBouncer's auth_file")
	.action(() =>
		withInstallation(async ({ pool }) => {
			const { username, password } = new URL(pool.options.connectionString ?? "")

			console.log(`"${decodeURIComponent(username).replaceAll('"', '""')}" "${password}"`)
		})
	)
