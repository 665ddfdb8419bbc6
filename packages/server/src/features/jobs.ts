import type { Job } from "@/platform/jobs/job"
import { sendMailJob } from "@/platform/mail/sendMail"
import { housekeepingJob } from "./accounts/housekeeping"

export const jobs: Job[] = [sendMailJob, housekeepingJob]
