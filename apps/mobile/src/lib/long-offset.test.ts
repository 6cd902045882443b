import fc from 'fast-check'
import { withLongOffset } from './long-offset'

const WithoutOffsets = new Proxy(Intl.DateTimeFormat, {
  construct(Native, [locales, options]: ConstructorParameters<typeof Intl.DateTimeFormat>) {
    if (options?.timeZoneName === 'longOffset') throw new RangeError('Invalid timeZoneName')
    return new Native(locales, options)
  },
})

test("an engine without long offsets gets the same ones as Node's", () => {
  const Supplied = withLongOffset(WithoutOffsets)
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'))
  const dates = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2035-01-01'),
    noInvalidDate: true,
  })
  const property = fc.property(zones, dates, (timeZone, date) => {
    const [ours, nodes] = [Supplied, Intl.DateTimeFormat].map(
      (Format) =>
        new Format('en-US', { timeZone, timeZoneName: 'longOffset' })
          .format(date)
          .split('GMT')[1] || '+00:00',
    )
    expect(ours).toBe(nodes)
  })
  fc.assert(property, { seed: 1, numRuns: 300 })
})
