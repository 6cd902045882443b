import { z } from 'zod'
import type { QueuedReport, ReportVerdict } from '@romp/shared'
import { AccountBadges } from '../../components/accounts/AccountBadges'
import { LiftSuspension, SUSPENSION_EFFECT } from '../../components/accounts/Suspension'
import { Page } from '../../components/layout/Page'
import { ActionDialog, NO_FIELDS } from '../../components/ui/ActionDialog'
import { Field } from '../../components/ui/Field'
import { Files } from '../../components/ui/Files'
import { ItemCard } from '../../components/ui/ItemCard'
import { Queue } from '../../components/ui/Queue'
import { formatTime } from '../../lib/format'
import { request } from '../../services/http'

const TABS = [
  { status: 'open', label: 'Open', empty: 'What people report in the app appears here.' },
  { status: 'removed', label: 'Removed', empty: 'No content has been removed.' },
  { status: 'suspended', label: 'Suspended', empty: 'No report has led to a suspension.' },
  { status: 'dismissed', label: 'Dismissed', empty: 'No report has been dismissed.' },
] as const

const DELETED = 'It is deleted for everyone. This cannot be undone.'

const TARGETS: Record<QueuedReport['targetType'], { noun: string; removal: string }> = {
  user: { noun: 'Profile', removal: 'Their name and photo are cleared. The account stays.' },
  dog: { noun: 'Dog profile', removal: 'Its name, breed, notes and photo are cleared.' },
  post: { noun: 'Post', removal: DELETED },
  comment: { noun: 'Comment', removal: DELETED },
  story: { noun: 'Story', removal: DELETED },
  message: { noun: 'Message', removal: DELETED },
  lost_report: { noun: 'Lost or found notice', removal: DELETED },
}

const suspensionChoice = z.object({ content: z.enum(['remove', 'keep']) })

export function ReportsPage() {
  return (
    <Page title="Reports" about="Each shows the text as it was when it was reported.">
      <Queue tabs={TABS} load={(query) => request('listReports', { query })}>
        {(report) => <Report report={report} />}
      </Queue>
    </Page>
  )
}

function Report({ report }: { report: QueuedReport }) {
  const { author, reporter, state, files, resolvedAt } = report
  const canLift = author.suspendedAt && !author.closedAt
  return (
    <ItemCard
      person={author}
      title={`${TARGETS[report.targetType].noun} by ${author.displayName}`}
      subtitle={`Reported by ${reporter.displayName} · ${formatTime(report.createdAt)}`}
      badges={<AccountBadges account={author} />}
      facts={{
        Reason: report.reason,
        Content: report.excerpt,
        Files: files.length > 0 && <Files urls={files} label="Reported file" />,
        Settled: resolvedAt && formatTime(resolvedAt),
      }}
      actions={
        state === 'open' ? (
          <Verdicts report={report} />
        ) : (
          canLift && <LiftSuspension account={author} />
        )
      }
    />
  )
}

function Verdicts({ report }: { report: QueuedReport }) {
  const { author } = report
  const { noun, removal } = TARGETS[report.targetType]
  const resolve = (body: Partial<ReportVerdict>) =>
    request('resolveReport', { params: report, body })
  return (
    <>
      {!author.closedAt && (
        <ActionDialog
          label="Remove content"
          tone="danger"
          title={`Remove this ${noun.toLowerCase()}?`}
          description={removal}
          schema={NO_FIELDS}
          act={() => resolve({ remove: true })}
          done="Content removed"
        />
      )}
      {!author.closedAt && !author.isAdmin && (
        <ActionDialog
          label="Suspend"
          tone="danger"
          title={`Suspend ${author.displayName}?`}
          description={SUSPENSION_EFFECT}
          schema={suspensionChoice}
          act={({ content }) => resolve({ suspend: true, remove: content === 'remove' })}
          done={`${author.displayName} is suspended`}
        >
          <Field
            name="content"
            label="The reported content"
            options={{ remove: 'Remove it too', keep: 'Only hide it while they are suspended' }}
          />
        </ActionDialog>
      )}
      <ActionDialog
        label="Dismiss"
        title="Dismiss this report?"
        description="The content stays, and nobody is told."
        schema={NO_FIELDS}
        act={() => resolve({})}
        done="Report dismissed"
      />
    </>
  )
}
