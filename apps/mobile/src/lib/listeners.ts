/** Joins several ways to stop into one. */
export const stopperOf = (stops: (() => void)[]) => () => stops.forEach((stop) => stop())

export class Listeners<Args extends unknown[] = []> {
  private readonly all = new Set<(...args: Args) => void>()

  /** Returns the way to stop listening. */
  readonly add = (listener: (...args: Args) => void) => {
    this.all.add(listener)
    return () => void this.all.delete(listener)
  }

  emit(...args: Args) {
    for (const listener of [...this.all]) listener(...args)
  }
}
