import { around } from 'geokdbush'
import KDBush from 'kdbush'
import { z } from 'zod'
import type { City, Point } from '@romp/shared'
import { readShippedData } from '../../runtime/shipped'
import { once } from './once'
import { wordsOf } from './search/words'

/** Columns of one table, largest town first. Columns are smaller than rows, and load faster. */
const townList = z.object({
  regions: z.array(z.object({ country: z.string(), state: z.string(), code: z.string() })),
  names: z.array(z.string()),
  /** The name's words, then for a large city its other names, each after a bar. */
  keys: z.array(z.string()),
  regionOf: z.array(z.number()),
  lats: z.array(z.number()),
  lngs: z.array(z.number()),
})

export type TownList = z.output<typeof townList>

/** A place further than this from any town is given no city. */
const TOWN_REACH_KM = 50

const countryNames = new Intl.DisplayNames('en', { type: 'region' })

export class Towns {
  private readonly positions: KDBush
  private readonly regions

  constructor(private readonly list: TownList) {
    this.positions = new KDBush(list.names.length)
    list.lngs.forEach((lng, at) => this.positions.add(lng, list.lats[at] ?? 0))
    this.positions.finish()
    this.regions = list.regions.map((region) => {
      const label = [region.state, countryNames.of(region.country)].filter(Boolean).join(', ')
      return { ...region, label, words: wordsOf(`${label} ${region.code} ${region.country}`) }
    })
  }

  nearest({ lat, lng }: Point, limit: number, withinKm?: number): City[] {
    return around(this.positions, lng, lat, limit, withinKm).map((at) => this.town(at))
  }

  cityAt(point: Point) {
    const [town] = this.nearest(point, 1, TOWN_REACH_KM)
    return { city: town?.name ?? '', state: town?.state ?? '' }
  }

  /** Reads "portland me" as the start of a name, then as the start of a name and of its region. */
  search(text: string, limit: number): City[] {
    const words = wordsOf(text.replace(/^s(ain)?t\b/i, 'st'))
    const found = new Set<number>()
    for (let length = words.length; length > 0 && found.size === 0; length--) {
      const name = words.slice(0, length).join(' ')
      const otherName = `|${name}`
      const rest = words.slice(length)
      for (const isNamed of [
        (key: string) => key.startsWith(name) || key.includes(`${otherName}|`),
        (key: string) => key.includes(otherName),
      ]) {
        this.list.keys.some((key, at) => {
          if (found.size < limit && isNamed(key) && this.liesIn(at, rest)) found.add(at)
          return found.size === limit
        })
      }
    }
    return [...found].map((at) => this.town(at))
  }

  private regionAt(at: number) {
    return this.regions[this.list.regionOf[at] ?? -1]
  }

  private liesIn(at: number, starts: string[]): boolean {
    return starts.every((start) => this.regionAt(at)?.words.some((word) => word.startsWith(start)))
  }

  private town(at: number): City {
    const { names, lats, lngs } = this.list
    const { state = '', country = '', label = '' } = this.regionAt(at) ?? {}
    const name = names[at] ?? ''
    return {
      name,
      state,
      country,
      label: `${name}, ${label}`,
      lat: lats[at] ?? 0,
      lng: lngs[at] ?? 0,
    }
  }
}

/** The bundled city list. */
export const loadTowns = once(async () => new Towns(townList.parse(await readShippedData('towns'))))
