import { nameKeyOf } from '../search/words'
import { FileRefused, type ImportOptions } from './options'
import type { Row, Table } from './table'

/** The usual column names for each field, best first, without case or punctuation. */
const USUAL_NAMES = {
  id: 'id osmid globalid objectid placeid uuid fid gid featureid',
  name: 'name placename parkname sitename facilityname businessname dogparkname title nom nome nombre naam navn bezeichnung',
  kind: 'kind type category',
  lat: 'latitude lat latdd latitud latitudine breitengrad',
  lng: 'longitude lng lon long londd longdd longitud longitudine langengrad',
  x: 'x pointx xcoord xcoordinate easting',
  y: 'y pointy ycoord ycoordinate northing',
  geometry:
    'geometry wkt thegeom geom geoshape shape polygon multipolygon geopoint2d geopoint latlng latlon latlong geolocation location',
  address:
    'address fulladdress streetaddress addrfull address1 addr adresse direccion indirizzo adres',
  houseNumber: 'addrhousenumber housenumber',
  street: 'addrstreet street streetname',
  suburb: 'addrsuburb suburb',
  city: 'city addrcity town municipality ville stadt ciudad comune',
  state: 'state addrstate province addrprovince',
  hours: 'openinghours hours hoursofoperation openhours offnungszeiten horaires',
  rating: 'rating stars',
  fenced: 'fenced isfenced fullyfenced fence fencing enclosed barrier einfriedung',
  water: 'drinkingwater water haswater waterfountain drinkingfountain fountain hundetraenke',
}

export type Field = keyof typeof USUAL_NAMES

/** OpenStreetMap's own, which `--map` has no reason to move. */
const TAGS = {
  osmType: 'osmtype type',
  leisure: 'leisure',
  amenity: 'amenity',
  shop: 'shop',
  dog: 'dog',
  access: 'access',
}

type Readable = Field | keyof typeof TAGS

const NAMES = new Map(
  Object.entries({ ...USUAL_NAMES, ...TAGS }).map(([field, names]) => [field, names.split(' ')]),
)
const EVERY_NAME = new Set([...NAMES.values()].flat())
const COLUMNS_LISTED = 60

/** A unit in brackets is no part of the name: "Latitude (WGS84)". */
const keyOf = (column: string) => nameKeyOf(column.replace(/\(.*\)$|\[.*\]$/, ''))

export function countKnownColumns(columns: string[], { map = {} }: ImportOptions): number {
  const mapped = Object.values(map).map(keyOf)
  return columns.map(keyOf).filter((key) => EVERY_NAME.has(key) || mapped.includes(key)).length
}

/** Which of a file's columns hold which field. */
export class Columns {
  private readonly byField = new Map<string, string[]>()
  private readonly mapped = new Set<string>()

  constructor(
    readonly table: Table,
    map: Record<string, string> = {},
  ) {
    for (const [given, column] of Object.entries(map)) {
      const field = Object.keys(USUAL_NAMES).find(
        (one) => one.toLowerCase() === given.toLowerCase(),
      )
      if (!field) {
        const fields = Object.keys(USUAL_NAMES).join(', ')
        throw new FileRefused(`--map has no field "${given}". Its fields are: ${fields}.`)
      }
      this.byField.set(field, [this.named(column, '--map')])
      this.mapped.add(field)
    }
    const taken = [...this.byField.values()].flat()
    const free = table.columns
      .filter((column) => !taken.includes(column))
      .map((column) => ({ column, key: keyOf(column) }))
    for (const [field, names] of NAMES) {
      const usual = names.flatMap((name) => free.filter(({ key }) => key === name))
      if (!this.mapped.has(field))
        this.byField.set(
          field,
          usual.map(({ column }) => column),
        )
    }
  }

  /** The column that an option names, in any case. */
  named(name: string, option: string): string {
    const { columns } = this.table
    const column =
      columns.find((one) => one === name) ??
      columns.find((one) => nameKeyOf(one) === nameKeyOf(name))
    if (!column) throw this.refusal(`${option} names the column "${name}", which the file lacks.`)
    return column
  }

  /** Best first. */
  of = (field: Readable) => this.byField.get(field) ?? []
  has = (field: Readable) => this.of(field).length > 0
  isMapped = (field: Field) => this.mapped.has(field)

  read({ cells }: Row, field: Readable): string | undefined {
    for (const column of this.of(field)) if (cells.has(column)) return cells.get(column)
    return undefined
  }

  refusal(message: string): FileRefused {
    const { columns } = this.table
    const more =
      columns.length > COLUMNS_LISTED ? ` and ${columns.length - COLUMNS_LISTED} more` : ''
    const found = columns.slice(0, COLUMNS_LISTED).join(', ') || 'none'
    return new FileRefused(`${message}\nColumns found: ${found}${more}`)
  }
}
