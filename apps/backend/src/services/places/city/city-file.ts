import path from 'node:path'
import { z } from 'zod'
import { layerRole, placeKind, point, requiredText, text } from '@romp/shared'
import { FileRefused } from '../import/options'
import { withFile } from '../import/read-file'
import { parseJson } from '../import/read-json'

const cityFile = z.object({
  city: requiredText(120, "Give the city's name"),
  state: text(120).optional(),
  credit: text(500).default(''),
  centre: point.optional(),
  places: z.array(
    z.object({
      file: z.string(),
      source: z.string().optional(),
      kind: placeKind.optional(),
      map: z.record(z.string(), z.string()).optional(),
      where: z.record(z.string(), z.array(z.string())).optional(),
      encoding: z.string().optional(),
    }),
  ),
  basemap: z.array(z.object({ file: z.string(), role: layerRole.exclude(['world']) })).default([]),
  photos: z.string().optional(),
})

export type CityFile = z.output<typeof cityFile>

export const readCityFile = (dir: string) =>
  withFile(path.join(dir, 'city.json'), (bytes) => {
    const { data, error } = cityFile.safeParse(parseJson(new TextDecoder().decode(bytes)))
    if (error) throw new FileRefused(`This does not describe a city.\n${z.prettifyError(error)}`)
    return data
  })
