import { useState } from 'react'
import { importSettings, importSizeFault, type ImportOutcome, type ImportQuery } from '@romp/shared'
import { ImportFields } from '../../components/import/ImportFields'
import { ImportReport } from '../../components/import/ImportReport'
import { Page } from '../../components/layout/Page'
import { ActionDialog, NO_FIELDS } from '../../components/ui/ActionDialog'
import { Form, Submit } from '../../components/ui/Form'
import { formatCount } from '../../lib/format'
import { ApiError, request } from '../../services/http'

/** What is imported is exactly what was previewed. */
interface Run {
  upload: { file: File; query: ImportQuery }
  outcome: ImportOutcome
  saved: boolean
}

export function ImportPage() {
  const [file, setFile] = useState<File>()
  const [run, setRun] = useState<Run>()

  async function preview(settings: Omit<ImportQuery, 'fileName'>) {
    if (!file) throw new ApiError('Choose a file first.')
    const fault = importSizeFault(file.size)
    if (fault) throw new ApiError(fault)
    const upload = { file, query: { ...settings, fileName: file.name } }
    setRun({ upload, outcome: await request('previewImport', upload), saved: false })
  }

  const save = async ({ upload }: Run) =>
    setRun({ upload, outcome: await request('importPlaces', upload), saved: true })

  return (
    <Page
      title="Import places"
      about="Add or update parks, vets and shops. Importing the same file twice changes nothing."
    >
      <div className="card">
        <Form schema={importSettings} onSubmit={preview} onChange={() => setRun(undefined)}>
          <label className="flex flex-col gap-1">
            <span className="text-sm font-semibold">File: GeoJSON, Overpass JSON, CSV or TSV</span>
            <input
              type="file"
              onChange={(event) => setFile(event.target.files?.[0])}
              className="w-full rounded-xl file:mr-3 file:min-h-11 file:cursor-pointer file:rounded-xl file:bg-tint file:px-4 file:font-semibold"
            />
          </label>
          <ImportFields />
          <Submit label="Preview" tone={run ? 'outline' : 'primary'} />
        </Form>
      </div>
      {run && (
        <section ref={reveal} className="card mt-4 flex flex-col gap-4">
          <header className="flex flex-wrap items-center justify-between gap-2">
            <h2 className="text-lg font-semibold">
              {run.saved ? 'Imported' : 'Preview of'} {run.upload.file.name}
            </h2>
            {!run.saved && (
              <ActionDialog
                label="Import"
                tone="primary"
                title={`Import ${run.upload.file.name}?`}
                description={`New places: ${formatCount(run.outcome.added)}. They show in the app at once, and this cannot be undone.`}
                schema={NO_FIELDS}
                act={() => save(run)}
                done="Places imported"
              />
            )}
          </header>
          <ImportReport outcome={run.outcome} />
        </section>
      )}
    </Page>
  )
}

const reveal = (section: HTMLElement | null) => void section?.scrollIntoView({ block: 'nearest' })
